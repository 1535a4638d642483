import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@receipt-splitting/core';
import { create } from 'zustand';
import { reportError } from '@/config/reportError';
import { accountPrefix, COPY_KEYS, eraseUnder } from './deviceData';
import { restoreRetiredTokens, retireToken } from './retiredTokens';
import { readVault, writeVault } from './tokenVault';
import { unsavedPrefix } from './unsavedEdits';

export type Ending = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  /** Kept beside the token, so that the app opens signed in without a connection. */
  user: User | null;
  token: string | null;
  /** How the last session ended, until the next begins. */
  ending: Ending | null;
}

export const useSession = create<SessionState>(() => ({ user: null, token: null, ending: null }));

/** Storage that cannot be read leaves the app signed out. */
export async function restoreSession(): Promise<void> {
  try {
    const [token, user] = await Promise.all([
      readVault('session'),
      AsyncStorage.getItem(COPY_KEYS.user),
      restoreRetiredTokens().catch(reportError),
    ]);
    if (token && user) useSession.setState({ token, user: JSON.parse(user) as User });
    // An iPhone's keychain outlasts the app's deletion.
    else if (token) await retireToken(token).then(() => writeVault('session', ''));
  } catch (error) {
    reportError(error);
  }
}

function rememberUser(user: User): void {
  useSession.setState({ user });
  AsyncStorage.setItem(COPY_KEYS.user, JSON.stringify(user)).catch(reportError);
}

/** Ignores an answer that arrives after its account has signed out. */
export function updateUser(user: User): void {
  if (useSession.getState().user?.id === user.id) rememberUser(user);
}

export function beginSession({ token, user }: { token: string; user: User }): void {
  rememberUser(user);
  useSession.setState({ token, ending: null });
  writeVault('session', token).catch(reportError);
}

/** An expired session keeps half-typed bills, for when the same account signs in again. */
export function endSession(ending: Ending): void {
  const { user } = useSession.getState();
  if (!user) return;
  const ownWork = ending === 'expired' ? [] : [accountPrefix(user.id), unsavedPrefix(user.id)];
  useSession.setState({ user: null, token: null, ending });
  Promise.all([
    writeVault('session', ''),
    eraseUnder([...Object.values(COPY_KEYS), ...ownWork]),
  ]).catch(reportError);
}
