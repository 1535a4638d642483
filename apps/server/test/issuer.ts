// Stands in for Google, Apple and Microsoft, as their documents describe them.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, exportPKCS8, generateKeyPair, SignJWT } from 'jose';

export const TENANT = '9188040d-6c67-4c5b-b112-36a304b66dad';
export const ISSUERS = {
  google: 'https://accounts.google.com',
  apple: 'https://appleid.apple.com',
  microsoft: `https://login.microsoftonline.com/${TENANT}/v2.0`,
};

export const PROVIDER_SETTINGS = {
  GOOGLE_CLIENT_IDS: 'our.app',
  MICROSOFT_CLIENT_ID: 'our.app',
  APP_ID: 'our.app',
  APPLE_SERVICES_ID: 'our.site',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: await exportPKCS8(
    (await generateKeyPair('ES256', { extractable: true })).privateKey,
  ),
};

/** Serves the keys, and Apple's `/token` and `/revoke`. While `fault` is set, it is every answer. */
export async function startIssuer() {
  const published = [];
  const issuer = {
    url: '',
    key: null,
    fault: null as [status: number, error?: string] | null,
    revoked: [],
    /** The address that each code from a browser was sent to. */
    redirects: new Map(),
    async rotateKey() {
      const { privateKey, publicKey } = await generateKeyPair('RS256');
      issuer.key = { privateKey, kid: `key-${published.length}` };
      published.push({ ...(await exportJWK(publicKey)), kid: issuer.key.kid });
    },
    claims: (provider, claims) => ({
      iss: ISSUERS[provider],
      aud: 'our.app',
      sub: 'subject-1',
      tid: TENANT,
      name: 'Ada',
      exp: Date.now() / 1000 + 60,
      ...claims,
    }),
    sign: (payload) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'RS256', kid: issuer.key.kid })
        .sign(issuer.key.privateKey),
    close: () => void listener.close(),
  };

  function answer(path, form) {
    if (issuer.fault) return [issuer.fault[0], { error: issuer.fault[1] }];
    if (path.endsWith('/revoke')) {
      issuer.revoked.push(form.token);
      return [200, undefined];
    }
    if (!path.endsWith('/token')) return [200, { keys: published }];
    return form.redirect_uri === issuer.redirects.get(form.code)
      ? [200, { refresh_token: `refresh-${form.code}` }]
      : [400, { error: 'invalid_grant' }];
  }

  const listener = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const [status, body] = answer(request.url, form);
    response.writeHead(status).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await Promise.all([once(listener, 'listening'), issuer.rotateKey()]);
  issuer.url = `http://127.0.0.1:${listener.address().port}`;
  return issuer;
}
