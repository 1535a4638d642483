import { collectionOf, paymentOf } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { PaymentDue } from './PaymentDue';

/** What leads a locked bill: the taps that it overtook, then what to collect or what to pay. */
export function LockedHeading(): ReactElement {
  const { words } = useTable();
  const { bill, hosting, alerts } = useTableView((view) => view);
  const payment = paymentOf(bill, bill.viewerId, words);
  const { headline, detail } = collectionOf(bill, words);
  return (
    <View className="gap-2 pb-1 pt-2">
      {[...alerts].map(([itemId, { text }]) => (
        <Txt key={itemId} role="alert" variant="small" className="rounded-card bg-warning-tint p-3">
          {text}
        </Txt>
      ))}
      {payment && (
        <Card>
          <PaymentDue payment={payment} />
        </Card>
      )}
      {hosting && (
        <View aria-live="polite" className="rounded-card bg-tint p-4">
          <Txt role="heading" variant="title" tone="accent">
            {headline}
          </Txt>
          {detail && <Txt variant="small">{detail}</Txt>}
        </View>
      )}
    </View>
  );
}
