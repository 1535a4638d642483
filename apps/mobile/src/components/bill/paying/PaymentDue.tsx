import type { Payment } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Txt } from '@/components/common';
import { CopyLine } from './CopyLine';

/** Whom to pay, how much and where; or else why nothing is due. */
export function PaymentDue({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation(['bill', 'pay']);
  const { headline, detail, due } = payment;
  const note = detail && (
    <Txt variant="small" tone="muted">
      {detail}
    </Txt>
  );
  if (!due) {
    return (
      <View>
        <Txt variant="heading">{headline}</Txt>
        {note}
      </View>
    );
  }
  return (
    <View className="gap-2">
      <CopyLine
        text={due.copyAmount}
        label={t('pay:copyAmount')}
        copied={t('breakdown.amountCopied')}
      >
        <Txt variant="small" weight="medium">
          {headline}
        </Txt>
        <Txt selectable variant="amount" tone="accent">
          {due.amount}
        </Txt>
        {note}
      </CopyLine>
      {due.handle && (
        <CopyLine
          text={due.handle}
          label={t('pay:copyHandle')}
          copied={t('breakdown.handleCopied')}
        >
          <Txt variant="section">{t('pay:payTo')}</Txt>
          <Txt selectable variant="heading">
            {due.handle}
          </Txt>
        </CopyLine>
      )}
    </View>
  );
}
