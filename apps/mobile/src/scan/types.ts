import type { Progress } from '../../scanner/contract';

export type { Progress, Recognition, Turn } from '../../scanner/contract';

export type ScanProgress = Progress | { stage: 'saving' };

export interface RecognizeOptions {
  signal: AbortSignal;
  /** The phone's recogniser answers in one step and reports none. */
  onProgress: (progress: Progress) => void;
}
