// Apple's sign-in on the web and on Android. It posts its answer to our server, which hands it on.
import type { Credentials } from '@receipt-splitting/client';
import { serverUrl } from '@/config/server';

export const APPLE_ENDPOINT = 'https://appleid.apple.com/auth/authorize';
export const APPLE_CALLBACK = `${serverUrl}/api/apple/callback`;

/** Apple gives the name only at the first sign-in, and outside the token. */
export function appleExtras(
  answer: Record<string, string | undefined>,
): Pick<Extract<Credentials, { idToken: string }>, 'authorizationCode' | 'displayName'> {
  const user = JSON.parse(answer.user ?? '{}') as { name?: { firstName?: string } };
  return { authorizationCode: answer.code, displayName: user.name?.firstName };
}
