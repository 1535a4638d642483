import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { CheckIcon } from 'react-native-heroicons/outline';
import { Glyph, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { usePalette } from '@/hooks/usePalette';
import { billText as t } from '@/i18n';

/** A small pill inside a full-size touch target. While a payment is short or over, it settles that. */
export function PaidSwitch({ id, name }: { id: string; name: string }): ReactElement {
  const palette = usePalette();
  const { tap } = useTable();
  const { paid, settleAt, slow, offline } = useTableView((view) => {
    const person = view.people.get(id);
    return {
      paid: !!person?.paid && !person.balance,
      settleAt: person?.balance ? person.totalCents : undefined,
      slow: view.slowPersonIds.has(id),
      offline: view.offline,
    };
  });
  const unsettled = settleAt !== undefined;
  const disabled = slow || offline;
  return (
    <>
      {slow && <ActivityIndicator aria-hidden color={palette.accent} />}
      <Pressable
        role="switch"
        aria-label={t(unsettled ? 'people.settleLabel' : 'people.paidLabel', { name })}
        aria-checked={paid}
        disabled={disabled}
        onPress={() =>
          tap({ type: 'setPaid', participantId: id, paid: !paid, paidCents: settleAt })
        }
        className={`min-h-11 justify-center active:opacity-60 ${disabled ? 'opacity-50' : ''}`}
      >
        <View
          className={`flex-row items-center gap-1 rounded-full border px-2.5 py-1 ${paid ? 'border-brand bg-brand' : 'border-field/60'}`}
        >
          {paid && <Glyph icon={CheckIcon} size={14} color={palette['on-brand']} />}
          <Txt variant="caption" weight="medium" tone={paid ? 'onBrand' : 'muted'}>
            {t(paid ? 'people.paid' : unsettled ? 'people.settle' : 'people.markPaid')}
          </Txt>
        </View>
      </Pressable>
    </>
  );
}
