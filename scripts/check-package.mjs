// Installs the package outside the checkout, as a user would, and checks that it serves everything.
//   --git     from the last commit's git URL, instead of from `npm pack`
//   --global  with `npm install --global`, instead of into a project
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { root } from './workspace.mjs';

const { values: flags } = parseArgs({
  options: { git: { type: 'boolean' }, global: { type: 'boolean' } },
});
const { name, version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const folder = mkdtempSync(join(tmpdir(), 'package-'));
const command = join(folder, flags.global ? 'bin' : 'node_modules/.bin', name);
const settings = {
  PATH: process.env.PATH,
  DATA_DIR: join(folder, 'data'),
  PORT: '0',
  PUBLIC_URL: 'http://localhost',
  LOCAL_SIGN_IN: 'loopback',
};

const npm = (cwd, ...words) => execFileSync('npm', words, { cwd, stdio: 'inherit' });
const outputOf = (...words) => String(execFileSync(command, words, { env: settings })).trim();

function install() {
  if (!flags.git) npm(root, 'pack', '--loglevel=warn', '--pack-destination', folder);
  const source = flags.git ? `git+${pathToFileURL(root)}` : `./${name}-${version}.tgz`;
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', source, ...(flags.global ? ['--global', '--prefix', folder] : []));
}

function checkFiles() {
  const modules = join(folder, flags.global ? 'lib/node_modules' : 'node_modules');
  assert.deepEqual(readdirSync(join(modules, name, 'dist')).sort(), ['app', 'guest', 'server']);
  const tools = readdirSync(modules, { recursive: true }).filter((path) =>
    /(^|\/node_modules\/)(@?expo|@?react|metro|@?esbuild|vite|typescript)[^/]*$/.test(path),
  );
  assert.deepEqual(tools, []);
}

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const address = /App +(\S+)/.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error('The server did not start');
}

async function checkServer(address) {
  let headers = {};
  async function call(path, method = 'GET', body) {
    const json = body && !(body instanceof FormData);
    const response = await fetch(address + path, {
      method,
      headers: { ...headers, ...(json && { 'content-type': 'application/json' }) },
      body: json ? JSON.stringify(body) : body,
    });
    assert.ok(response.ok, `${method} ${path} answered ${response.status}`);
    return response;
  }
  const json = async (...request) => (await call(...request)).json();

  const identity = { provider: 'local', subject: 'hana', displayName: 'Hana' };
  headers.authorization = `Bearer ${(await json('/api/sessions', 'POST', identity)).token}`;
  const details = { id: 'dinner', title: 'Packaged dinner', currency: 'USD' };
  const { shareCode } = await json('/api/bills', 'POST', details);
  const bill = `/api/bills/${shareCode}`;
  const items = [{ id: 'soup', name: 'Soup', quantity: 1, priceCents: 900 }];
  await call(`${bill}/contents`, 'PUT', { items, taxCents: 90, tipCents: 180, tipMode: 'even' });
  await call(`${bill}/status`, 'PUT', { status: 'open' });
  const photo = new FormData();
  photo.append('photo', new Blob([readFileSync(join(root, 'docs/images/app.png'))]));
  await call(`${bill}/photo`, 'POST', photo);
  assert.equal((await json('/api/openapi.json')).info.version, version);

  headers = { 'x-guest-token': 'a'.repeat(32) };
  const { viewerId } = await json(`${bill}/membership`, 'PUT', { displayName: 'Sam' });
  await call(`${bill}/items/soup/claims/${viewerId}`, 'PUT');
  const { shares } = await json(bill);
  assert.equal(shares.find(({ participantId }) => participantId === viewerId).totalCents, 1170);

  const guestPage = await (await call(`/b/${shareCode}`)).text();
  assert.match(guestPage, /Packaged dinner/);
  const app = await (await call('/')).text();
  assert.match(app, /<script src="\/_expo\//);
  const files = (guestPage + app).match(/\/(b\/assets|_expo)\/[\w./-]+/g);
  for (const path of new Set([...files, '/scanner/worker-2.js'])) await (await call(path)).blob();
}

try {
  install();
  checkFiles();
  assert.equal(outputOf('--version'), version);
  assert.match(outputOf('--help'), /^Usage: receipt-splitting/);

  const server = spawn(command, { env: settings, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  try {
    await checkServer(await addressOf(server));
    outputOf('backup', join(folder, 'copy.sqlite'));
    assert.ok(existsSync(join(folder, 'copy.sqlite')));
  } finally {
    server.kill();
  }
  assert.deepEqual(await exited, [0, null]);
  console.log('The installed package splits a bill, and serves the app and the guest page.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
