import { createItemRows, createRowFilter, offersFilters } from '@receipt-splitting/client';
import type { BillCommand, ItemFilter, ItemRow, LiveBill } from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import { useCallback, useMemo, useState } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/store/toast';
import { feelRefusal, feelTap } from './haptics';

export interface Claiming {
  /** Whose claims a tap changes: the viewer's, unless the host picked someone else. */
  subjectId: string | null;
  claimFor: (participantId: string) => void;
  filter: ItemFilter;
  setFilter: (filter: ItemFilter) => void;
  rows: ItemRow[];
  shownRows: ItemRow[];
  /** Keeps its identity, so memoised rows can take it. */
  tap: (command: BillCommand) => void;
  /** A claim that someone else got to first. */
  contested: { row: ItemRow; message: string } | null;
  concede: () => void;
}

export function useClaiming(bill: BillView, live: LiveBill): Claiming {
  const locale = useLocale();
  const [rowsOf] = useState(() => createItemRows());
  const [applyFilter] = useState(createRowFilter);
  const [chosenId, claimFor] = useState<string | null>(null);
  const [chosenFilter, setFilter] = useState<ItemFilter>('all');
  const [refused, setRefused] = useState<{ itemId: string; message: string } | null>(null);

  const standingIn = bill.status === 'open' && bill.participants.some(({ id }) => id === chosenId);
  const subjectId = standingIn ? chosenId : bill.viewerId;
  const filter = offersFilters(bill.items.length) ? chosenFilter : 'all';
  const rows = rowsOf(bill, locale, subjectId);
  const shownRows = useMemo(() => applyFilter(rows, filter), [applyFilter, rows, filter]);

  const tap = useCallback(
    (command: BillCommand) => {
      feelTap();
      void live.run(command).then((outcome) => {
        if (outcome.ok) return;
        feelRefusal();
        const { code, message } = outcome.error;
        if (code === 'already_claimed' && command.type === 'claim')
          setRefused({ itemId: command.itemId, message });
        else showToast(message);
      });
    },
    [live],
  );

  const refusedRow = refused && rows.find(({ id }) => id === refused.itemId);
  return {
    subjectId,
    claimFor,
    filter,
    setFilter,
    rows,
    shownRows,
    tap,
    contested: refused && refusedRow ? { row: refusedRow, message: refused.message } : null,
    concede: () => setRefused(null),
  };
}
