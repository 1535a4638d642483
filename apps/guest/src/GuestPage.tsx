import type { LiveBill, LiveState } from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { PillButton } from './components/common/PillButton';
import { useWords } from './hooks/useWords';
import { BillScreen } from './screens/BillScreen';
import { JoinScreen } from './screens/JoinScreen';
import { MessageScreen } from './screens/MessageScreen';

interface Props {
  state: LiveState;
  live: LiveBill;
  /** The server has yet to say what became of the entry that this browser had. */
  unsure?: boolean;
  storageBlocked?: boolean;
}

/** Someone whose items are under another name is not asked to join, since they would claim twice. */
function needsName(bill: BillView, insists: boolean): boolean {
  const mayJoin = !bill.viewerId && bill.status === 'open' && !bill.joiningClosed;
  return mayJoin && (insists || bill.notice?.kind !== 'merged');
}

export function GuestPage({ state, live, unsure, storageBlocked = false }: Props): VNode {
  const { say } = useWords();
  const [insists, setInsists] = useState(false);
  const { bill, outdated, offline } = state;
  const joining = !!bill && needsName(bill, insists);

  // A new screen starts at its top, for the eye and for a screen reader. The form takes its own focus.
  const isFirstScreen = useRef(true);
  const found = !!bill;
  const locked = bill?.status === 'locked';
  useLayoutEffect(() => {
    if (!isFirstScreen.current) {
      scrollTo(0, 0);
      if (!joining) document.querySelector('h1')?.focus();
    }
    isFirstScreen.current = false;
  }, [found, joining, locked]);

  if (!bill) {
    return (
      <MessageScreen
        icon="receipt"
        title={say('guest.message.notFound')}
        text={say('guest.message.notFoundHint')}
      />
    );
  }
  if (outdated) {
    return (
      <MessageScreen
        icon="warning"
        title={say('guest.message.outdated')}
        text={say('guest.message.outdatedHint')}
      >
        <PillButton label={say('guest.message.reload')} onPress={() => location.reload()} />
      </MessageScreen>
    );
  }
  if (unsure) return <MessageScreen icon="spinner" title={say('guest.message.loading')} />;
  if (joining) return <JoinScreen bill={bill} live={live} offline={offline} />;
  return (
    <BillScreen
      bill={bill}
      state={state}
      live={live}
      storageBlocked={storageBlocked}
      onJoin={() => setInsists(true)}
    />
  );
}
