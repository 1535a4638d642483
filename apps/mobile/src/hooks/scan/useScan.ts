import { parseReceipt } from '@receipt-splitting/core';
import { useEffect, useRef, useState } from 'react';
import { api, createId } from '@/api/client';
import { usePhotoUpload } from '@/api/photo';
import { preparePhoto } from '@/scan/preparePhoto';
import { recognizeReceipt } from '@/scan/recognizeReceipt';

export type ScanState =
  | { step: 'aiming' }
  | { step: 'reading'; progress: number }
  | { step: 'unreadable' }
  /** The photo may be fine: the recogniser or the server could not be reached. */
  | { step: 'failed'; uri: string };

export interface Scan {
  state: ScanState;
  read: (uri: string) => void;
  /** Cancels any reading and returns to the viewfinder. */
  restart: () => void;
}

/** Takes a photo through recognition and parsing into the draft bill's contents. */
export function useScan(shareCode: string, onRead: () => void): Scan {
  const [state, setState] = useState<ScanState>({ step: 'aiming' });
  const upload = usePhotoUpload(shareCode);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function read(uri: string, signal: AbortSignal): Promise<void> {
    const show = (next: ScanState) => (signal.aborted ? undefined : setState(next));
    show({ step: 'reading', progress: 0 });
    const photo = await preparePhoto(uri).catch(() => null);
    if (!photo) return show({ step: 'unreadable' });
    try {
      const [lines, bill] = await Promise.all([
        recognizeReceipt(photo, {
          signal,
          onProgress: (progress) => show({ step: 'reading', progress }),
        }),
        api.getBill(shareCode),
      ]);
      const { items, totalCents, ...charges } = parseReceipt(lines, bill.currency);
      if (items.length === 0) return show({ step: 'unreadable' });
      if (signal.aborted) return;
      // A scan starts a bill. Reached again by its address, it must not replace items in use.
      if (bill.status === 'draft') {
        await api.send(shareCode, {
          type: 'setContents',
          contents: {
            ...charges,
            items: items.map((item) => ({ ...item, id: createId() })),
            tipMode: bill.tipMode,
            receiptTotalCents: totalCents,
            contentsVersion: bill.contentsVersion,
          },
        });
        upload.mutate(photo);
      }
      if (!signal.aborted) onRead();
    } catch {
      show({ step: 'failed', uri });
    }
  }

  return {
    state,
    read: (uri) => {
      running.current?.abort();
      running.current = new AbortController();
      void read(uri, running.current.signal);
    },
    restart: () => {
      running.current?.abort();
      setState({ step: 'aiming' });
    },
  };
}
