import { paidText } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Txt } from '@/components/common';
import { useLaterTableView, useTable } from '@/hooks/bill/useTable';

export function PeopleHeading(): ReactElement {
  const { t } = useTranslation('bill');
  const { words } = useTable();
  const tally = useLaterTableView(({ bill }) => paidText(bill, words));
  return (
    <View className="min-h-11 flex-row items-center justify-between px-2">
      <Txt role="heading" variant="section">
        {t('people.title')}
      </Txt>
      <Txt variant="small" tone="muted">
        {tally}
      </Txt>
    </View>
  );
}
