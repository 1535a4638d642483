import type { KeptTap } from '@receipt-splitting/client';
import { KEYS, read, write } from './storage';

export interface PageOutbox {
  load(): KeptTap[];
  save(taps: KeptTap[]): void;
}

export function outboxOf(shareCode: string): PageOutbox {
  const key = KEYS.taps(shareCode);
  return {
    load: () => JSON.parse(read(key) ?? '[]') as KeptTap[],
    save: (taps) => void write(key, taps.length ? JSON.stringify(taps) : null),
  };
}
