import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { reportError } from '@/config/reportError';
import { useConnection } from '@/store/connection';
import { COPY_KEYS } from '@/store/deviceData';
import { restoreSeenBills } from '@/store/seenBills';
import { useSession } from '@/store/session';
import { billKeys, loadBillLists } from './bills';
import { queryClient } from './queryClient';
import { revokeRetiredTokens } from './signOut';

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: COPY_KEYS.dashboard,
  throttleTime: 0,
});

/** Keeps one account's lists and bills on the device, so that they show after a cold start offline. */
async function keepDashboard(userId: string): Promise<void> {
  const options = { queryClient, persister, buster: userId };
  const stop = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === billKeys.all[0] && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  const stopWatching = useSession.subscribe(({ token }) => {
    if (token) return;
    stop();
    stopWatching();
  });
  await Promise.all([
    persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(reportError),
    restoreSeenBills(userId).catch(reportError),
  ]);
  loadBillLists();
}

/** Restores the signed-in account's dashboard, follows later sign-ins, and finishes sign-outs. */
export async function restoreDashboard(): Promise<void> {
  queryClient.setQueryDefaults(billKeys.all, { gcTime: Infinity });
  useSession.subscribe((now, before) => {
    if (now.token && !before.token && now.user) void keepDashboard(now.user.id);
  });
  useConnection.subscribe((now, before) => {
    if (before.offline && !now.offline) void revokeRetiredTokens();
  });
  void revokeRetiredTokens();
  const { user } = useSession.getState();
  if (user) await keepDashboard(user.id);
}
