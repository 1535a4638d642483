import type { Bill } from '@receipt-splitting/core';
import { valuesOf, type ContentsValues } from './contents';

/** A bill's typing, with what is needed to tell this device's saves from another's. */
export interface StoredEdit {
  values: ContentsValues;
  /** The bill that the typing builds on. */
  base: Pick<Bill, 'contentsVersion' | 'title' | 'status'>;
  /** Fingerprints of the contents sent since, and the titles. Any may have arrived, unanswered. */
  sent: string[];
  sentTitles: string[];
  unsaved: boolean;
}

export function freshEdit(bill: Bill, locale: string): StoredEdit {
  const { contentsVersion, title, status } = bill;
  const base = { contentsVersion, title, status };
  return { values: valuesOf(bill, locale), base, sent: [], sentTitles: [], unsaved: false };
}
