import { leftCentsOf, moneyOf } from '@receipt-splitting/client/table';
import { totalOf } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserPlusIcon } from 'react-native-heroicons/outline';
import { PillButton } from '@/components/common';
import { useLaterTableView, useTable } from '@/hooks/bill/useTable';
import { AmountLine } from '../AmountLine';

/** Closes the list of people, with the amounts that theirs add up to. */
export function TableTotals({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation(['bill', 'table']);
  const { words } = useTable();
  const { locked, hosting, offline, left, total } = useLaterTableView(
    ({ bill, locked, hosting, offline }) => {
      const money = moneyOf(bill, words);
      const leftCents = leftCentsOf(bill);
      return {
        locked,
        hosting,
        offline,
        left: leftCents > 0 && money(leftCents),
        total: money(totalOf(bill)),
      };
    },
  );
  return (
    <View className="gap-2">
      {hosting && !locked && (
        <PillButton
          variant="plain"
          icon={UserPlusIcon}
          label={t('addPerson.title')}
          disabled={offline}
          onPress={onAdd}
        />
      )}
      <View className="mx-2 border-t border-divider pt-1">
        {left && (
          <AmountLine
            label={t(locked ? 'table:row.unassigned' : 'table:row.unclaimed')}
            amount={left}
          />
        )}
        <AmountLine strong label={t('table:billTotal')} amount={total} />
      </View>
    </View>
  );
}
