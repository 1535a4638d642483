import { totalOf } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserPlusIcon } from 'react-native-heroicons/outline';
import { PillButton } from '@/components/common';
import { useMoney } from '@/hooks/bill/useMoney';
import { useLaterTableView } from '@/hooks/bill/useTable';
import { AmountLine } from './AmountLine';

/** Closes the list of people, with the amounts that theirs add up to. */
export function TableTotals({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation('bill');
  const { open, hosting, offline, currency, itemsCents, leftCents, billCents } = useLaterTableView(
    ({ bill, hosting, offline }) => ({
      open: bill.status === 'open',
      hosting,
      offline,
      currency: bill.currency,
      itemsCents: bill.unassigned.itemsCents,
      leftCents: bill.unassigned.totalCents,
      billCents: totalOf(bill),
    }),
  );
  const money = useMoney(currency);
  return (
    <View className="gap-2">
      {hosting && open && (
        <PillButton
          variant="plain"
          icon={UserPlusIcon}
          label={t('addPerson.title')}
          disabled={offline}
          onPress={onAdd}
        />
      )}
      <View className="mx-2 border-t border-divider pt-1">
        {leftCents > 0 && (
          <AmountLine
            label={t(open ? 'people.unclaimed' : 'people.unassigned')}
            detail={
              leftCents === itemsCents
                ? null
                : t('people.withCharges', { amount: money(itemsCents) })
            }
            amount={money(leftCents)}
          />
        )}
        <AmountLine strong label={t('people.billTotal')} amount={money(billCents)} />
      </View>
    </View>
  );
}
