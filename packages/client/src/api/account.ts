import type { SignInOptions, User } from '@receipt-splitting/core';
import type { Request } from './request';

/** A signed-in device's code, with a secret that the asking device makes and keeps. */
interface Asker {
  code: string;
  secret: string;
}

export interface SignInCode {
  code: string;
  url: string;
}

export type CodeState = 'none' | 'shown' | 'asked' | 'approved';

export interface SignInRequest {
  displayName: string;
  /** To be entered on the signed-in device. */
  checkNumber: string;
  approved: boolean;
}

export type Credentials =
  | { provider: 'local'; subject: string; displayName: string; orRenamed?: boolean }
  | ({ provider: 'code' } & Asker)
  | { provider: 'passkey'; challenge: string; credential: object }
  | {
      provider: 'google' | 'apple' | 'microsoft';
      idToken: string;
      nonce?: string;
      deviceKey?: string;
      authorizationCode?: string;
      displayName?: string;
    };

export interface Session {
  token: string;
  user: User;
}

export interface AccountApi {
  signInOptions(): Promise<SignInOptions>;
  /** A single-use value for a provider's token to repeat, or for a passkey to sign. */
  challenge(): Promise<{ challenge: string }>;
  signIn(credentials: Credentials): Promise<Session>;
  signOut(): Promise<void>;
  /** WebAuthn creation options: for the caller's account, or for a new one with this name. */
  passkeyOptions<Options>(displayName?: string): Promise<Options>;
  /** Answers a session when the passkey made a new account. */
  addPasskey(challenge: string, credential: object): Promise<Session | undefined>;
  countPasskeys(): Promise<{ count: number }>;
  createSignInCode(): Promise<SignInCode>;
  signInCode(): Promise<{ state: CodeState }>;
  deleteSignInCode(): Promise<void>;
  askToSignIn(asker: Asker): Promise<SignInRequest>;
  approveSignIn(checkNumber: string): Promise<void>;
  me(): Promise<User>;
  updateMe(fields: Partial<Pick<User, 'displayName' | 'defaultPayHandle'>>): Promise<User>;
  deleteMe(): Promise<void>;
}

export function accountCalls(request: Request): AccountApi {
  return {
    signInOptions: () => request('GET', '/sign-in-options'),
    challenge: () => request('POST', '/challenges'),
    signIn: (credentials) => request('POST', '/sessions', credentials),
    signOut: () => request('DELETE', '/sessions/current'),
    passkeyOptions: (displayName) => request('POST', '/passkey-options', { displayName }),
    addPasskey: (challenge, credential) => request('POST', '/passkeys', { challenge, credential }),
    countPasskeys: () => request('GET', '/passkeys'),
    createSignInCode: () => request('POST', '/sign-in-code'),
    signInCode: () => request('GET', '/sign-in-code'),
    deleteSignInCode: () => request('DELETE', '/sign-in-code'),
    askToSignIn: (asker) => request('POST', '/sign-in-requests', asker),
    approveSignIn: (checkNumber) => request('PUT', '/sign-in-code/approval', { checkNumber }),
    me: () => request('GET', '/me'),
    updateMe: (fields) => request('PATCH', '/me', fields),
    deleteMe: () => request('DELETE', '/me'),
  };
}
