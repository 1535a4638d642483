import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { reportError } from '@/config/reportError';
import { DASHBOARD_KEY, useSession } from '@/store/session';
import { billKeys } from './bills';
import { queryClient } from './queryClient';

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: DASHBOARD_KEY,
  throttleTime: 0,
});

/** Keeps one account's dashboard on the device, so that it shows after a cold start offline. */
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
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(reportError);
}

/** Restores the signed-in account's dashboard, and follows later sign-ins. */
export async function restoreDashboard(): Promise<void> {
  queryClient.setQueryDefaults(billKeys.all, { gcTime: Infinity });
  useSession.subscribe((now, before) => {
    if (now.token && !before.token && now.user) void keepDashboard(now.user.id);
  });
  const { user } = useSession.getState();
  if (user) await keepDashboard(user.id);
}
