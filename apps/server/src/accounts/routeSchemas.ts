// The schemas of the calls about accounts. They validate requests and make the OpenAPI document.
import { displayNameSchema, payHandleSchema, textSchema } from '@receipt-splitting/core/schemas';
import { z } from 'zod';
import { noAnswer, sessionAnswer, signInOptionsAnswer, userAnswer } from '../openapi/answers';
import { SESSION, SESSION_OR_NONE } from '../openapi/security';
import { LOCAL_PROVIDER } from './localSignIn';
import { CODE_STATES } from './signInCodes';

const SUBJECT_LENGTH = 200;

const signingIn = { tags: ['Sign-in'] };
const account = { tags: ['Account'], security: SESSION };

const passkeyBody = z.object({
  challenge: z.string(),
  credential: z.looseObject({ id: z.base64url() }).describe('A WebAuthn credential, as JSON'),
});

const deviceSecret = z.base64url().min(32).max(256);

const askerBody = z.object({
  code: z
    .string()
    .max(40)
    .describe('As the signed-in device shows it; case and dashes do not count'),
  secret: deviceSecret.describe('Random, made by the asking device, and the same in each call'),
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
  summary: 'Sign in by name, or with a passkey, a provider’s token or an approved code',
  body: z.discriminatedUnion(
    'provider',
    [
      z.object({
        provider: z.literal(LOCAL_PROVIDER),
        subject: textSchema(SUBJECT_LENGTH),
        displayName: displayNameSchema,
        orRenamed: z
          .boolean()
          .optional()
          .describe('If no account has this subject, open one that has it as its name'),
      }),
      passkeyBody.extend({ provider: z.literal('passkey') }),
      askerBody.extend({ provider: z.literal('code') }),
      z.object({
        provider: z.enum(['google', 'apple', 'microsoft']),
        idToken: z.string(),
        nonce: z.string().optional(),
        deviceKey: deviceSecret
          .optional()
          .describe('Lets this device, and no other, use a token without a nonce again'),
        authorizationCode: z.string().optional(),
        displayName: z.string().optional(),
      }),
    ],
    'This server does not offer that way to sign in',
  ),
  response: { 200: sessionAnswer },
  refusals: [401, 403, 424] as const,
};

export const askToSignIn = {
  ...signingIn,
  operationId: 'askToSignIn',
  summary: 'Ask to sign in with another device’s code. Repeat it until it is approved',
  body: askerBody,
  response: {
    200: z
      .object({ displayName: z.string(), checkNumber: z.string(), approved: z.boolean() })
      .describe('The account’s name, and the number to enter on the signed-in device'),
  },
  refusals: [401] as const,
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
  refusals: [403] as const,
};

export const addPasskey = {
  ...signingIn,
  operationId: 'addPasskey',
  summary: 'Store the passkey. Without a session, it makes an account',
  security: SESSION_OR_NONE,
  body: passkeyBody,
  response: { 200: sessionAnswer, 204: noAnswer },
  refusals: [403] as const,
};

export const returnFromApple = {
  ...signingIn,
  operationId: 'returnFromApple',
  summary: 'Pass Apple’s answer on to the web or Android app',
  consumes: ['application/x-www-form-urlencoded'],
  body: z.string().max(8192),
  response: { 303: z.undefined().describe('To the app, with the form in its address') },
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
};

export const countPasskeys = {
  ...account,
  operationId: 'countPasskeys',
  summary: 'Count the account’s passkeys',
  response: { 200: z.object({ count: z.int().min(0) }).describe('How many it has') },
};

export const createSignInCode = {
  ...account,
  operationId: 'createSignInCode',
  summary: 'Make a code with which another device can ask to sign in. It ends the last one',
  response: {
    200: z.object({ code: z.string(), url: z.string() }).describe('Good once, for 5 minutes'),
  },
};

export const getSignInCode = {
  ...account,
  operationId: 'getSignInCode',
  summary: 'See whether a device has asked with this session’s code',
  response: {
    200: z.object({ state: z.enum(CODE_STATES) }).describe('`none` once it is used or expired'),
  },
};

export const approveSignIn = {
  ...account,
  operationId: 'approveSignIn',
  summary: 'Let in the device that has asked, by the number that it shows',
  body: z.object({ checkNumber: z.string().regex(/^\d{3}$/) }),
  response: { 204: noAnswer },
};

export const deleteSignInCode = {
  ...account,
  operationId: 'deleteSignInCode',
  summary: 'End this session’s code',
  response: { 204: noAnswer },
};
