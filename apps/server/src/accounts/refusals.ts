import { Refused } from '../http/errors';

export function signInFailed(): Refused {
  return new Refused({
    status: 401,
    code: 'sign_in_failed',
    message: 'That sign-in wasn’t accepted. Try again.',
  });
}

export function notConfigured(provider: string): Refused {
  const message = `This server is not set up for ${provider} sign-in`;
  return new Refused({ status: 400, code: 'provider_not_configured', field: 'provider', message });
}

export function providerUnreachable(): Refused {
  const message = 'The sign-in provider can’t be reached. Try again in a moment.';
  return new Refused({ status: 424, code: 'provider_unreachable', message, retryAfterSeconds: 5 });
}
