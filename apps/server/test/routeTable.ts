// Every route, with a good request and the status that each role gets. The tests of permissions,
// OpenAPI, logs and malformed input all walk this table.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { assertion, newPasskey, registration } from './authenticator';
import { CONTENTS } from './support';

/** `member` and `guest` have joined the bill. `otherHost` and `otherGuest` belong to another. */
export const ROLES = ['host', 'member', 'guest', 'otherHost', 'otherGuest', 'anonymous', 'expired'];

const everyone = (status) => ROLES.map(() => status);
const ANYONE = [200, 200, 200, 200, 200, 200, 401];
const accounts = (status) => [status, status, 401, status, 401, 401, 401];
const participants = (status) => [status, status, status, 403, 403, 403, 401];
const host = (status) => [status, 403, 403, 403, 403, 403, 401];
const BY_PARTICIPANT = { open: participants(200), locked: participants(423) };
const BY_HOST = { open: host(200), locked: host(423) };

export const PHOTO = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'white' },
})
  .png()
  .toBuffer();

export function photoForm({ id, bytes = PHOTO } = {}) {
  const form = new FormData();
  if (id) form.append('id', id);
  form.append('photo', new Blob([bytes]), 'receipt.png');
  return form;
}

async function newCredential({ server, who }) {
  const { body } = await server.call(who, 'POST', '/passkey-options', { displayName: 'Kimiko' });
  return registration(newPasskey(), body.challenge ?? '');
}

async function passkeySignIn({ server }) {
  const passkey = newPasskey();
  const options = await server.call(null, 'POST', '/passkey-options', { displayName: 'Kimiko' });
  await server.call(null, 'POST', '/passkeys', registration(passkey, options.body.challenge));
  return assertion(passkey, (await server.call(null, 'POST', '/challenges')).body.challenge);
}

const SECRET = 'd'.repeat(32);

async function newAsker({ server }, owner) {
  const who = owner ?? (await server.signIn('Kimiko'));
  const { code = '' } = (await server.call(who, 'POST', '/sign-in-code')).body;
  return { code, secret: SECRET };
}

async function approvalOf(server, asker) {
  const { checkNumber = '000' } = (await server.call(null, 'POST', '/sign-in-requests', asker))
    .body;
  return { checkNumber };
}

async function codeSignIn({ server }) {
  const owner = await server.signIn('Kimiko');
  const asker = await newAsker({ server }, owner);
  await server.call(owner, 'PUT', '/sign-in-code/approval', await approvalOf(server, asker));
  return { provider: 'code', ...asker };
}

const BILL = '/api/bills/:shareCode';
const PERSON = `${BILL}/participants/:participantId`;
const ITEM = `${BILL}/items/:itemId`;
const CLAIM = `${ITEM}/claims/:participantId`;

/**
 * `open` and `locked` are the statuses by role; `locked` is the same unless given. `:itemId` is a
 * free item and `:participantId` the caller, unless `params` says otherwise. Pat, who has no phone,
 * has claimed item `b`.
 */
