import { createContext, useContext, useRef, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { reuseIfEqual } from './reuseIfEqual';
import type { LaterView, Table, TableView } from './tableStore';

export const TableContext = createContext<Table | null>(null);

export function useTable(): Table {
  const table = useContext(TableContext);
  if (!table) throw new Error('This part belongs inside LiveTable');
  return table;
}

function useSlice<View, Slice>(store: StoreApi<View>, select: (view: View) => Slice): Slice {
  const last = useRef<Slice>(undefined);
  return useSyncExternalStore(store.subscribe, () => {
    last.current = reuseIfEqual(last.current, select(store.getState()));
    return last.current;
  });
}

/** Renders its caller only when the selected value, or one of its fields, changes. */
export function useTableView<Slice>(select: (view: TableView) => Slice): Slice {
  return useSlice(useTable().view, select);
}

/** As `useTableView`, for parts that may catch up once the tapped row has been painted. */
export function useLaterTableView<Slice>(select: (view: LaterView) => Slice): Slice {
  return useSlice(useTable().laterView, select);
}
