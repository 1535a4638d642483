import type { ItemRow } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar, Txt } from '@/components/common';
import { useTable } from '@/hooks/bill/useTable';
import { PersonName } from '../people/PersonName';

interface ClaimerChipsProps {
  row: ItemRow;
  unsaved: boolean;
  onMore: () => void;
}

/** One line high whatever it holds, so that a new claim never moves the rows below. */
export function ClaimerChips({ row, unsaved, onMore }: ClaimerChipsProps): ReactElement {
  const { words } = useTable();
  const remark = unsaved ? words.say('table.row.notSaved') : row.remark;
  const tone = unsaved || row.overcounted ? 'warning' : row.mine ? 'accent' : 'muted';
  return (
    <View className="min-h-6 flex-row items-center gap-1.5 max-[379px]:gap-2.5">
      {row.vacancy && (
        <Txt variant="caption" tone="muted" numberOfLines={1} className="shrink">
          {row.vacancy}
        </Txt>
      )}
      {row.chips.map(({ id, stem, suffix, colorIndex }) => (
        <View key={id} className="min-w-0 shrink flex-row items-center gap-1">
          <View className="max-[379px]:hidden">
            <Avatar name={stem} colorIndex={colorIndex} size={20} />
          </View>
          <PersonName variant="caption" tone="muted" stem={stem} suffix={suffix} />
        </View>
      ))}
      {row.more && (
        <Pressable
          role="button"
          aria-label={words.say('table.row.whoHad', { name: row.name })}
          onPress={onMore}
          className="-mx-2.5 -my-2.5 h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Txt variant="caption" weight="bold" tone="accent">
            {row.more}
          </Txt>
        </Pressable>
      )}
      {remark && (
        <Txt
          variant="caption"
          weight={tone === 'warning' ? 'bold' : 'regular'}
          tone={tone}
          numberOfLines={1}
          className="ml-auto max-w-[55%] shrink-0"
        >
          {remark}
        </Txt>
      )}
    </View>
  );
}
