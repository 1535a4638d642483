import { countCommand, type ItemRow } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Stepper, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { billText as t } from '@/i18n';
import { standInName } from '@/store/table';

/** As many targets of 44 as fit across a phone that is 320 wide. */
const MOST_PILLS = 6;

/** Asks how many of a line's units the subject had. It stays up if the host drops their claim. */
export function UnitsQuestion({
  row,
  disabled,
}: {
  row: ItemRow;
  disabled: boolean;
}): ReactElement {
  const { tap } = useTable();
  const name = useTableView(standInName);
  const question = name ? t('item.theirCount', { name }) : t('item.yourCount');
  const { count, quantity } = row;
  const choose = (units: number): void => tap(countCommand(row, units));

  // A plain claim beside others is an equal share, which need not be a whole number of units.
  const had = count && (count.stated || row.claimerIds.length === 1) ? count.value : null;
  return (
    <View className="mx-2 gap-2 border-t border-accent/20 py-2">
      <View className="flex-row items-center gap-2 px-2">
        <Txt aria-hidden variant="small" className="min-w-0 flex-1">
          {question}
        </Txt>
        {quantity > MOST_PILLS && (
          <Stepper
            label={t('item.countLabel', { name: row.name })}
            value={count?.value ?? 0}
            min={1}
            max={count?.max ?? quantity}
            disabled={disabled}
            onChange={choose}
          />
        )}
      </View>
      <View
        role="group"
        aria-label={question}
        className="flex-row rounded-full border border-divider bg-card"
      >
        {Array.from({ length: Math.min(quantity, MOST_PILLS) }, (_, place) => place + 1).map(
          (units) => (
            <Pressable
              key={units}
              role="button"
              aria-pressed={units === had}
              accessibilityState={{ selected: units === had }}
              disabled={disabled}
              onPress={() => choose(units)}
              className={`min-h-11 flex-1 items-center justify-center rounded-full active:opacity-60 ${units === had ? 'bg-brand' : ''}`}
            >
              <Txt weight="bold" tone={units === had ? 'onBrand' : disabled ? 'muted' : 'accent'}>
                {units}
              </Txt>
            </Pressable>
          ),
        )}
      </View>
    </View>
  );
}
