import type { LiveBill, LiveState } from '@receipt-splitting/client';
import { createItemRows, headCount, rowAlerts } from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';
import type { VNode } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { BillFooter } from '../components/bill/BillFooter';
import { BillFrame } from '../components/bill/BillFrame';
import { BillLead } from '../components/bill/BillLead';
import { ItemList } from '../components/bill/ItemList';
import { HeadCountButton, PeopleList } from '../components/bill/PeopleList';
import { BillSheet, type Topic } from '../components/sheets/BillSheet';
import { useWords } from '../hooks/useWords';

interface Props {
  bill: BillView;
  state: LiveState;
  live: LiveBill;
  storageBlocked: boolean;
  onJoin: () => void;
}

export function BillScreen({ bill, state, live, storageBlocked, onJoin }: Props): VNode {
  const words = useWords();
  const [rowsOf] = useState(createItemRows);
  const [topic, setTopic] = useState<Topic | null>(null);
  const openItem = useCallback((id: string) => setTopic({ kind: 'item', id }), []);
  const openPerson = useCallback((id: string) => setTopic({ kind: 'person', id }), []);

  const rows = rowsOf(bill, words);
  const alerts = rowAlerts(bill, rows, state.refusedTaps, words);
  const view = { bill, rows, alerts, state, live };
  const claiming = bill.status === 'open' && !!bill.viewerId;
  const people = <PeopleList bill={bill} onOpen={openPerson} />;

  return (
    <>
      <BillFrame
        bill={bill}
        action={<HeadCountButton count={headCount(bill)} />}
        footer={<BillFooter {...view} storageBlocked={storageBlocked} onOpen={openPerson} />}
      >
        {!claiming && <BillLead {...view} onJoin={onJoin} />}
        {/* Someone with no entry of their own has come to look a name up. */}
        {!bill.viewerId && people}
        <ItemList {...view} onOpen={openItem} />
        {bill.viewerId && people}
      </BillFrame>
      {topic && <BillSheet topic={topic} {...view} onChange={setTopic} />}
    </>
  );
}
