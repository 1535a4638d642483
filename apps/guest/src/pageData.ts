import type { KeptTap, routeOf } from '@receipt-splitting/client';
import type { UnsplitView } from '@receipt-splitting/core';
import type { Catalogue, Failure } from '@receipt-splitting/words';

/** What the server drew the page from. It comes with the page, so the browser starts from the same. */
export interface PageData {
  /** Null when the link names no bill. Its `viewerId` is the browser's word, not yet checked. */
  bill: UnsplitView | null;
  /** The browser had an entry that is gone. Only its token can say what became of it. */
  displaced?: boolean;
  /** Why the server could not look for the bill. */
  problem?: Failure;
  /** The browser's language, for amounts and percents. */
  locale: string;
}

export interface LanguageLink {
  code: string;
  name: string;
  /** Of its `WordsFile`. */
  path: string;
}

/** One language's words for the page, and where to find the others. */
export interface WordsFile {
  catalogue: Partial<Catalogue>;
  languages: LanguageLink[];
}

/** What a tap on each of the first rows would do, for a finger that is ahead of the script. */
export interface EarlyTaps {
  shareCode: string;
  rows: Record<string, [KeptTap, ...ReturnType<typeof routeOf>]>;
}
