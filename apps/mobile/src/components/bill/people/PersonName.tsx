import type { Person } from '@receipt-splitting/client/table';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '@/components/common';

type PersonNameProps = ComponentProps<typeof Txt> & Pick<Person, 'stem' | 'suffix'>;

/** On one line. A long name is cut short, and what follows it, such as "(2)" or a count, is not. */
export function PersonName({ stem, suffix, ...look }: PersonNameProps): ReactElement {
  return (
    <View className="min-w-0 shrink flex-row">
      <Txt {...look} numberOfLines={1} className="shrink">
        {stem}
      </Txt>
      {suffix ? <Txt {...look}>{suffix.replaceAll(' ', '\u00a0')}</Txt> : null}
    </View>
  );
}
