export type Provider = 'google' | 'apple' | 'microsoft' | 'passkey';

/** A sign-in that ended before the server was asked. */
export class SignInFailure extends Error {
  constructor(
    readonly kind: 'cancelled' | 'notConfigured' | 'phoneOnly' | 'failed',
    readonly provider: Provider,
  ) {
    super(`${provider}: ${kind}`);
  }
}