const TABLE = [
  ['GET /healthz', { open: everyone(200) }],
  ['GET /.well-known/apple-app-site-association', { open: everyone(200) }],
  ['GET /.well-known/assetlinks.json', { open: everyone(200) }],
  ['GET /', { open: everyone(200) }],
  ['GET /index.html', { open: everyone(200) }],
  ['GET /*', { params: { '*': 'main.js' }, open: everyone(200) }],
  ['GET /b/assets/*', { params: { '*': 'font.woff2' }, open: everyone(200) }],
  // A page load carries no token, so the page reads none.
  ['GET /b', { open: everyone(404) }],
  ['GET /b/:shareCode', { open: everyone(200) }],

  ['GET /api/openapi.json', { open: everyone(200) }],
  ['GET /api/sign-in-options', { open: everyone(200) }],
  ['POST /api/challenges', { open: everyone(200) }],
  [
    'POST /api/sessions',
    {
      body: { provider: 'local', subject: 'kimiko-7', displayName: 'Kimiko' },
      open: everyone(200),
    },
  ],
  ['POST /api/sessions', { body: passkeySignIn, open: everyone(200) }],
  ['POST /api/sessions', { body: codeSignIn, open: everyone(200) }],
  ['POST /api/sign-in-requests', { body: newAsker, open: everyone(200) }],
  // No provider is set up here. `accounts.test.ts` has those that are.
  [
    'POST /api/sessions',
    {
      body: { provider: 'apple', idToken: 'a.b.c', nonce: 'n', authorizationCode: 'apple-code' },
      open: everyone(400),
    },
  ],
  ['POST /api/passkey-options', { body: { displayName: 'Kimiko' }, open: ANYONE }],
  ['POST /api/passkeys', { body: newCredential, open: [204, 204, 200, 204, 200, 200, 401] }],
  [
    'POST /api/apple/callback',
    { type: 'application/x-www-form-urlencoded', body: 'code=apple-code', open: everyone(303) },
  ],
  ['DELETE /api/sessions/current', { open: accounts(204) }],
  ['GET /api/passkeys', { open: accounts(200) }],
  ['POST /api/sign-in-code', { open: accounts(200) }],
  ['GET /api/sign-in-code', { open: accounts(200) }],
  ['DELETE /api/sign-in-code', { open: accounts(204) }],
  [
    'PUT /api/sign-in-code/approval',
    {
      body: async ({ server, who }) => approvalOf(server, await newAsker({ server }, who)),
      open: accounts(204),
    },
  ],
  ['GET /api/me', { open: accounts(200) }],
  [
    'PATCH /api/me',
    { body: { displayName: 'Kimiko', defaultPayHandle: '@kimiko' }, open: accounts(200) },
  ],
  ['DELETE /api/me', { open: accounts(204) }],
  ['GET /api/bills', { query: { role: 'hosted', limit: '1' }, open: accounts(200) }],
  [
    'POST /api/bills',
    {
      body: () => ({ id: randomUUID(), title: 'Sushi night', currency: 'JPY' }),
      open: accounts(200),
    },
  ],

  [`GET ${BILL}`, { open: ANYONE }],
  [`GET ${BILL}/live`, { socket: true, open: [101, 101, 101, 101, 101, 101, 401] }],
  [
    `PUT ${BILL}/membership`,
    {
      body: { displayName: 'Kimiko' },
      open: [200, 200, 200, 200, 200, 401, 401],
      locked: [200, 200, 200, 200, 423, 401, 401],
    },
  ],
  [`PUT ${CLAIM}`, { body: { portions: 2, share: true }, ...BY_PARTICIPANT }],
  [`DELETE ${CLAIM}`, BY_PARTICIPANT],
  [`PUT ${ITEM}/shared`, { body: { shared: true }, ...BY_PARTICIPANT }],
  [`PUT ${CLAIM}`, { params: { participantId: 'pat' }, body: {}, ...BY_HOST }],
  [`DELETE ${CLAIM}`, { params: { itemId: 'b', participantId: 'pat' }, ...BY_HOST }],
  [`PUT ${ITEM}/claimers`, { body: { participantIds: ['pat'] }, ...BY_HOST }],
  [`PATCH ${BILL}`, { body: { title: 'Sushi night', payHandle: '@kimiko' }, ...BY_HOST }],
  [
    `PUT ${BILL}/contents`,
    {
      body: {
        ...CONTENTS,
        tipPercent: 12.5,
        serviceCents: 1,
        discountCents: 1,
        receiptTotalCents: 1,
      },
      ...BY_HOST,
    },
  ],
  [`POST ${BILL}/participants`, { body: { id: 'kim', displayName: 'Kimiko' }, ...BY_HOST }],
  [
    `DELETE ${PERSON}`,
    { params: { participantId: 'pat' }, query: { moveClaimsTo: 'lou' }, ...BY_HOST },
  ],
  [`PUT ${PERSON}/treated`, { body: {}, ...BY_HOST }],
  [
    `PATCH ${PERSON}`,
    { params: { participantId: 'pat' }, body: { displayName: 'Kimiko' }, ...BY_HOST },
  ],
  [
    `PUT ${PERSON}/payer`,
    { params: { participantId: 'pat' }, body: { payerId: 'lou' }, open: host(200) },
  ],
  [`PUT ${PERSON}/paid`, { body: { paid: true }, open: host(200) }],
  [`PUT ${BILL}/status`, { body: { status: 'locked', splitUnclaimed: true }, open: host(200) }],
  [`PUT ${BILL}/status`, { body: { status: 'open' }, open: host(200) }],
  [`DELETE ${BILL}`, { open: host(200) }],
  [`GET ${BILL}/photo`, { open: host(200) }],
  [`POST ${BILL}/photo`, { body: photoForm, open: host(204), locked: host(423) }],
  [`GET ${BILL}/photos`, { open: host(200) }],
  [`POST ${BILL}/photos`, { body: photoForm, ...BY_HOST }],
  [`GET ${BILL}/photos/:photoId`, { params: { photoId: 'front' }, open: host(200) }],
  [
    `DELETE ${BILL}/photos/:photoId`,
    { params: { photoId: 'front' }, open: host(204), locked: host(423) },
  ],
];

export const CALLS = TABLE.map(([route, call]) => {
  const [method, pattern] = route.split(' ');
  return { route, method, pattern, locked: call.open, ...call };
});
