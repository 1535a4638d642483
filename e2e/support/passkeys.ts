import type { Page } from '@playwright/test';

/** Gives the page a passkey device that agrees to everything. Resolves to a count of its passkeys. */
export async function giveAuthenticator(page: Page): Promise<() => Promise<number>> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const device = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return async () => (await devtools.send('WebAuthn.getCredentials', device)).credentials.length;
}
