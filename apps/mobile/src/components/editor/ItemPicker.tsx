import type { ItemInput } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Mark } from '@/components/bill/Mark';
import { Txt } from '@/components/common';

/** Half a row more than fits, to show that the list goes on. */
const LIST = { maxHeight: 240 };

interface ItemPickerProps {
  items: ItemInput[];
  chosenIds: string[];
  money: (cents: number) => string;
  onChange: (itemIds: string[]) => void;
}

/** Those that were chosen when it opened come first, so that they are in sight. */
export function ItemPicker({ items, chosenIds, money, onChange }: ItemPickerProps): ReactElement {
  const { t } = useTranslation('editor');
  const [first] = useState(chosenIds);
  const rank = ({ id }: ItemInput): number => (first.includes(id) ? 0 : 1);
  return (
    <View role="group" aria-label={t('adjustment.items')} className="gap-1">
      <Txt aria-hidden variant="small" weight="medium">
        {t(items.length > 0 ? 'adjustment.items' : 'adjustment.noItems')}
      </Txt>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={LIST}
        contentContainerClassName="gap-1.5"
      >
        {[...items]
          .sort((a, b) => rank(a) - rank(b))
          .map(({ id, name, priceCents }) => {
            const on = chosenIds.includes(id);
            return (
              <Pressable
                key={id}
                role="checkbox"
                aria-label={name}
                aria-checked={on}
                onPress={() =>
                  onChange(on ? chosenIds.filter((one) => one !== id) : [...chosenIds, id])
                }
                className={`min-h-12 flex-row items-center gap-3 rounded-card border px-3 py-1 active:opacity-60 ${on ? 'border-accent bg-tint' : 'border-divider'}`}
              >
                <Txt weight="medium" className="min-w-0 flex-1">
                  {name}
                </Txt>
                <Txt variant="small" tone="muted">
                  {money(priceCents)}
                </Txt>
                <Mark kind={on ? 'mine' : 'free'} />
              </Pressable>
            );
          })}
      </ScrollView>
    </View>
  );
}
