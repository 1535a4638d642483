import { formatAmount } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Txt } from '@/components/common';
import type { Notation } from '@/forms/contents';
import type { ContentsForm } from '@/hooks/editor/useContentsEditor';
import { useTotals } from '@/hooks/editor/useTotals';

interface TotalsCardProps {
  form: ContentsForm;
  notation: Notation;
  receiptTotalCents: number | null;
}

export function TotalsCard({ form, notation, receiptTotalCents }: TotalsCardProps): ReactElement {
  const { t } = useTranslation('editor');
  const totals = useTotals(form, notation);
  const { tipPercent: percent } = totals;
  const tip = percent === null ? t('charges.tipAmount') : t('totals.tipAt', { percent });
  const lines = [
    { label: t('totals.subtotal'), cents: totals.subtotalCents },
    { label: t('charges.discount'), cents: totals.discountCents || null, sign: '−' },
    { label: t('charges.service'), cents: totals.serviceCents || null },
    { label: t('charges.tax'), cents: totals.taxCents },
    { label: tip, cents: totals.tipCents },
    { label: t('totals.receipt'), cents: receiptTotalCents },
  ];
  return (
    <Card className="gap-2">
      {lines.map(({ label, cents, sign = '' }) =>
        cents === null ? null : (
          <View key={label} accessible className="flex-row justify-between gap-3">
            <Txt variant="small" tone="muted" className="shrink">
              {label}
            </Txt>
            <Txt variant="small" weight="bold">
              {sign + formatAmount(cents, notation.currency, notation.locale)}
            </Txt>
          </View>
        ),
      )}
    </Card>
  );
}
