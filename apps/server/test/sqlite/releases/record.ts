// Writes a small database through the API, and the answers that it gave, under this release's
// version. Run it once for each release that changes the schema; it replaces no earlier recording:
//
//   npx tsx apps/server/test/sqlite/releases/record.ts
//
// The people are made up, and their tokens and passkey open nothing but this file.
import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import manifest from '../../../../../package.json';
import { buildServer } from '../../../src/app';
import { readSettings } from '../../../src/settings';
import { newPasskey, registration } from '../../authenticator';

const dataDir = mkdtempSync(join(tmpdir(), 'release-'));
const app = await buildServer(
  readSettings({
    DATA_DIR: dataDir,
    PUBLIC_URL: 'http://localhost:3000',
    LOCAL_SIGN_IN: 'loopback',
  }),
);

async function call(headers, method, path, payload) {
  const reply = await app.inject({ method, url: `/api${path}`, headers, payload });
  if (reply.statusCode >= 400) throw new Error(`${method} ${path}: ${reply.body}`);
  return reply.body && reply.json();
}

const bearer = ({ token }) => ({ authorization: `Bearer ${token}` });
const signIn = async (displayName) =>
  bearer(
    await call({}, 'POST', '/sessions', { provider: 'local', subject: displayName, displayName }),
  );
const newGuest = () => ({ 'x-guest-token': randomBytes(16).toString('hex') });
const line = (id, name, quantity, priceCents) => ({ id, name, quantity, priceCents });

const passkey = newPasskey();
const { challenge } = await call({}, 'POST', '/passkey-options', { displayName: 'ليلى' });
const callers = {
  host: await signIn('Zoë'),
  member: bearer(await call({}, 'POST', '/passkeys', registration(passkey, challenge))),
  deleted: await signIn('Lee'),
  guest: newGuest(),
  merged: newGuest(),
  removed: newGuest(),
  anonymous: {},
};
const { host, member, deleted, guest, merged, removed } = callers;
await call(host, 'PATCH', '/me', { defaultPayHandle: '@zoë-pays' });

async function draft(id, title, currency, contents) {
  const { shareCode } = await call(host, 'POST', '/bills', { id, title, currency });
  await call(host, 'PUT', `/bills/${shareCode}/contents`, contents);
  return `/bills/${shareCode}`;
}

/** Opens a bill of three items, and has five people claim them, out of joining order. */
async function dine(bill) {
  await call(host, 'PUT', `${bill}/status`, { status: 'open' });
  const join = async (who, body) => (await call(who, 'PUT', `${bill}/membership`, body)).viewerId;
  const ids = {
    host: await join(host, {}),
    member: await join(member, {}),
    deleted: await join(deleted, {}),
    guest: await join(guest, { displayName: 'さくら 🌸' }),
  };
  await call(host, 'POST', `${bill}/participants`, { id: 'no-phone', displayName: '</script>' });
  await call(guest, 'PUT', `${bill}/items/a/claims/${ids.guest}`, { share: true, portions: 1 });
  await call(member, 'PUT', `${bill}/items/a/claims/${ids.member}`, { portions: 2 });
  await call(host, 'PUT', `${bill}/items/b/claimers`, {
    participantIds: ['no-phone', ids.deleted, ids.host],
  });
  await call(host, 'PUT', `${bill}/participants/${ids.member}/paid`, { paid: true });
  return ids;
}

