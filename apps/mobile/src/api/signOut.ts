import { ApiError } from '@receipt-splitting/client';
import { forgetToken, retiredTokens, retireToken } from '@/store/retiredTokens';
import { endSession, useSession } from '@/store/session';
import { apiFor } from './client';

/** A token is forgotten only when the server has said that it is dead. */
export async function revokeRetiredTokens(): Promise<void> {
  for (const token of retiredTokens()) {
    const dead = await apiFor(token)
      .signOut()
      .then(
        () => true,
        (error: unknown) => error instanceof ApiError && error.code === 'unauthorized',
      );
    if (dead) await forgetToken(token);
  }
}

/** The device signs out at once, and the server hears of it when it can. */
export function signOut(): void {
  const { token } = useSession.getState();
  if (token) void retireToken(token).then(revokeRetiredTokens);
  endSession('signedOut');
}
