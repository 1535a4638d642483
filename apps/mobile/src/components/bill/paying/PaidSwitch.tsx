import { settleCommand, type PersonRow } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { CheckIcon, EllipsisVerticalIcon } from 'react-native-heroicons/outline';
import { Glyph, IconButton, Txt, useSinglePress } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { usePalette } from '@/hooks/usePalette';

interface PaidSwitchProps {
  person: PersonRow;
  onMore: (participantId: string) => void;
}

/**
 * One tap marks someone paid in full, at the amount beside it. Taking a payment back, or paying
 * money back, goes through the sheet, so that a stray tap forgets no figure.
 */
export function PaidSwitch({ person, onMore }: PaidSwitchProps): ReactElement {
  const { t } = useTranslation(['bill', 'table']);
  const palette = usePalette();
  const { tap } = useTable();
  const { id, name, standing } = person;
  const { slow, offline } = useTableView((view) => ({
    slow: view.slowPersonIds.has(id),
    offline: view.offline,
  }));
  const paid = standing === 'paid' || standing === 'over';
  const label = t(paid ? 'table:person.paid' : 'people.markPaid');
  const press = useSinglePress(() => (paid ? onMore(id) : tap(settleCommand(person))), label);
  const disabled = slow || offline;
  return (
    <View className="max-w-[55%] flex-row items-center">
      {standing !== 'covered' && (
        <Pressable
          role="switch"
          aria-label={t('people.paidLabel', { name })}
          aria-checked={paid}
          disabled={disabled}
          onPress={press}
          className={`min-h-11 shrink justify-center active:opacity-60 ${disabled ? 'opacity-50' : ''}`}
        >
          <View
            className={`flex-row items-center gap-1 rounded-full border px-2.5 py-1 ${paid ? 'border-brand bg-brand' : 'border-field/60'}`}
          >
            {slow && <ActivityIndicator aria-hidden size={14} color={palette['on-brand']} />}
            {paid && !slow && <Glyph icon={CheckIcon} size={14} color={palette['on-brand']} />}
            <Txt
              variant="caption"
              weight="medium"
              tone={paid ? 'onBrand' : 'muted'}
              className="shrink text-center"
            >
              {label}
            </Txt>
          </View>
        </Pressable>
      )}
      <IconButton
        tone="muted"
        icon={EllipsisVerticalIcon}
        label={t('payment.title', { name })}
        onPress={() => onMore(id)}
      />
    </View>
  );
}
