import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { hashToken } from '../secrets';
import type { Routes } from '../services';
import { identify } from './caller';
import { issueChallenge } from './challenges';
import { identityOfToken } from './idTokens';
import { guardLocalSignIn, LOCAL_PROVIDER, localSignInBar, subjectOfName } from './localSignIn';
import { creationOptions, registerPasskey, relyingPartyId, signInWithPasskey } from './passkeys';
import { invalid, ProviderFault } from './refusals';
import * as schemas from './routeSchemas';
import { askWithCode, signInWithCode } from './signInCodes';
import { createSignUpGate, guardSignUpOpen } from './signUp';
import { startSession, type Session } from './store';

/** Apple's answer goes to the web app if its `state` starts with "web.", and else to Android's. */
function returnAddress(form: URLSearchParams): string {
  const fromWeb = form.get('state')?.startsWith('web.');
  return fromWeb ? `/sign-in#${form}` : `receipt-splitting://sign-in?${form}`;
}

export const signInRoutes: Routes = async (app, { services }) => {
  const { db, limits, settings } = services;
  const { google, apple, microsoft } = settings.providers;
  const signUp = createSignUpGate(settings);
  app.addHook('onRequest', (request) =>
    limits.count(request.method === 'GET' ? 'stranger' : 'signIn', request),
  );
  app.addHook('onError', async (request, _reply, error) => {
    if (error instanceof ProviderFault) request.log.warn(error.detail);
  });

  async function signIn(
    request: FastifyRequest,
    body: z.output<typeof schemas.signIn.body>,
  ): Promise<Session> {
    switch (body.provider) {
      case 'passkey':
        return signInWithPasskey(services, body.challenge, body.credential);
      case 'code':
        return signInWithCode(db, body);
      case LOCAL_PROVIDER: {
        guardLocalSignIn(settings, request);
        const subject = body.orRenamed ? await subjectOfName(db, body.subject) : body.subject;
        return startSession(db, { ...body, subject }, () => guardSignUpOpen(settings));
      }
      default:
        return startSession(db, await identityOfToken(db, settings, body), () =>
          signUp.admit(request),
        );
    }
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

  app.get('/sign-in-options', { schema: schemas.getSignInOptions }, async (request) => {
    const rpId = relyingPartyId(settings);
    return {
      signUp: settings.signUp,
      local: !localSignInBar(settings, request),
      passkey: rpId ? { rpId } : null,
      google: google ? { clientId: google.audiences[0]! } : null,
      apple: apple ? { servicesId: apple.servicesId ?? null } : null,
      microsoft: microsoft ? { clientId: microsoft.audiences[0]! } : null,
    };
  });

  app.post('/challenges', { schema: schemas.createChallenge }, async () => ({
    challenge: await issueChallenge(db),
  }));

  app.post('/sessions', { schema: schemas.signIn }, async (request) =>
    handOver(request, await signIn(request, request.body)),
  );

  app.post('/sign-in-requests', { schema: schemas.askToSignIn }, (request) =>
    askWithCode(db, request.body),
  );

  app.post('/passkey-options', { schema: schemas.createPasskeyOptions }, async (request) => {
    const user = (await identify(services, request))?.user;
    if (user) return creationOptions(services, user);
    const { displayName } = request.body;
    if (!displayName) throw invalid('displayName', 'nameForPasskey');
    signUp.check(request);
    return creationOptions(services, { displayName });
  });

  app.post('/passkeys', { schema: schemas.addPasskey }, async (request, reply) => {
    const user = (await identify(services, request))?.user;
    const session = await registerPasskey(services, user, request.body, () =>
      signUp.admit(request),
    );
    return session ? handOver(request, session) : reply.code(204).send();
  });

  // Outside its own devices, Apple posts its answer to an HTTPS address, which is the server's.
  await app.register(async (scope) => {
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, body),
    );
    scope.post('/apple/callback', { schema: schemas.returnFromApple }, (request, reply) =>
      reply.redirect(returnAddress(new URLSearchParams(request.body as string)), 303),
    );
  });
};
