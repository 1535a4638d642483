import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';
import { SignInFailure, type FailureKind } from './failure';

// A browser does not tell a cancel from having no passkey.
const KINDS: Record<string, FailureKind> = {
  NotAllowedError: 'cancelled',
  AbortError: 'cancelled',
  InvalidStateError: 'passkeyHeld',
  NotSupportedError: 'passkeysUnsupported',
  ConstraintError: 'passkeysUnsupported',
  SecurityError: 'notConfigured',
};

function fail({ name }: Error): never {
  throw new SignInFailure(KINDS[name] ?? 'failed', 'passkey');
}

export const servesDomain = (rpId: string): boolean =>
  browserSupportsWebAuthn() && location.hostname === rpId;

export const createCredential = (
  optionsJSON: PublicKeyCredentialCreationOptionsJSON,
): Promise<{ id: string }> => startRegistration({ optionsJSON }).catch(fail);

export const getCredential = (
  optionsJSON: PublicKeyCredentialRequestOptionsJSON,
): Promise<{ id: string }> => startAuthentication({ optionsJSON }).catch(fail);
