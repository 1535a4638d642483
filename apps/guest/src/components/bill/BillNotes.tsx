import type { BillView } from '@receipt-splitting/core';
import type { VNode } from 'preact';
import { Note } from '../common/Note';

interface Props {
  bill: BillView;
  removed: boolean;
  storageBlocked: boolean;
}

export function BillNotes({ bill, removed, storageBlocked }: Props): VNode {
  const locked = bill.status === 'locked';
  return (
    <div role="status" class="flex flex-col gap-2 empty:sr-only">
      {locked && (
        <Note tone="calm" icon="lock">
          This bill is locked.{' '}
          {bill.viewerId ? 'Totals are final.' : 'Tap a name to see what they owe.'}
        </Note>
      )}
      {removed && <Note tone="warning">The host removed you from this bill.</Note>}
      {storageBlocked && !locked && (
        <Note tone="warning">
          This browser won’t remember you. Keep the page open until you’re done.
        </Note>
      )}
    </div>
  );
}
