import type { Credentials, Session } from '@receipt-splitting/client';
import type { SignInOptions } from '@receipt-splitting/core';
import { create, get } from 'react-native-passkeys';
import { api } from '@/api/client';
import { SignInFailure } from './failure';

async function ceremony(run: () => Promise<object | null>): Promise<object> {
  const credential = await run().catch((error: unknown) => {
    // Browsers say NotAllowedError; the native module says UserCancelled or "User cancelled".
    throw new SignInFailure(
      /NotAllowed|cancel/i.test(String(error)) ? 'cancelled' : 'failed',
      'passkey',
    );
  });
  if (!credential) throw new SignInFailure('cancelled', 'passkey');
  return credential;
}

/** No user name is needed: the device offers the passkeys that it holds for this server. */
export async function passkeyCredentials({ passkey }: SignInOptions): Promise<Credentials> {
  if (!passkey) throw new SignInFailure('notConfigured', 'passkey');
  const { challenge } = await api.challenge();
  const credential = await ceremony(() =>
    get({ challenge, rpId: passkey.rpId, userVerification: 'required' }),
  );
  return { provider: 'passkey', challenge, credential };
}

/** Adds a passkey to the signed-in account or, given a name, makes a new account with one. */
export async function createPasskey(displayName?: string): Promise<Session | undefined> {
  const options = await api.passkeyOptions<Parameters<typeof create>[0]>(displayName);
  return api.addPasskey(options.challenge, await ceremony(() => create(options)));
}
