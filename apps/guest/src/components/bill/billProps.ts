import type { LiveBill, LiveState } from '@receipt-splitting/client';
import type { ItemRow, RowAlert } from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';

/** What the bill's screen works out once, and hands to each of its parts. */
export interface BillProps {
  bill: BillView;
  rows: ItemRow[];
  alerts: Map<string, RowAlert>;
  state: LiveState;
  live: LiveBill;
}
