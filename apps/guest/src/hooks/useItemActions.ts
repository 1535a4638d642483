import {
  tapCommand,
  type BillCommand,
  type ItemRow,
  type LiveBill,
} from '@receipt-splitting/client';
import { useMemo, useState } from 'preact/hooks';

/** What follows from the guest's last action on an item. */
export interface FollowUp {
  itemId: string;
  /** Null when the action went through. */
  refusal: { code: string; message: string } | null;
}

export interface ItemActions {
  run(row: ItemRow, command: BillCommand): void;
  tap(row: ItemRow): void;
  dismiss(): void;
}

/** The actions keep their identity, so rows that did not change are not redrawn. */
export function useItemActions(live: Pick<LiveBill, 'run'>): [FollowUp | null, ItemActions] {
  const [followUp, setFollowUp] = useState<FollowUp | null>(null);
  const actions = useMemo((): ItemActions => {
    const run: ItemActions['run'] = ({ id: itemId }, command) => {
      setFollowUp({ itemId, refusal: null });
      void live.run(command).then((outcome) => {
        if (!outcome.ok) setFollowUp({ itemId, refusal: outcome.error });
      });
    };
    return { run, tap: (row) => run(row, tapCommand(row)), dismiss: () => setFollowUp(null) };
  }, [live]);
  return [followUp, actions];
}
