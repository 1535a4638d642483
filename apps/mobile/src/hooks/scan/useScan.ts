import type { RecognizedLine } from '@receipt-splitting/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScanDelivery } from '@/hooks/editor/useScanDelivery';
import { preparePhoto } from '@/scan/preparePhoto';
import { holdRecogniser, recognizeReceipt } from '@/scan/recognizeReceipt';
import type { Progress, ScanProgress } from '@/scan/types';
import { showToast } from '@/store/toast';

export type ScanState =
  | { step: 'aiming' }
  | { step: 'reading'; progress: ScanProgress }
  /** Only another photo can help. */
  | { step: 'unreadable'; cause: 'format' | 'script' | 'noItems' }
  /** The photo may be fine, but the recogniser did not load or run. */
  | { step: 'unread'; retry: () => void }
  /** The photo has been read, and a retry only repeats the saving. */
  | { step: 'unsaved'; error: Error; retry: () => void };

export interface Scan {
  state: ScanState;
  read: (uri: string) => void;
  /** Cancels any reading and returns to the viewfinder. */
  restart: () => void;
}

interface Reading {
  lines: RecognizedLine[];
  photo: string;
  partial: boolean;
}

/** Takes a photo through recognition into the bill. */
export function useScan(shareCode: string, onRead: () => void): Scan {
  const { t } = useTranslation('scan');
  const [state, setState] = useState<ScanState>({ step: 'aiming' });
  const deliver = useScanDelivery(shareCode);
  const running = useRef<AbortController | null>(null);
  useEffect(() => holdRecogniser(), []);
  useEffect(() => () => running.current?.abort(), []);

  /** Ends the attempt under way. `show` does nothing once the new one has ended in its turn. */
  function begin(): { signal: AbortSignal; show: (next: ScanState) => void } {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    return { signal, show: (next) => (signal.aborted ? undefined : setState(next)) };
  }

  async function save(reading: Reading): Promise<void> {
    const { signal, show } = begin();
    const { lines, photo, partial } = reading;
    show({ step: 'reading', progress: { stage: 'saving' } });
    const outcome = await deliver(lines, photo).catch((error: Error) => ({ error }));
    if (outcome === false)
      return show({ step: 'unreadable', cause: partial ? 'script' : 'noItems' });
    if (outcome !== true)
      return show({ step: 'unsaved', error: outcome.error, retry: () => void save(reading) });
    if (signal.aborted) return;
    onRead();
    if (partial) showToast(t('partlyRead'));
  }

  async function read(uri: string): Promise<void> {
    const { signal, show } = begin();
    const onProgress = (progress: Progress) => show({ step: 'reading', progress });
    onProgress({ stage: 'searching' });
    const taken = await preparePhoto(uri).catch(() => null);
    if (!taken) return show({ step: 'unreadable', cause: 'format' });
    const reading = await recognizeReceipt(taken, { signal, onProgress })
      .then(async ({ lines, turn, partial }) => {
        const photo = turn === 0 ? taken : await preparePhoto(taken, turn);
        return { lines, photo, partial };
      })
      .catch(() => null);
    if (!reading) return show({ step: 'unread', retry: () => void read(uri) });
    if (!signal.aborted) await save(reading);
  }

  return {
    state,
    read: (uri) => void read(uri),
    restart: () => begin().show({ step: 'aiming' }),
  };
}
