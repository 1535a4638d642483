import { expect, test } from 'vitest';
import { newGuest, runSql, startServer, storedRows } from './support';

async function showCode() {
  const server = await startServer();
  const hana = await server.signIn('Hana');
  const { code, url } = (await server.call(hana, 'POST', '/sign-in-code')).body;
  function device(typed = code) {
    const asker = { code: typed, secret: newGuest().token };
    return {
      ask: async () => (await server.call(null, 'POST', '/sign-in-requests', asker)).body,
      finish: async () =>
        (await server.call(null, 'POST', '/sessions', { provider: 'code', ...asker })).body,
    };
  }
  const approve = async (checkNumber, who = hana) =>
    (await server.call(who, 'PUT', '/sign-in-code/approval', { checkNumber })).status;
  const state = async () => (await server.call(hana, 'GET', '/sign-in-code')).body.state;
  return { server, hana, code, url, device, approve, state };
}

test('a code signs in the device that asked, once, after its number is entered', async () => {
  const { hana, code, url, device, approve, state } = await showCode();
  expect(url).toBe(`http://localhost:3000/sign-in#device=${code}`);
  const phone = device(` ${code.toLowerCase().replace('-', ' ').replaceAll('0', 'o')} `);
  expect(await state()).toBe('shown');
  const request = await phone.ask();
  expect(request).toMatchObject({ displayName: 'Hana', approved: false });
  expect(await state()).toBe('asked');
  expect((await phone.finish()).reason).toBe('signInCodeUnapproved');

  expect(await approve(request.checkNumber === '000' ? '001' : '000')).toBe(400);
  expect(await approve(request.checkNumber)).toBe(204);
  expect((await phone.ask()).approved).toBe(true);
  const answers = await Promise.all([phone.finish(), phone.finish()]);
  expect(answers.map(({ user, reason }) => user?.id ?? reason).sort()).toEqual(
    [hana.user.id, 'signInCodeUnknown'].sort(),
  );
  expect(await state()).toBe('none');
});

test('someone who has seen the code gets nothing by it, even once it is approved', async () => {
  const { server, code, device, approve } = await showCode();
  const [phone, onlooker] = [device(), device()];
  const { checkNumber } = await phone.ask();
  expect(await approve(checkNumber, await server.signIn('Omar'))).toBe(400);
  await approve(checkNumber);
  for (const answer of [await onlooker.ask(), await onlooker.finish(), await device('X').ask()])
    expect(answer.reason).toBe('signInCodeUnknown');
  expect(JSON.stringify(await storedRows(server))).not.toContain(code.slice(0, 5));
});

test('a code cannot be approved before a device has asked', async () => {
  const { server, approve } = await showCode();
  const [{ check_number }] = (await storedRows(server)).sign_in_codes;
  expect(await approve(check_number)).toBe(400);
});

test.each([
  ['its time', ({ server }) => runSql(server, `update sign_in_codes set expires_at = '2001'`)],
  ['a new code', ({ server, hana }) => server.call(hana, 'POST', '/sign-in-code')],
  ['a cancel', ({ server, hana }) => server.call(hana, 'DELETE', '/sign-in-code')],
  ['a sign-out', ({ server, hana }) => server.call(hana, 'DELETE', '/sessions/current')],
  ['the account', ({ server, hana }) => server.call(hana, 'DELETE', '/me')],
])('an approved code ends with %s', async (_, end) => {
  const scene = await showCode();
  const phone = scene.device();
  expect(await scene.approve((await phone.ask()).checkNumber)).toBe(204);
  await end(scene);
  expect((await phone.finish()).reason).toBe('signInCodeUnknown');
});
