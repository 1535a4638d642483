// What the app, the recogniser's worker and its build agree on.
import type { RecognizedLine } from '@receipt-splitting/core';

/**
 * The one file with a fixed address, which browsers revalidate. Raise its number when `Recogniser`
 * changes, so that a page left open across a release fails plainly.
 */
export const WORKER_NAME = 'worker-2.js';

/** Degrees clockwise. */
export type Turn = 0 | 90 | 180 | 270;

export type Progress =
  | { stage: 'downloading'; percent: number }
  | { stage: 'searching' }
  | { stage: 'reading'; done: number; total: number };

export interface Recognition {
  /** As they lie once the photo has been turned. */
  lines: RecognizedLine[];
  /** What stands the text upright. */
  turn: Turn;
  /** Whether much of the print was found but could not be read, as with an unknown script. */
  partial: boolean;
}

export interface Recogniser {
  /** Downloads the models and warms them up. */
  prepare(): Promise<void>;
  /** Supersedes any reading that is under way. */
  read(photo: Blob, onProgress: (progress: Progress) => void): Promise<Recognition>;
  cancel(): void;
}

export interface Asset {
  name: string;
  size: number;
}

export type Assets = Record<
  'runtime' | 'detection' | 'recognition' | 'characters' | 'lineWorker',
  Asset
>;
