import type { RecognizedLine } from '@receipt-splitting/core';

export interface RecognizeOptions {
  signal?: AbortSignal;
  /** From 0 to 1. The phone's recogniser answers in one step and reports none. */
  onProgress?: (progress: number) => void;
}

export type ScannerMessage =
  { progress: number } | { lines: RecognizedLine[] } | { failure: string };
