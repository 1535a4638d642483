import type { ItemRow } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { CheckIcon, PlusIcon } from 'react-native-heroicons/outline';
import { usePalette } from '@/hooks/usePalette';

type Kind = NonNullable<ItemRow['mark']> | 'slow';

const DISCS: Record<Kind, string> = {
  mine: 'bg-brand',
  free: 'border-[1.5px] border-accent',
  taken: 'bg-divider',
  nobody: 'border-[1.5px] border-dashed border-field',
  slow: '',
};

/** The disc that says whether something is chosen, can be, or is someone else's. */
export function Mark({ kind }: { kind: Kind }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className={`h-7 w-7 items-center justify-center rounded-full ${DISCS[kind]}`}>
      {kind === 'mine' && <CheckIcon size={16} strokeWidth={2.5} color={palette['on-brand']} />}
      {kind === 'free' && <PlusIcon size={16} strokeWidth={2} color={palette.accent} />}
      {kind === 'slow' && <ActivityIndicator color={palette.accent} />}
    </View>
  );
}
