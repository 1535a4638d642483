import { randomUUID } from 'node:crypto';
import { isIP } from 'node:net';
import type { User } from '@receipt-splitting/core';
import {
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type PublicKeyCredentialCreationOptionsJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { Refused } from '../http/errors';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { issueChallenge, spendChallenge } from './challenges';
import { notConfigured, signInFailed } from './refusals';
import { createUser, openSession, type Session } from './store';

/** WebAuthn's own limit. A much longer id would not fit PostgreSQL's index. */
const MAX_CREDENTIAL_ID_BYTES = 1023;

/** Passkeys belong to a domain name, so a server known only by its IP address has none. */
export function relyingPartyId({ publicUrl = 'http://localhost' }: Settings): string | null {
  const { hostname } = new URL(publicUrl);
  return isIP(hostname) || hostname.startsWith('[') ? null : hostname;
}

function expectations(settings: Settings): { expectedRPID: string; expectedOrigin: string[] } {
  const expectedRPID = relyingPartyId(settings);
  if (!expectedRPID) throw notConfigured('passkey');
  const android = settings.providers.apps.androidCertificates.map(
    (print) =>
      `android:apk-key-hash:${Buffer.from(print.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  const web = settings.publicUrl ?? `http://localhost:${settings.port}`;
  return { expectedRPID, expectedOrigin: [web, `https://${expectedRPID}`, ...android] };
}

export async function creationOptions(
  { db, settings }: Services,
  owner: Pick<User, 'displayName'> & { id?: string },
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const rpID = expectations(settings).expectedRPID;
  const held = await db
    .selectFrom('passkeys')
    .select('id')
    .where('user_id', '=', owner.id ?? '')
    .execute();
  const challenge = await issueChallenge(db, {
    user_id: owner.id ?? null,
    display_name: owner.displayName,
  });
  return generateRegistrationOptions({
    rpID,
    rpName: 'Receipt Splitting',
    userName: owner.displayName,
    userDisplayName: owner.displayName,
    challenge: new Uint8Array(Buffer.from(challenge, 'base64url')),
    excludeCredentials: held,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
}

/** Stores a passkey for the caller's account, or makes an account for it and signs that in. */
export async function registerPasskey(
  { db, settings }: Services,
  user: User | undefined,
  challenge: string,
  credential: unknown,
): Promise<Session | undefined> {
  const refused = new Refused({
    status: 400,
    code: 'invalid',
    field: 'credential',
    message: 'That passkey wasn’t accepted. Try again.',
  });
  const expected = expectations(settings);
  const purpose = await spendChallenge(db, challenge).catch(() => null);
  const checked = await verifyRegistrationResponse({
    ...expected,
    expectedChallenge: challenge,
    response: credential as RegistrationResponseJSON,
  }).catch(() => null);
  const displayName = purpose?.display_name;
  if (!checked?.verified || !displayName || purpose.user_id !== (user?.id ?? null)) throw refused;

  const { id, publicKey, counter } = checked.registrationInfo.credential;
  if (Buffer.byteLength(id, 'base64url') > MAX_CREDENTIAL_ID_BYTES) throw refused;
  return db.transaction().execute(async (trx) => {
    const userId =
      user?.id ??
      (await createUser(trx, { provider: 'passkey', subject: randomUUID(), displayName }));
    await trx
      .insertInto('passkeys')
      .values({
        id,
        user_id: userId,
        public_key: Buffer.from(publicKey).toString('base64url'),
        counter,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => refused);
    return user ? undefined : openSession(trx, userId);
  });
}

export async function signInWithPasskey(
  { db, settings }: Services,
  challenge: string,
  credential: { id: string },
): Promise<Session> {
  const expected = expectations(settings);
  await spendChallenge(db, challenge);
  const stored = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('id', '=', credential.id)
    .executeTakeFirstOrThrow(signInFailed);
  const checked = await verifyAuthenticationResponse({
    ...expected,
    expectedChallenge: challenge,
    response: credential as AuthenticationResponseJSON,
    credential: {
      id: stored.id,
      publicKey: new Uint8Array(Buffer.from(stored.public_key, 'base64url')),
      counter: Number(stored.counter),
    },
  }).catch(() => null);
  if (!checked?.verified) throw signInFailed();
  await db
    .updateTable('passkeys')
    .set({ counter: checked.authenticationInfo.newCounter })
    .where('id', '=', stored.id)
    .execute();
  return openSession(db, stored.user_id);
}
