import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { queryClient } from '@/api/queryClient';
import { loadLaterScreens } from '@/navigation/later.web';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { isOutdated } from './release';

const REST_CHECK_MS = 1000;
/** Long enough for the first screen to be painted with its data. */
const FIRST_SCREEN_MS = 300;

const typedIn = new WeakSet<EventTarget>();

/** On the bill list, with no sheet open, no call under way, and no field typed in on any tab. */
function isAtRest(): boolean {
  return (
    useSession.getState().token !== null &&
    location.pathname === '/' &&
    queryClient.isMutating() === 0 &&
    !document.querySelector('[aria-modal]') &&
    ![...document.querySelectorAll('input, textarea')].some((field) => typedIn.has(field))
  );
}

/** Looks for a release on each return to the app or the server, and reloads once nothing would be lost. */
function followReleases(): void {
  let waiting: ReturnType<typeof setInterval> | undefined;
  async function check(): Promise<void> {
    if (document.hidden || !(await isOutdated())) return;
    clearInterval(waiting);
    waiting = setInterval(() => {
      if (!isAtRest() || useConnection.getState().offline) return;
      clearInterval(waiting);
      location.reload();
    }, REST_CHECK_MS);
  }
  addEventListener('input', ({ target }) => target && typedIn.add(target), true);
  document.addEventListener('visibilitychange', () => void check());
  navigator.serviceWorker?.addEventListener('controllerchange', () => void check());
  useConnection.subscribe((now, before) => before.offline && !now.offline && void check());
}

async function keepForOffline(): Promise<void> {
  await loadLaterScreens();
  // Plain HTTP and some private windows have no service workers. The app then needs its network.
  if (!__DEV__) await navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}

/** Keeps the web build current. Once the first screen has its data, fetches and stores the rest. */
export function Upkeep(): null {
  const fetching = useIsFetching() > 0;
  const begun = useRef(false);
  useEffect(() => followReleases(), []);
  useEffect(() => {
    if (fetching || begun.current) return;
    const timer = setTimeout(() => {
      begun.current = true;
      void keepForOffline();
    }, FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [fetching]);
  return null;
}
