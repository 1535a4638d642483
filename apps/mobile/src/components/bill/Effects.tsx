import type { AmountLine as Line } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Txt } from '@/components/common';
import { AmountLine } from './AmountLine';

/** Every amount that a change would move. */
export function Effects({ lines }: { lines: Line[] }): ReactElement {
  const { t } = useTranslation('bill');
  if (lines.length === 0) {
    return (
      <Txt variant="small" tone="muted">
        {t('nothingMoves')}
      </Txt>
    );
  }
  return (
    <Card padded={false} className="px-4 py-1">
      {lines.map(({ key, ...line }) => (
        <AmountLine key={key} {...line} />
      ))}
    </Card>
  );
}
