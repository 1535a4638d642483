import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@receipt-splitting/core';
import { create } from 'zustand';
import { reportError } from '@/config/reportError';
import { eraseToken, readToken, writeToken } from './tokenVault';

// The account is kept beside the token so that the app opens signed in without a connection.
const USER_KEY = 'receipt-splitting.user';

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

export function rememberUser(user: User): void {
  useSession.setState({ user });
  AsyncStorage.setItem(USER_KEY, JSON.stringify(user)).catch(reportError);
}

export function beginSession({ token, user }: { token: string; user: User }): void {
  rememberUser(user);
  useSession.setState({ token, expired: false });
  writeToken(token).catch(reportError);
}

export function endSession({ expired = false } = {}): void {
  useSession.setState({ user: null, token: null, expired });
  Promise.all([eraseToken(), AsyncStorage.removeItem(USER_KEY)]).catch(reportError);
}
