import {
  breakdownOf,
  createItemRows,
  personRow,
  type ItemRow,
  type LiveBill,
  type LiveState,
} from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { BillNotes } from '../components/bill/BillNotes';
import { BreakdownSheet } from '../components/bill/BreakdownSheet';
import { FollowUpTray } from '../components/bill/FollowUpTray';
import { hostLine } from '../components/bill/hostLine';
import { ItemList } from '../components/bill/ItemList';
import { ItemSheet } from '../components/bill/ItemSheet';
import { OfflineBanner } from '../components/bill/OfflineBanner';
import { HeadCountButton, PeopleList } from '../components/bill/PeopleList';
import { TotalBar } from '../components/bill/TotalBar';
import { Frame } from '../components/common/Frame';
import { useItemActions } from '../hooks/useItemActions';

interface Props {
  bill: BillView;
  state: LiveState;
  live: Pick<LiveBill, 'run'>;
  locale: string;
  storageBlocked: boolean;
}

export function BillScreen({ bill, state, live, locale, storageBlocked }: Props): VNode {
  const [rowsOf] = useState(() => createItemRows());
  const [followUps, actions] = useItemActions(live);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const [openPersonId, setOpenPersonId] = useState<string | null>(null);

  const rows = rowsOf(bill, locale);
  const viewer = personRow(bill, bill.viewerId, locale);
  const rowOf = (itemId?: string | null): ItemRow | undefined =>
    rows.find((row) => row.id === itemId);
  const openRow = rowOf(openItemId);
  const followUp = followUps.find(({ itemId, refusal }) =>
    // A lock ends every follow-up but the news that it refused a tap.
    refusal ? bill.status === 'open' || refusal.code === 'locked' : rowOf(itemId)?.count,
  );
  // Offline, nothing in the tray works, so it waits for the connection.
  const followedRow = !state.offline && !openRow && rowOf(followUp?.itemId);
  const breakdown = openPersonId && breakdownOf(bill, openPersonId, locale);
  const isHeld = (itemId: string): boolean => state.offline || state.slowItemIds.has(itemId);
  const peopleList = <PeopleList bill={bill} locale={locale} onOpen={setOpenPersonId} />;

  const footer = (
    <>
      {/* Laid over the page, so that its coming and going moves no row. */}
      <div class="absolute inset-x-3 bottom-full mb-2 flex flex-col gap-2">
        {followUp && followedRow && (
          <FollowUpTray
            row={followedRow}
            refusal={followUp.refusal}
            held={isHeld(followedRow.id)}
            actions={actions}
          />
        )}
        <OfflineBanner offline={state.offline} />
      </div>
      {viewer && <TotalBar bill={bill} viewer={viewer} onOpen={() => setOpenPersonId(viewer.id)} />}
    </>
  );

  return (
    <Frame
      title={bill.title}
      subtitle={hostLine(bill, locale)}
      action={<HeadCountButton count={bill.participants.length} />}
      footer={footer}
    >
      <BillNotes bill={bill} removed={!!bill.notice} storageBlocked={storageBlocked} />
      {/* Someone with no entry of their own has come to look a name up. */}
      {!viewer && peopleList}
      <ItemList
        bill={bill}
        rows={rows}
        state={state}
        locale={locale}
        onTap={actions.tap}
        onOpen={setOpenItemId}
      />
      {viewer && peopleList}
      {openRow && (
        <ItemSheet
          row={openRow}
          refusal={followUp?.itemId === openRow.id ? followUp.refusal : null}
          held={isHeld(openRow.id)}
          actions={actions}
          onClose={() => {
            setOpenItemId(null);
            actions.dismiss(openRow);
          }}
        />
      )}
      {breakdown && (
        <BreakdownSheet
          breakdown={breakdown}
          payHandle={bill.payHandle}
          onClose={() => setOpenPersonId(null)}
        />
      )}
    </Frame>
  );
}
