import type { UnsplitView } from '@receipt-splitting/core';

/** What the server drew the page from. It comes with the page, so the browser starts from the same. */
export interface PageData {
  /** Null when the link names no bill. Its `viewerId` is the browser's word, not yet checked. */
  bill: UnsplitView | null;
  /** Why the server could not look for the bill. */
  problem?: string;
  /** The browser's language, for amounts and percents. */
  locale: string;
}
