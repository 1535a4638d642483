import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import manifest from '../../../../package.json';
import { startNotice } from '../../src/terminalText';
import { readSettings } from '../../src/settings';
import { runCommand } from '../command';
import { tempDir } from '../support';

const saying = (text) => expect.stringContaining(text);

test.each([
  [['--version'], { code: 0, stdout: `${manifest.version}\n` }],
  [['--help'], { code: 0, stdout: saying('DATABASE_URL') }],
  [['backup', '--help'], { code: 0, stdout: saying('backup <file>') }],
  [['--port', '80'], { code: 1, stderr: saying('Unknown arguments: --port 80\n\nUsage:') }],
  [['serve'], { code: 1, stderr: saying('Unknown arguments: serve') }],
  [['backup'], { code: 1, stderr: saying('Name one file') }],
  [['backup', 'a', 'b'], { code: 1, stderr: saying('Name one file') }],
  [['backup', '--force'], { code: 1, stderr: saying('Name one file') }],
])('%j answers, and starts nothing', async (words, outcome) => {
  const dataDir = tempDir();
  expect(await runCommand(words, { DATA_DIR: dataDir })).toMatchObject(outcome);
  expect(readdirSync(dataDir)).toEqual([]);
});

test('the start notice says how to sign in, and keeps a database’s password', () => {
  const env = {
    PUBLIC_URL: 'http://localhost',
    DATABASE_URL: 'postgres://me:hush@localhost/bills',
  };
  const notice = startNotice(readSettings(env), 3000);
  expect(notice).toContain('LOCAL_SIGN_IN=loopback');
  expect(notice).toContain('PostgreSQL');
  expect(notice).not.toContain('hush');
});
