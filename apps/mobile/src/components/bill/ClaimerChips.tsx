import type { ItemRow } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '@/components/common';

/** Always one line high, so that a new claim never moves the rows below. */
export function ClaimerChips({ row }: { row: ItemRow }): ReactElement {
  return (
    <View className="min-h-11 flex-1 flex-row items-center gap-1 overflow-hidden">
      {row.chips.length === 0 && (
        <Txt variant="caption" tone="muted" numberOfLines={1}>
          {row.status}
        </Txt>
      )}
      {row.chips.map((chip) => (
        <View
          key={chip.id}
          className={`shrink rounded-full px-2 py-1 ${row.mine ? 'bg-card' : 'bg-tint'}`}
        >
          <Txt variant="caption" weight="medium" numberOfLines={1}>
            {chip.label}
          </Txt>
        </View>
      ))}
      {row.more && (
        <Txt variant="caption" weight="bold" className="shrink-0">
          {row.more}
        </Txt>
      )}
    </View>
  );
}
