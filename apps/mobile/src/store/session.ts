import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@receipt-splitting/core';
import { create } from 'zustand';
import { reportError } from '@/config/reportError';
import { eraseToken, readToken, writeToken } from './tokenVault';
import { unsavedPrefix } from './unsavedEdits';

// The account is kept beside the token so that the app opens signed in without a connection.
const USER_KEY = 'receipt-splitting.user';
export const DASHBOARD_KEY = 'receipt-splitting.dashboard';

interface SessionState {
  user: User | null;
  token: string | null;
  /** The server ended the last session, rather than the person. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({ user: null, token: null, expired: false }));

/** Storage that cannot be read leaves the app signed out. */
export async function restoreSession(): Promise<void> {
  try {
    const [token, user] = await Promise.all([readToken(), AsyncStorage.getItem(USER_KEY)]);
    if (token && user) useSession.setState({ token, user: JSON.parse(user) as User });
  } catch (error) {
    reportError(error);
  }
}

function rememberUser(user: User): void {
  useSession.setState({ user });
  AsyncStorage.setItem(USER_KEY, JSON.stringify(user)).catch(reportError);
}

/** Ignores an answer that arrives after its account has signed out. */
export function updateUser(user: User): void {
  if (useSession.getState().user?.id === user.id) rememberUser(user);
}

export function beginSession({ token, user }: { token: string; user: User }): void {
  rememberUser(user);
  useSession.setState({ token, expired: false });
  writeToken(token).catch(reportError);
}

/** On the web, the guest page shares this storage, so only the app's own entries go. */
async function eraseStored(prefixes: string[]): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => prefixes.some((start) => key.startsWith(start))),
  );
}

/** An expired session keeps half-typed bills, for when the same account signs in again. */
export function endSession({ expired = false } = {}): void {
  const { user } = useSession.getState();
  const halfTyped = user && !expired ? [unsavedPrefix(user.id)] : [];
  useSession.setState({ user: null, token: null, expired });
  Promise.all([eraseToken(), eraseStored([USER_KEY, DASHBOARD_KEY, ...halfTyped])]).catch(
    reportError,
  );
}
