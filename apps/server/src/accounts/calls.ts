// The schemas of the calls about accounts. They validate requests and make the OpenAPI document.
import { displayNameSchema, payHandleSchema, textSchema } from '@receipt-splitting/core/schemas';
import { z } from 'zod';
import { noAnswer, sessionAnswer, signInOptionsAnswer, userAnswer } from '../openapi/answers';
import { SESSION, SESSION_OR_NONE } from '../openapi/security';
import { LOCAL_PROVIDER } from './localSignIn';

const SUBJECT_LENGTH = 200;

const signingIn = { tags: ['Sign-in'] };
const account = { tags: ['Account'], security: SESSION };

const passkeyBody = z.object({
  challenge: z.string(),
  credential: z.looseObject({ id: z.base64url() }).describe('A WebAuthn credential, as JSON'),
});

export const getSignInOptions = {
  ...signingIn,
  operationId: 'getSignInOptions',
  summary: 'List the ways to sign in that this server offers the caller',
  response: { 200: signInOptionsAnswer },
};

export const createChallenge = {
  ...signingIn,
  operationId: 'createChallenge',
  summary: 'Get a nonce for a provider’s token, or a value for a passkey to sign',
  response: { 200: z.object({ challenge: z.string() }).describe('Good once, for 10 minutes') },
};

export const signIn = {
  ...signingIn,
  operationId: 'signIn',
  summary: 'Sign in by name, with a passkey, or with a provider’s token',
  body: z.discriminatedUnion(
    'provider',
    [
      z.object({
        provider: z.literal(LOCAL_PROVIDER),
        subject: textSchema(SUBJECT_LENGTH),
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
  ),
  response: { 200: sessionAnswer },
  refusals: [401, 403, 424] as const,
};

export const createPasskeyOptions = {
  ...signingIn,
  operationId: 'createPasskeyOptions',
  summary: 'Start a passkey for the caller’s account, or for a new one with this name',
  security: SESSION_OR_NONE,
  body: z.object({ displayName: displayNameSchema.optional() }),
  response: {
    200: z
      .custom<object>()
      .meta({ type: 'object', description: 'WebAuthn’s PublicKeyCredentialCreationOptionsJSON' }),
  },
};

export const addPasskey = {
  ...signingIn,
  operationId: 'addPasskey',
  summary: 'Store the passkey. Without a session, it makes an account',
  security: SESSION_OR_NONE,
  body: passkeyBody,
  response: { 200: sessionAnswer, 204: noAnswer },
};

export const returnFromApple = {
  ...signingIn,
  operationId: 'returnFromApple',
  summary: 'Pass Apple’s answer on to the Android app',
  consumes: ['application/x-www-form-urlencoded'],
  body: z.string().max(8192),
  response: { 303: z.undefined().describe('To the app, with the form as its query') },
};

export const signOut = {
  ...account,
  operationId: 'signOut',
  summary: 'End the caller’s session',
  response: { 204: noAnswer },
};

export const getAccount = {
  ...account,
  operationId: 'getAccount',
  summary: 'Read the account',
  response: { 200: userAnswer },
};

export const changeAccount = {
  ...account,
  operationId: 'changeAccount',
  summary: 'Change the name or the default payment handle',
  body: z.object({
    displayName: displayNameSchema.optional(),
    defaultPayHandle: payHandleSchema.optional(),
  }),
  response: { 200: userAnswer },
};

export const deleteAccount = {
  ...account,
  operationId: 'deleteAccount',
  summary: 'Delete the account and the bills that it hosts',
  response: { 204: noAnswer },
  refusals: [424] as const,
};
