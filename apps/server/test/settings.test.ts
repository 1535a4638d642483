import { expect, test } from 'vitest';
import { networkAddress } from '../src/addresses';
import { startNotice } from '../src/terminalText';
import { readSettings } from '../src/settings';

test('the defaults are safe, and an empty variable is unset', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    port: 3000,
    localSignIn: 'off',
    trustProxy: false,
    rateLimits: true,
  });
});

test('a loopback PUBLIC_URL keeps the server off the network', () => {
  expect(readSettings({ PUBLIC_URL: 'http://localhost:80/' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://localhost',
  });
});

test.each([
  ['PORT', '70000'],
  ['PUBLIC_URL', 'split.example'],
  ['PUBLIC_URL', 'https://split.example/bills'],
  ['TRUST_PROXY', '10.0.0.0/99'],
  ['RATE_LIMITS', 'no'],
  ['LOCAL_SIGN_IN', 'true'],
  ['DATABASE_URL', 'mysql://localhost/bills'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});

test('share links prefer a real network interface', () => {
  const at = (address, internal = false) => [{ address, internal, family: 'IPv4' }];
  const interfaces = { lo: at('127.0.0.1', true), docker0: at('192.0.2.1'), en0: at('192.0.2.7') };
  expect(networkAddress(interfaces)).toBe('192.0.2.7');
});

test('the start notice names every way to sign in', () => {
  const notice = (env) => startNotice(readSettings(env), 3000);
  expect(notice({ PUBLIC_URL: 'https://split.example.com', MICROSOFT_CLIENT_ID: 'id' })).toMatch(
    /Sign-in +passkeys at split\.example\.com; Microsoft; not by name/,
  );
  expect(notice({ PUBLIC_URL: 'http://192.0.2.1' })).toMatch(/Sign-in +not by name/);
});
