import {
  createItemRows,
  createRowFilter,
  offersFilters,
  peopleRows,
} from '@receipt-splitting/client';
import type {
  BillCommand,
  ItemFilter,
  ItemRow,
  LiveBill,
  LiveState,
  PersonRow,
} from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import { createStore, type StoreApi } from 'zustand';
import { viewerHosts } from '@/api/bills';
import { feelRefusal, feelTap } from '@/hooks/bill/haptics';
import { keep } from './keep';
import { showToast } from './toast';

/** What Bill live shows. A row or a list of ids keeps its identity until its content changes. */
export interface TableView extends LiveState {
  bill: BillView;
  hosting: boolean;
  /** Whose claims a tap changes: the viewer's, unless the host picked someone else. */
  subject: PersonRow | undefined;
  filter: ItemFilter;
  rows: ReadonlyMap<string, ItemRow>;
  /** The items that pass the filter, in the order shown. */
  shownIds: string[];
  people: ReadonlyMap<string, PersonRow>;
  personIds: string[];
  /**
   * The rows that ask how many units the subject had. Asking makes a row taller, so only the
   * viewer's own actions change this: a claim from another phone never moves the list.
   */
  askingIds: ReadonlySet<string>;
  /** A claim that someone else got to first. */
  contested: { itemId: string; message: string } | null;
}

export interface Table {
  live: LiveBill;
  view: StoreApi<TableView>;
  /** The same view a moment later. One tap can change every total, and these need not hold it up. */
  laterView: StoreApi<TableView>;
  /** Keeps the view in step with the live bill, until the returned function is called. */
  follow: () => () => void;
  /** Runs a command from a row, with haptics, and shows a refusal. */
  tap: (command: BillCommand) => void;
  claimFor: (participantId: string) => void;
  setFilter: (filter: ItemFilter) => void;
  concede: () => void;
}

/** Long enough for a slow phone to paint the tapped row first, and too short to read as lag. */
const LATER_MS = 100;

const idsOf = (list: { id: string }[]): string[] => list.map(({ id }) => id);

/** One screen's view of a live bill that has loaded. */
export function createTable(live: LiveBill, locale: string): Table {
  const rowsOf = createItemRows();
  const applyFilter = createRowFilter();
  let chosenId: string | null = null;
  let chosenFilter: ItemFilter = 'all';

  function derive(old?: TableView): TableView {
    const state = live.getState();
    // A deleted bill's last view stands until the screen has replaced it.
    const bill = state.bill ?? old?.bill;
    if (!bill) throw new Error('The bill has not loaded');
    const people = peopleRows(bill, locale).map((row) => keep(old?.people.get(row.id), row));
    const viewer = people.find(({ isViewer }) => isViewer);
    const subject = (bill.status === 'open' && people.find(({ id }) => id === chosenId)) || viewer;
    const filter = offersFilters(bill.items.length) ? chosenFilter : 'all';
    const rows = rowsOf(bill, locale, subject?.id ?? null);
    const sameList = old && old.subject?.id === subject?.id && old.filter === filter;
    return {
      ...state,
      bill,
      hosting: viewerHosts(bill),
      subject,
      filter,
      rows: new Map(rows.map((row) => [row.id, row])),
      shownIds: keep(old?.shownIds, idsOf(applyFilter(rows, filter))),
      people: new Map(people.map((person) => [person.id, person])),
      personIds: keep(old?.personIds, idsOf(people)),
      askingIds: sameList ? old.askingIds : new Set(idsOf(rows.filter(({ mine }) => mine))),
      contested: old?.contested ?? null,
    };
  }

  const firstState = live.getState();
  const view = createStore(() => derive());
  const laterView = createStore(() => view.getState());
  const refresh = (): void => view.setState(derive);

  function askIfClaimed(command: BillCommand): void {
    if (command.type !== 'claim' && command.type !== 'unclaim') return;
    const { rows, askingIds } = view.getState();
    const row = rows.get(command.itemId);
    if (!row || row.quantity === 1 || row.mine === askingIds.has(row.id)) return;
    const next = new Set(askingIds);
    if (!next.delete(row.id)) next.add(row.id);
    view.setState({ askingIds: next });
  }

  return {
    live,
    view,
    laterView,
    follow() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stopView = view.subscribe(() => {
        timer ??= setTimeout(() => {
          timer = undefined;
          laterView.setState(view.getState());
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
      feelTap();
      void live.run(command).then((outcome) => {
        if (outcome.ok) return;
        feelRefusal();
        askIfClaimed(command);
        const { code, message } = outcome.error;
        if (code === 'already_claimed' && command.type === 'claim')
          view.setState({ contested: { itemId: command.itemId, message } });
        else showToast(message);
      });
      askIfClaimed(command);
    },
    claimFor(participantId) {
      chosenId = participantId;
      refresh();
    },
    setFilter(filter) {
      chosenFilter = filter;
      refresh();
    },
    concede: () => view.setState({ contested: null }),
  };
}

/** The subject's name, when the host claims for someone else. */
export function standInName({ subject }: TableView): string | undefined {
  return subject?.isViewer ? undefined : subject?.name;
}
