import type { Reason, Values } from '@receipt-splitting/words';
import { Refused } from '../http/errors';

export const PROVIDER_NAMES = { google: 'Google', apple: 'Apple', microsoft: 'Microsoft' } as const;
export type TokenProvider = keyof typeof PROVIDER_NAMES;

export function signInFailed(reason: Reason = 'signInFailed', values?: Values): Refused {
  return new Refused({ status: 401, code: 'sign_in_failed', reason, values });
}

export function unauthorized(reason: Reason): Refused {
  return new Refused({ status: 401, code: 'unauthorized', reason });
}

export function notConfigured(provider: TokenProvider | 'passkey'): Refused {
  const problem = { status: 400, code: 'provider_not_configured', field: 'provider' };
  if (provider === 'passkey') return new Refused({ ...problem, reason: 'passkeysNotSetUp' });
  const values = { provider: PROVIDER_NAMES[provider] };
  return new Refused({ ...problem, reason: 'providerNotSetUp', values });
}

export function providerUnreachable(): Refused {
  return new Refused({
    status: 424,
    code: 'provider_unreachable',
    reason: 'providerUnreachable',
    retryAfterSeconds: 5,
  });
}

export function invalid(field: string, reason: Reason): Refused {
  return new Refused({ status: 400, code: 'invalid', field, reason });
}

/** A refusal that a setting or a provider may be behind. `detail` is for the operator's log. */
export class ProviderFault extends Refused {
  readonly detail: string;

  constructor({ problem }: Refused, detail: string) {
    super(problem);
    this.detail = detail;
  }
}

/** Why a call to a provider got no answer: ENOTFOUND, TimeoutError and the like. */
export function causeOf(error: unknown): string {
  const { cause, code, name } = error as Error & { code?: unknown; cause?: { code?: string } };
  return cause?.code ?? (typeof code === 'string' ? code : name);
}
