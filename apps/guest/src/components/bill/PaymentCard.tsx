import type { Payment } from '@receipt-splitting/client/table';
import type { VNode } from 'preact';
import { useWords } from '../../hooks/useWords';
import { CopyRow } from '../common/CopyRow';

/** Whom to pay, how much and where. It leads a locked bill, and ends a breakdown. */
export function PaymentCard({ payment }: { payment: Payment }): VNode {
  const words = useWords();
  const { headline, detail, due } = payment;
  return (
    <section
      aria-label={headline}
      class="divide-y divide-divider rounded-card border border-divider bg-card px-4"
    >
      <div class="py-3">
        <h2 class="text-heading font-semibold">{headline}</h2>
        {detail && <p class="text-small text-muted">{detail}</p>}
      </div>
      {due && (
        <CopyRow
          label={words.say('guest.breakdown.due')}
          shown={due.amount}
          text={due.copyAmount}
          buttonLabel={words.say('pay.copyAmount')}
          isAmount
        />
      )}
      {due?.handle && (
        <CopyRow
          label={words.say('pay.payTo')}
          shown={due.handle}
          text={due.handle}
          buttonLabel={words.say('pay.copyHandle')}
        />
      )}
    </section>
  );
}
