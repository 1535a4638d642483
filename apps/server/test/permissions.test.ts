import { expect, test } from 'vitest';
import { answerTo, setScene, startWholeServer } from './routeCalls';
import { CALLS, ROLES } from './routeTable';

const OUTSIDERS = ['otherHost', 'otherGuest', 'anonymous'];

test('the table holds every route of the server', async () => {
  const { routes } = await startWholeServer();
  // Fastify answers HEAD with the hooks and handler of GET.
  const listed = new Set(CALLS.flatMap(({ route }) => [route, route.replace(/^GET/, 'HEAD')]));
  expect(routes.toSorted()).toEqual([...listed].sort());
});

/** Each role's status. A refusal must leave the bill as it was. */
async function statusesOf(server, call, status, roles = ROLES) {
  const statuses = {};
  let scene;
  for (const role of roles) {
    scene ??= await setScene(server, status);
    const before = await scene.bill.read();
    statuses[role] = (await answerTo(scene, call, role)).status;
    if (statuses[role] >= 400 || call.method === 'GET')
      expect(await scene.bill.read()).toEqual(before);
    else scene = undefined;
  }
  return statuses;
}

const byRole = (statuses, roles = ROLES) =>
  Object.fromEntries(roles.map((role, place) => [role, statuses[place]]));

test.each(CALLS.map((call) => [call.route, call]))(
  '%s gives each role its status',
  async (route, call) => {
    const server = await startWholeServer();
    expect(await statusesOf(server, call, 'open'), 'open').toEqual(byRole(call.open));
    if (!route.includes(':shareCode')) return;
    expect(await statusesOf(server, call, 'locked'), 'locked').toEqual(byRole(call.locked));
    expect(await statusesOf(server, call, 'draft', OUTSIDERS), 'draft').toEqual(
      byRole([404, 404, 404], OUTSIDERS),
    );
  },
);

test('a place on one bill gives none on another', async () => {
  const { bill, people } = await setScene(await startWholeServer(), 'open');
  for (const role of OUTSIDERS) expect((await bill.read(people[role])).viewerId).toBeNull();
});
