import {
  tapCommand,
  type BillCommand,
  type ItemRow,
  type LiveBill,
} from '@receipt-splitting/client';
import { useMemo, useState } from 'preact/hooks';

/** What an action on an item leaves to say: why it failed, or else "How many did you have?". */
export interface FollowUp {
  itemId: string;
  refusal: { code: string; message: string } | null;
  /** Missing it would cost money, so taps on other items do not end it. */
  lasting: boolean;
}

export interface ItemActions {
  run(row: ItemRow, command: BillCommand): void;
  tap(row: ItemRow): void;
  dismiss(row: ItemRow): void;
}

const NOT_SAVED = ['unreachable', 'unavailable'];

/** Newest first. The actions keep their identity, so rows that did not change are not redrawn. */
export function useItemActions(live: Pick<LiveBill, 'run'>): [FollowUp[], ItemActions] {
  const [followUps, setFollowUps] = useState<FollowUp[]>([]);
  const actions = useMemo((): ItemActions => {
    const replace = (itemId: string, ...next: FollowUp[]): void =>
      setFollowUps((all) => [
        ...next,
        ...all.filter((old) => old.lasting && old.itemId !== itemId),
      ]);
    const run: ItemActions['run'] = ({ id: itemId, quantity }, command) => {
      if (quantity > 1 && command.type === 'claim') {
        replace(itemId, { itemId, refusal: null, lasting: !command.portions });
      } else {
        replace(itemId);
      }
      void live.run(command).then((outcome) => {
        if (outcome.ok) return;
        const refusal = outcome.error;
        replace(itemId, { itemId, refusal, lasting: NOT_SAVED.includes(refusal.code) });
      });
    };
    return { run, tap: (row) => run(row, tapCommand(row)), dismiss: (row) => replace(row.id) };
  }, [live]);
  return [followUps, actions];
}
