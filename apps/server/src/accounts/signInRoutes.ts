import { checkText, type SignInOptions } from '@receipt-splitting/core';
import { displayNameSchema } from '@receipt-splitting/core/schemas';
import { z } from 'zod';
import { badInput } from '../http/errors';
import type { Routes } from '../services';
import { identify } from './caller';
import { issueChallenge } from './challenges';
import { identityOfToken } from './idTokens';
import { guardLocalSignIn, LOCAL_PROVIDER, offersLocalSignIn } from './localSignIn';
import { creationOptions, registerPasskey, relyingPartyId, signInWithPasskey } from './passkeys';
import { startSession } from './store';

const SUBJECT_LENGTH = 200;
const APP_REDIRECT = 'receipt-splitting://sign-in';

const passkeyBody = z.object({
  challenge: z.string(),
  credential: z.looseObject({ id: z.base64url() }),
});

const sessionBody = z.discriminatedUnion(
  'provider',
  [
    z.object({
      provider: z.literal(LOCAL_PROVIDER),
      subject: z.string().transform((text, context) => {
        const checked = checkText(text, SUBJECT_LENGTH);
        if (checked.ok) return checked.text;
        context.addIssue(checked.reason);
        return z.NEVER;
      }),
      displayName: displayNameSchema,
    }),
    passkeyBody.extend({ provider: z.literal('passkey') }),
    z.object({
      provider: z.enum(['google', 'apple', 'microsoft']),
      idToken: z.string(),
      nonce: z.string().optional(),
      authorizationCode: z.string().optional(),
      displayName: z.string().optional(),
    }),
  ],
  'This server does not offer that way to sign in',
);

export const signInRoutes: Routes = async (app, { services }) => {
  const { db, limits, settings } = services;
  const { google, apple, microsoft } = settings.providers;
  app.addHook('onRequest', (request) =>
    limits.count(request.method === 'GET' ? 'stranger' : 'signIn', request),
  );

  app.get('/sign-in-options', async (request): Promise<SignInOptions> => {
    const rpId = relyingPartyId(settings);
    return {
      local: offersLocalSignIn(settings.localSignIn, request),
      passkey: rpId ? { rpId } : null,
      google: google ? { clientId: google.audiences[0]! } : null,
      apple: apple ? { servicesId: apple.servicesId ?? null } : null,
      microsoft: microsoft ? { clientId: microsoft.audiences[0]! } : null,
    };
  });

  app.post('/challenges', async () => ({ challenge: await issueChallenge(db) }));

  app.post('/sessions', { schema: { body: sessionBody } }, async (request) => {
    const { body } = request;
    if (body.provider === 'passkey')
      return signInWithPasskey(services, body.challenge, body.credential);
    if (body.provider !== LOCAL_PROVIDER)
      return startSession(db, await identityOfToken(db, settings.providers, body));
    guardLocalSignIn(settings.localSignIn, request);
    return startSession(db, body);
  });

  app.post(
    '/passkey-options',
    { schema: { body: z.object({ displayName: displayNameSchema.optional() }) } },
    async (request) => {
      const { displayName } = request.body;
      const owner = (await identify(services, request))?.user ?? (displayName && { displayName });
      if (!owner) throw badInput('displayName', 'Enter your name');
      return creationOptions(services, owner);
    },
  );

  app.post('/passkeys', { schema: { body: passkeyBody } }, async (request, reply) => {
    const { challenge, credential } = request.body;
    const session = await registerPasskey(
      services,
      (await identify(services, request))?.user,
      challenge,
      credential,
    );
    return session ?? reply.code(204).send();
  });

  // On Android, Apple posts its answer to an HTTPS address, which can only be the server's.
  await app.register(async (scope) => {
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, body),
    );
    scope.post('/apple/callback', { schema: { body: z.string().max(8192) } }, (request, reply) =>
      reply.redirect(`${APP_REDIRECT}?${new URLSearchParams(request.body as string)}`, 303),
    );
  });
};
