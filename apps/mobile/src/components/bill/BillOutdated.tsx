import { moneyOf, peopleOf } from '@receipt-splitting/client/table';
import type { LiveBill } from '@receipt-splitting/client';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, Frame, Txt } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { AmountLine } from './AmountLine';

interface BillOutdatedProps {
  live: LiveBill;
  onLeave: () => void;
}

/** A bill that needs newer arithmetic than this app has. It shows only what the server worked out. */
export function BillOutdated({ live, onLeave }: BillOutdatedProps): ReactElement | null {
  const { t } = useTranslation('bill');
  const words = useWords();
  const { bill } = useSyncExternalStore(live.subscribe, live.getState);
  if (!bill) return null;
  const money = moneyOf(bill, words);
  const people = peopleOf(bill, words);
  return (
    <Frame title={bill.title} onBack={onLeave}>
      <ScrollView contentContainerClassName="gap-4 p-6">
        <Txt role="alert" tone="warning" weight="medium">
          {t('pending.outdated')}
        </Txt>
        <Card padded={false} className="px-4 py-1">
          {bill.shares.map(({ participantId: id, totalCents }) => (
            <AmountLine key={id} label={people.get(id)?.name ?? ''} amount={money(totalCents)} />
          ))}
        </Card>
      </ScrollView>
    </Frame>
  );
}
