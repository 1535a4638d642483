import { noticeOf, paymentOf, switchesOf } from '@receipt-splitting/client/table';
import type { VNode } from 'preact';
import { useWords } from '../../hooks/useWords';
import { Note } from '../common/Note';
import { PillButton } from '../common/PillButton';
import { PaymentCard } from './PaymentCard';
import type { BillProps } from './billProps';

interface Props extends BillProps {
  onJoin: () => void;
}

/** What heads a bill whose rows take no taps. Above rows that do, nothing may come and go. */
export function BillLead({ bill, alerts, live, onJoin }: Props): VNode {
  const words = useWords();
  const { viewerId, joiningClosed } = bill;
  const payment = paymentOf(bill, viewerId, words);
  const notice = !viewerId && noticeOf(bill, words);
  const switches = switchesOf(bill, words);
  return (
    <div class="flex flex-col gap-2">
      {notice && (
        <Note role="alert" tone="warning">
          {notice}
        </Note>
      )}
      {[...alerts].map(([itemId, { text }]) => (
        <Note key={itemId} role="alert" tone="warning" onDismiss={() => live.dismiss(itemId)}>
          {text}
        </Note>
      ))}
      {payment && <PaymentCard payment={payment} />}
      {bill.status === 'locked' || joiningClosed ? (
        <Note role="status" tone="calm" icon="lock">
          {words.say(
            viewerId
              ? 'guest.bill.locked'
              : bill.status === 'locked'
                ? 'guest.bill.lockedToVisitor'
                : 'guest.join.closed',
          )}
        </Note>
      ) : (
        <PillButton label={words.say('guest.join.anew')} variant="outline" onPress={onJoin} />
      )}
      {switches.length > 0 && (
        <Note tone="calm" icon="people">
          {switches.join(' ')}
        </Note>
      )}
    </div>
  );
}
