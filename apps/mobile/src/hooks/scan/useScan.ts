import { useEffect, useRef, useState } from 'react';
import { useScanDelivery } from '@/hooks/editor/useScanDelivery';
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
  const deliver = useScanDelivery(shareCode);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function read(uri: string, signal: AbortSignal): Promise<void> {
    const show = (next: ScanState) => (signal.aborted ? undefined : setState(next));
    show({ step: 'reading', progress: 0 });
    const photo = await preparePhoto(uri).catch(() => null);
    if (!photo) return show({ step: 'unreadable' });
    try {
      const lines = await recognizeReceipt(photo, {
        signal,
        onProgress: (progress) => show({ step: 'reading', progress }),
      });
      if (signal.aborted) return;
      if (!(await deliver(lines, photo))) return show({ step: 'unreadable' });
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
