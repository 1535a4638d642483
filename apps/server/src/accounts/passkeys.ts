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
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import type { Db } from '../db/tables';
import type { Refused } from '../http/errors';
import type { Foundation } from '../http/foundation';
import type { Settings } from '../settings';
import { issueChallenge, spendChallenge } from './challenges';
import { invalid, notConfigured, ProviderFault, signInFailed } from './refusals';
import { createUser, holdUser, openSession, type Session } from './store';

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

/** A ceremony at another address, or in a build that is not listed, can only be a setting's fault. */
function refuseForeignOrigin(
  credential: unknown,
  expectedOrigin: string[],
  refusal: Refused,
): void {
  let origin: unknown;
  try {
    ({ origin } = decodeClientDataJSON(
      (credential as AuthenticationResponseJSON).response.clientDataJSON,
    ));
  } catch {
    return;
  }
  if (typeof origin !== 'string' || expectedOrigin.includes(origin)) return;
  const detail = origin.startsWith('android:')
    ? 'A passkey came from an Android build whose certificate is not in ANDROID_CERTIFICATES'
    : 'A passkey came from an address other than PUBLIC_URL';
  throw new ProviderFault(refusal, detail);
}

const findPasskey = (db: Db, id: string) =>
  db.selectFrom('passkeys').selectAll().where('id', '=', id).executeTakeFirst();

export function passkeyIdsOf(db: Db, userId: string): Promise<{ id: string }[]> {
  return db.selectFrom('passkeys').select('id').where('user_id', '=', userId).execute();
}

/** The user handle is the account's id, so that a device holds one passkey for each account. */
export async function creationOptions(
  { db, settings }: Foundation,
  owner: Pick<User, 'displayName'> & { id?: string },
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const rpID = expectations(settings).expectedRPID;
  const userId = owner.id ?? randomUUID();
  const challenge = await issueChallenge(db, {
    user_id: owner.id ?? null,
    new_user_id: owner.id ? null : userId,
    display_name: owner.displayName,
  });
  return generateRegistrationOptions({
    rpID,
    rpName: 'Receipt Splitting',
    userID: new TextEncoder().encode(userId),
    userName: owner.displayName,
    userDisplayName: owner.displayName,
    challenge: new Uint8Array(Buffer.from(challenge, 'base64url')),
    excludeCredentials: await passkeyIdsOf(db, userId),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
}

/** Stores a passkey for the caller's account, or makes an account for it and signs that in. */
export async function registerPasskey(
  { db, settings }: Foundation,
  user: User | undefined,
  { challenge, credential }: { challenge: string; credential: { id: string } },
  admit: () => void,
): Promise<Session | undefined> {
  const refused = invalid('credential', 'passkeyRefused');
  const known = invalid('credential', 'passkeyAlreadyAdded');
  const expected = expectations(settings);
  refuseForeignOrigin(
    credential,
    expected.expectedOrigin,
    invalid('credential', 'passkeysNotSetUp'),
  );
  // The repeat of a call whose answer was lost learns here that the account exists.
  if (await findPasskey(db, credential.id)) throw known;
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
    const identity = { provider: 'passkey', subject: randomUUID(), displayName } as const;
    const userId = user
      ? (await holdUser(trx, user.id)).id
      : await createUser(trx, identity, admit, purpose.new_user_id ?? undefined);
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
      .executeTakeFirstOrThrow(() => known);
    return user ? undefined : openSession(trx, userId);
  });
}

export async function signInWithPasskey(
  { db, settings }: Foundation,
  challenge: string,
  credential: { id: string },
): Promise<Session> {
  const expected = expectations(settings);
  await spendChallenge(db, challenge);
  refuseForeignOrigin(credential, expected.expectedOrigin, signInFailed('passkeysNotSetUp'));
  const stored = await findPasskey(db, credential.id);
  if (!stored) throw signInFailed('passkeyUnknown');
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
