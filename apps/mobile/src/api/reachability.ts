import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '@/config/server';
import { useConnection } from '@/store/connection';
import { isStandIn } from './client';

const HEALTH_URL = `${serverUrl}/healthz`;
const PROBE_MS = 3000;

async function probe(): Promise<void> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), PROBE_MS);
  const reached = await fetch(HEALTH_URL, { signal: abort.signal }).then(
    (response) => response.ok && !isStandIn(response),
    () => false,
  );
  clearTimeout(timer);
  if (reached) useConnection.getState().setOffline(false);
}

/** Goes offline when the device loses its network, and back online once our server answers. */
export function watchReachability(): void {
  // Left to its defaults, NetInfo asks a third party's address whether the internet is up.
  NetInfo.configure({ reachabilityUrl: HEALTH_URL, reachabilityShouldRun: () => false });
  const probeIfOffline = (): void => {
    if (useConnection.getState().offline) void probe();
  };
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) useConnection.getState().setOffline(true);
    else probeIfOffline();
  });
  setInterval(probeIfOffline, PROBE_MS);
}