const bills = {
  draft: await draft('draft', 'Pesta perusahaan', 'IDR', {
    items: [line('a', 'Nasi tumpeng', 99, 100_000_000_000)],
    taxCents: 11_000_000_000,
    tipCents: 0,
    tipMode: 'even',
  }),
  open: await draft('open', '居酒屋の夜', 'JPY', {
    items: [line('a', '生ビール', 4, 2400), line('b', '刺身', 1, 1981), line('c', '枝豆', 1, 380)],
    taxCents: 476,
    tipCents: 100,
    tipMode: 'even',
  }),
  locked: await draft('locked', 'Anniversaire 🎂', 'EUR', {
    items: [line('a', 'Kir', 3, 2100), line('b', 'Bœuf', 1, 5801), line('c', 'Crêpe', 2, 1300)],
    taxCents: 920,
    tipCents: 0,
    tipPercent: 12.5,
    tipMode: 'proportional',
    serviceCents: 300,
    discountCents: 500,
    receiptTotalCents: 9921,
  }),
  split: await draft('split', 'عشاء', 'KWD', {
    items: [line('a', 'شاي', 6, 3005), line('b', 'مجبوس', 1, 7250), line('c', 'حمص', 1, 1100)],
    taxCents: 0,
    tipCents: 1000,
    tipMode: 'proportional',
  }),
  party: await draft('party', 'Geburtstag', 'CHF', {
    items: [line('a', 'Bier', 5, 3250), line('b', 'Fondue', 1, 8401), line('c', 'Torte', 1, 1200)],
    adjustments: [
      { id: 'comp', kind: 'discount', cents: 1200, itemIds: ['c'], label: 'Aufs Haus' },
      { id: 'duty', kind: 'tax', cents: 333, itemIds: ['a', 'b'] },
    ],
    taxCents: 0,
    tipCents: 900,
    tipMode: 'proportional',
  }),
};
await dine(bills.open);
await dine(bills.split);
await call(host, 'PUT', `${bills.split}/status`, { status: 'locked', splitUnclaimed: true });
const diners = await dine(bills.locked);

const party = await dine(bills.party);
const joinParty = async (who) =>
  (await call(who, 'PUT', `${bills.party}/membership`, { displayName: 'さくら' })).viewerId;
await call(
  host,
  'DELETE',
  `${bills.party}/participants/${await joinParty(merged)}?moveClaimsTo=${party.guest}`,
);
await call(host, 'DELETE', `${bills.party}/participants/${await joinParty(removed)}`);
await call(host, 'PUT', `${bills.party}/participants/no-phone/treated`, {});
await call(member, 'PUT', `${bills.party}/participants/${party.guest}/payer`, {
  payerId: party.member,
});
await call(host, 'PUT', `${bills.party}/status`, { status: 'open', splitUnclaimed: true });
await call(host, 'PATCH', bills.party, { joiningClosed: true });

const photo = sharp({ create: { width: 24, height: 32, channels: 3, background: 'ivory' } });
const form = new FormData();
form.append('photo', new Blob([await photo.jpeg().toBuffer()]), 'receipt.jpg');
await call(host, 'POST', `${bills.locked}/photo`, form);
await call(host, 'PUT', `${bills.locked}/status`, { status: 'locked' });
await call(host, 'PUT', `${bills.locked}/participants/${diners.deleted}/paid`, { paid: true });
await call(deleted, 'DELETE', '/me');

const reads = {
  host: ['/me', '/bills?role=hosted', ...Object.values(bills), `${bills.locked}/photo`],
  member: ['/me', '/bills?role=joined', bills.locked],
  guest: [bills.open],
  merged: [bills.party],
  removed: [bills.party],
  deleted: ['/me'],
  anonymous: [bills.draft],
};
const answers = [];
for (const [caller, paths] of Object.entries(reads)) {
  for (const path of paths) {
    const reply = await app.inject({ url: `/api${path}`, headers: callers[caller] });
    const content = path.endsWith('/photo')
      ? { sha256: createHash('sha256').update(reply.rawPayload).digest('hex') }
      : { body: reply.statusCode === 200 ? reply.json() : { code: reply.json().code } };
    answers.push({ caller, path, status: reply.statusCode, ...content });
  }
}
await app.close();

const name = join(import.meta.dirname, manifest.version);
const database = new Sqlite(join(dataDir, 'bills.sqlite'));
const recording = { recordedAt: new Date().toISOString(), callers, passkey, bills, answers };
writeFileSync(`${name}.json`, JSON.stringify(recording), { flag: 'wx' });
writeFileSync(`${name}.sqlite`, database.serialize(), { flag: 'wx' });
database.close();
rmSync(dataDir, { recursive: true });
