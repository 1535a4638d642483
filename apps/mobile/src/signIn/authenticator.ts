import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';
import { SignInFailure, type FailureKind } from './failure';

export type CreationOptions = PasskeyCreateRequest;
export type RequestOptions = PasskeyGetRequest;

const KINDS: Record<string, FailureKind> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'noPasskey',
  CredentialAlreadyExists: 'passkeyHeld',
  NotSupported: 'passkeysUnsupported',
  NoCreateOption: 'passkeysUnsupported',
  BadConfiguration: 'notConfigured',
};

function fail({ error }: { error: string }): never {
  throw new SignInFailure(KINDS[error] ?? 'failed', 'passkey');
}

/** Whether this device can use the passkeys of that domain. */
export const servesDomain: (rpId: string) => boolean = () => Passkey.isSupported();

export const createCredential = (options: CreationOptions): Promise<{ id: string }> =>
  Passkey.create(options).catch(fail);

export const getCredential = (options: RequestOptions): Promise<{ id: string }> =>
  Passkey.get(options).catch(fail);
