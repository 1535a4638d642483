import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { badInput } from '../http/errors';
import { hashToken } from '../secrets';
import type { Routes } from '../services';
import { identify } from './caller';
import * as calls from './calls';
import { issueChallenge } from './challenges';
import { identityOfToken } from './idTokens';
import { guardLocalSignIn, LOCAL_PROVIDER, localSignInBar } from './localSignIn';
import { creationOptions, registerPasskey, relyingPartyId, signInWithPasskey } from './passkeys';
import { startSession, type Session } from './store';

const APP_REDIRECT = 'receipt-splitting://sign-in';

export const signInRoutes: Routes = async (app, { services }) => {
  const { db, limits, settings } = services;
  const { google, apple, microsoft } = settings.providers;
  app.addHook('onRequest', (request) =>
    limits.count(request.method === 'GET' ? 'stranger' : 'signIn', request),
  );

  async function signIn(
    request: FastifyRequest,
    body: z.output<typeof calls.signIn.body>,
  ): Promise<Session> {
    if (body.provider === 'passkey')
      return signInWithPasskey(services, body.challenge, body.credential);
    if (body.provider !== LOCAL_PROVIDER)
      return startSession(db, await identityOfToken(db, settings.providers, body));
    guardLocalSignIn(settings, request);
    return startSession(db, body);
  }

  /** A new session must work on its own network, even while someone there is guessing others. */
  async function handOver(request: FastifyRequest, session: Session): Promise<Session> {
    // Whoever could use the name could also have given its account a passkey.
    if (session.user.provider === LOCAL_PROVIDER) guardLocalSignIn(settings, request);
    await limits.screen('unknownToken', request, {
      secret: hashToken(session.token),
      outcome: 'right',
      isNoGuess: () => true,
    });
    return session;
  }

  app.get('/sign-in-options', { schema: calls.getSignInOptions }, async (request) => {
    const rpId = relyingPartyId(settings);
    return {
      local: !localSignInBar(settings, request),
      passkey: rpId ? { rpId } : null,
      google: google ? { clientId: google.audiences[0]! } : null,
      apple: apple ? { servicesId: apple.servicesId ?? null } : null,
      microsoft: microsoft ? { clientId: microsoft.audiences[0]! } : null,
    };
  });

  app.post('/challenges', { schema: calls.createChallenge }, async () => ({
    challenge: await issueChallenge(db),
  }));

  app.post('/sessions', { schema: calls.signIn }, async (request) =>
    handOver(request, await signIn(request, request.body)),
  );

  app.post('/passkey-options', { schema: calls.createPasskeyOptions }, async (request) => {
    const { displayName } = request.body;
    const owner = (await identify(services, request))?.user ?? (displayName && { displayName });
    if (!owner) throw badInput('displayName', 'Enter your name');
    return creationOptions(services, owner);
  });

  app.post('/passkeys', { schema: calls.addPasskey }, async (request, reply) => {
    const { challenge, credential } = request.body;
    const session = await registerPasskey(
      services,
      (await identify(services, request))?.user,
      challenge,
      credential,
    );
    return session ? handOver(request, session) : reply.code(204).send();
  });

  // On Android, Apple posts its answer to an HTTPS address, which can only be the server's.
  await app.register(async (scope) => {
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, body),
    );
    scope.post('/apple/callback', { schema: calls.returnFromApple }, (request, reply) =>
      reply.redirect(`${APP_REDIRECT}?${new URLSearchParams(request.body as string)}`, 303),
    );
  });
};
