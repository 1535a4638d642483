import { formatAmount, sum, type AdjustmentKind } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card, Txt } from '@/components/common';
import type { EditForm } from '@/forms/editForm';
import { useLocale } from '@/hooks/useLocale';

export function TotalsCard({ form }: { form: EditForm }): ReactElement {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const reading = useStore(form.view, (view) => view.reading);

  const { contents, subtotalCents, notation } = reading;
  const inAll = (kind: AdjustmentKind): number =>
    contents[`${kind}Cents`] +
    sum(contents.adjustments.map((one) => (one.kind === kind ? one.cents : 0)));
  const percent = contents.tipPercent?.toLocaleString(locale);
  const lines = [
    { label: t('totals.subtotal'), cents: subtotalCents },
    { label: t('fields.discount'), cents: inAll('discount') || null, sign: '−' },
    { label: t('fields.service'), cents: inAll('service') || null },
    { label: t('fields.tax'), cents: inAll('tax') },
    {
      label: percent ? t('totals.tipAt', { percent }) : t('fields.tipAmount'),
      cents: contents.tipCents,
    },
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
              {sign + formatAmount(cents, notation.currency, locale)}
            </Txt>
          </View>
        ),
      )}
    </Card>
  );
}
