import type { BillFields } from '../protocol';
import type { Bill } from '../types';

/** The fields that are given and differ from the bill's. */
export function differences(bill: Bill, fields: BillFields): BillFields {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        value !== undefined && JSON.stringify(value) !== JSON.stringify(bill[name as keyof Bill]),
    ),
  );
}
