import type { BillCommand, LiveBill, LiveState } from '@receipt-splitting/client';
import {
  createItemRows,
  createRowFilter,
  filtersFor,
  peopleOf,
  personRows,
  rowAlerts,
  type ItemFilter,
  type ItemRow,
  type Person,
  type PersonRow,
  type RowAlert,
} from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import { createStore, type StoreApi } from 'zustand';
import { viewerHosts } from '@/api/bills';
import { errorText } from '@/i18n';
import { showToast } from '@/store/toast';
import { feelRefusal, feelTap } from './haptics';
import { reuseIfEqual } from './reuseIfEqual';

/** What Bill live shows. A row or a list of ids keeps its identity until its content changes. */
export interface TableView extends LiveState {
  bill: BillView;
  hosting: boolean;
  locked: boolean;
  /** Whose claims a tap changes: the viewer's, unless the host picked someone else. */
  subject: Person | undefined;
  filter: ItemFilter;
  rows: ReadonlyMap<string, ItemRow>;
  alerts: ReadonlyMap<string, RowAlert>;
  /** The items that pass the filter, in the order shown. */
  shownIds: string[];
}

export interface LaterView extends TableView {
  people: ReadonlyMap<string, PersonRow>;
  personIds: string[];
}

export interface Table {
  live: LiveBill;
  words: Words;
  view: StoreApi<TableView>;
  /** The same view a moment later. One tap can change every total, and these need not hold it up. */
  laterView: StoreApi<LaterView>;
  /** Keeps the view in step with the live bill, until the returned function is called. */
  follow: () => () => void;
  /** Runs a command from a row, with haptics. An item's refusal shows on its row, any other as a toast. */
  tap: (command: BillCommand | null | undefined) => void;
  /** Null is the viewer. */
  claimFor: (participantId: string | null) => void;
  setFilter: (filter: ItemFilter) => void;
}

/** Long enough for a slow phone to paint the tapped row first, and too short to read as lag. */
const LATER_MS = 100;

const idsOf = (list: { id: string }[]): string[] => list.map(({ id }) => id);

/** One screen's view of a live bill that has loaded. */
export function createTable(live: LiveBill, words: Words): Table {
  const rowsOf = createItemRows();
  const applyFilter = createRowFilter();
  let chosenId: string | null = null;
  let chosenFilter: ItemFilter = 'all';

  function derive(old?: TableView): TableView {
    const state = live.getState();
    // A deleted bill's last view stands until the screen has replaced it.
    const bill = state.bill ?? old?.bill;
    if (!bill) throw new Error('The bill has not loaded');
    const locked = bill.status === 'locked';
    if (locked) chosenId = null;
    const people = peopleOf(bill, words);
    const chosen = people.get(chosenId ?? '');
    const subject = chosen && !chosen.withdrawn ? chosen : people.get(bill.viewerId ?? '');
    const filter = filtersFor(bill.items.length, words).length > 0 ? chosenFilter : 'all';
    const rows = rowsOf(bill, words, subject?.id ?? null);
    return {
      ...state,
      bill,
      hosting: viewerHosts(bill),
      locked,
      subject,
      filter,
      rows: new Map(rows.map((row) => [row.id, row])),
      alerts: rowAlerts(bill, rows, state.refusedTaps, words),
      shownIds: reuseIfEqual(old?.shownIds, idsOf(applyFilter(rows, filter))),
    };
  }

  function withPeople(now: TableView, old?: LaterView): LaterView {
    const people = personRows(now.bill, words).map((row) =>
      reuseIfEqual(old?.people.get(row.id), row),
    );
    return {
      ...now,
      people: new Map(people.map((person) => [person.id, person])),
      personIds: reuseIfEqual(old?.personIds, idsOf(people)),
    };
  }

  const firstState = live.getState();
  const view = createStore(() => derive());
  const laterView = createStore(() => withPeople(view.getState()));
  const refresh = (): void => view.setState(derive);

  return {
    live,
    words,
    view,
    laterView,
    follow() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stopView = view.subscribe(() => {
        timer ??= setTimeout(() => {
          timer = undefined;
          laterView.setState((old) => withPeople(view.getState(), old));
        }, LATER_MS);
      });
      const stopLive = live.subscribe(refresh);
      if (live.getState() !== firstState) refresh();
      return () => {
        stopLive();
        stopView();
        clearTimeout(timer);
      };
    },
    tap(command) {
      if (!command) return;
      feelTap();
      void live.run(command).then((outcome) => {
        if (outcome.ok) return;
        feelRefusal();
        const hasRow = 'itemId' in command && view.getState().rows.has(command.itemId);
        if (!hasRow) showToast(errorText(outcome.error));
      });
    },
    claimFor(participantId) {
      chosenId = participantId;
      refresh();
    },
    setFilter(filter) {
      chosenFilter = filter;
      refresh();
    },
  };
}

/** The subject's name, when the host claims for someone else. */
export function standInName({ subject }: TableView): string | undefined {
  return subject?.isViewer ? undefined : subject?.name;
}
