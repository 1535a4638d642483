import { bestLanguage } from '@receipt-splitting/words/languages';
import { useEffect, useState } from 'react';
import { useConnection } from '@/store/connection';
import { followDevice } from './language';

const PATIENCE_MS = 4000;

/** Keeps the app in the right language. False until the first has loaded, failed or stalled. */
export function useLanguageReady(deviceLocales: { languageTag: string }[]): boolean {
  const device = bestLanguage(deviceLocales.map(({ languageTag }) => languageTag));
  const offline = useConnection((state) => state.offline);
  const [ready, setReady] = useState(false);
  // A language that could not be fetched is tried again when the connection returns.
  useEffect(() => {
    void followDevice(device).then(() => setReady(true));
    const timer = setTimeout(() => setReady(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [device, offline]);
  return ready;
}
