import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { CheckIcon } from 'react-native-heroicons/outline';
import { Glyph, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { usePalette } from '@/hooks/usePalette';
import { billText as t } from '@/i18n';

/** For this long after a settlement, a second tap brings the earlier payment back. */
const UNDO_MS = 10_000;

/** A small pill inside a full-size touch target. While a payment is short or over, it settles that. */
export function PaidSwitch({ id, name }: { id: string; name: string }): ReactElement {
  const palette = usePalette();
  const { tap, view: store } = useTable();
  const { paid, unsettled, slow, offline } = useTableView((view) => {
    const person = view.people.get(id);
    return {
      paid: !!person?.paid && !person.balance,
      unsettled: !!person?.balance,
      slow: view.slowPersonIds.has(id),
      offline: view.offline,
    };
  });
  const earlier = useRef({ paidCents: 0, until: 0 });

  function toggle(): void {
    const mark = { type: 'setPaid', participantId: id, paid: true } as const;
    const person = store.getState().people.get(id);
    if (person?.balance) {
      const paidCents = person.totalCents - person.dueCents;
      earlier.current = { paidCents, until: Date.now() + UNDO_MS };
      tap({ ...mark, paidCents: person.totalCents });
    } else if (paid && Date.now() < earlier.current.until) {
      tap({ ...mark, paidCents: earlier.current.paidCents });
    } else {
      tap({ ...mark, paid: !paid });
    }
  }

  const disabled = slow || offline;
  return (
    <>
      {slow && <ActivityIndicator aria-hidden color={palette.accent} />}
      <Pressable
        role="switch"
        aria-label={t(unsettled ? 'people.settleLabel' : 'people.paidLabel', { name })}
        aria-checked={paid}
        disabled={disabled}
        onPress={toggle}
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
