import { paidText } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Txt } from '@/components/common';
import { useLaterTableView } from '@/hooks/bill/useTable';

export function PeopleHeading(): ReactElement {
  const { t } = useTranslation('bill');
  const tally = useLaterTableView(({ bill, people }) =>
    [...people.values()].some(({ paid, totalCents }) => paid || totalCents > 0)
      ? paidText(bill)
      : ' ',
  );
  return (
    <View className="flex-row items-center justify-between px-2 pb-2 pt-4">
      <Txt role="heading" variant="section">
        {t('people.title')}
      </Txt>
      <Txt variant="small" tone="muted">
        {tally}
      </Txt>
    </View>
  );
}
