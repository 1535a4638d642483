import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';

// Calls fail at once rather than wait for a network, so that a screen can say what happened.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches on return to the app or the network, and forgets an account's data when it leaves. */
export function keepQueriesFresh(): void {
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  useConnection.subscribe((now, before) => {
    if (before.offline && !now.offline) {
      void queryClient.invalidateQueries({}, { cancelRefetch: false });
    }
  });
  useSession.subscribe((now, before) => {
    if (before.token && !now.token) queryClient.clear();
  });
}
