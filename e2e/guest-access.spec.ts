import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { button, doubleTap, item } from './support/smallBill';

const LONG_NAME =
  'Slow-roasted pork shoulder with pickled onions, habanero salsa and corn tortillas'.slice(0, 80);
const DINNER = {
  title: 'Friday at Casa Luna',
  payHandle: '@maya-rivera',
  taxCents: 1642,
  tipCents: 3700,
  items: [
    { name: 'Nachos', priceCents: 1500 },
    { name: 'Margarita', quantity: 4, priceCents: 4800 },
    { name: 'Baja fish tacos', priceCents: 1850 },
    { name: 'Carne asada', priceCents: 2800 },
    { name: 'Chicken enchiladas', priceCents: 1900 },
    { name: 'Street corn', priceCents: 800 },
    { name: 'Horchata', quantity: 2, priceCents: 1000 },
    { name: 'Churros', priceCents: 950 },
    { name: LONG_NAME, priceCents: 2900 },
  ],
};

async function seatFriends(bill) {
  const [nachos, margarita, , carne] = bill.items.map(({ id }) => `/items/${id}`);
  for (const displayName of ['Ana', 'Leo', 'Priya']) {
    await bill.call('POST', '/participants', { id: displayName, displayName });
  }
  await bill.call('PUT', `${nachos}/claimers`, { participantIds: ['Ana', 'Leo', bill.hostId] });
  await bill.call('PUT', `${margarita}/claims/Priya`, { portions: 2 });
  await bill.call('PUT', `${carne}/claims/Leo`, {});
}

/** Takes one guest through every state of the page, and calls `inspect` at each. */
async function visitEveryState(page, bill, inspect) {
  const reach = async (state, sign) => {
    await expect(sign).toBeVisible();
    await expect(page.locator('.tap-shield')).toHaveCount(0);
    await test.step(state, () => inspect(state));
    await page.screenshot({ path: test.info().outputPath(`${state}.png`) });
  };
  const field = page.getByLabel('Your name');
  await seatFriends(bill);
  await page.goto(bill.url);
  await reach('first-visit', field);
  await field.press('Enter');
  await reach('name-missing', page.getByRole('alert'));
  await button(page, 'Are you Leo?').click();
  await reach('are-you', page.getByRole('dialog'));
  await button(page, 'No, I’m someone else').click();
  await field.fill('Sam');
  await field.press('Enter');
  await item(page, 'Nachos').click();
  await item(page, 'Baja fish tacos').click();
  await reach('claiming', item(page, 'Nachos'));
  await item(page, 'Margarita').click();
  await reach('counting', button(page, 'We shared it'));
  await doubleTap(button(page, 'Count of Margarita: one more'));
  await reach('none-left', button(page, 'Take 3 anyway'));
  await button(page, 'Take 3 anyway').click();
  await item(page, 'Carne asada').click();
  await reach('refused', button(page, 'Share it'));
  await button(page, 'Dismiss').click();
  await button(page, 'Options for Nachos').click();
  await reach('options', page.getByRole('dialog'));
  await button(page, 'Close').click();
  await button(page, 'Breakdown').click();
  await reach('breakdown', page.getByRole('dialog'));
  await button(page, 'Change name').click();
  await reach('rename', button(page, 'Save name'));
  await button(page, 'Close').click();
  await button(page, 'Breakdown').click();
  await button(page, 'Leave this bill').click();
  await reach('leave', button(page, 'Stay'));
  await button(page, 'Stay').click();

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/claims/*', (route) => held.then(() => route.continue()));
  await item(page, LONG_NAME).click();
  await reach('not-saved-yet', item(page, LONG_NAME).getByText('Not saved yet'));
  release();
  await expect(item(page, LONG_NAME)).toBeEnabled();

  await page.context().setOffline(true);
  await reach('offline', page.getByText('You’re offline'));
  await page.context().setOffline(false);
  await expect(page.getByText('You’re offline')).toBeHidden();

  const first = `/participants/${(await bill.read()).participants.at(-1).id}`;
  await bill.call('POST', '/participants', { id: 'twin', displayName: 'Samuel' });
  await bill.call('DELETE', `${first}?moveClaimsTo=twin`);
  await bill.call('PUT', '/participants/Ana/treated', {});
  await bill.call('PUT', '/status', { status: 'open', splitUnclaimed: true });
  await reach('merged-and-switches', page.getByText('The table splits what'));
  await button(page, 'Dismiss').click();
  const sam = '/participants/twin';
  await bill.call('PUT', '/status', { status: 'locked', splitUnclaimed: true });
  await reach('locked', page.getByText('This bill is locked'));
  await bill.call('PUT', `${sam}/paid`, { paid: true });
  await button(page, '5 people').click();
  await reach('paid', page.getByRole('status').getByText('Paid'));
  await bill.call('PUT', '/status', { status: 'open' });
  await bill.call('PUT', `${sam}/paid`, { paid: false });
  await bill.call('DELETE', sam);
  await reach('removed', field);
  await bill.call('PATCH', '', { joiningClosed: true });
  await reach('joining-closed', page.getByText('closed this bill'));
  await bill.call('PATCH', '', { joiningClosed: false });

  await bill.call('PUT', '/status', { status: 'locked' });
  await page.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Blocked', 'SecurityError');
      },
    });
  });
  await page.reload();
  await reach('locked-visitor', page.getByText('Tap a name'));
  await bill.call('PUT', '/status', { status: 'open' });
  await field.fill('Sam');
  await field.press('Enter');
  await reach('storage-blocked', page.getByText('won’t remember you'));
  await bill.call('DELETE', '');
  await reach('not-found', page.getByText('Bill not found'));
}

/** Controls under 44 pixels, and anything that is cut off or runs past the screen's side. */
function findLayoutFaults() {
  const describe = (element) => element.ariaLabel ?? element.textContent;
  const shown = [...document.querySelectorAll('#page *')].filter(
    (element) => element.checkVisibility() && !element.closest('.sr-only, [aria-hidden]'),
  );
  return shown.flatMap((element) => {
    const { width, height, left, right } = element.getBoundingClientRect();
    const { overflowX, textOverflow } = getComputedStyle(element);
    if (element.matches('button, input') && Math.min(width, height) < 44)
      return `small: ${describe(element)}`;
    if (left < 0 || right > document.documentElement.clientWidth + 0.5)
      return `off screen: ${describe(element)}`;
    const clips = overflowX !== 'visible' && textOverflow !== 'ellipsis' && element.clientWidth > 1;
    return clips && element.scrollWidth > element.clientWidth + 1
      ? `cut off: ${describe(element)}`
      : [];
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no state has an axe violation in ${colorScheme}`, async ({ seedBill, newPhone }) => {
    test.slow();
    const page = await newPhone({ colorScheme, reducedMotion: 'reduce' });
    await visitEveryState(page, await seedBill(DINNER), async (state) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html)}`);
      expect.soft(found, state).toEqual([]);
    });
  });
}

for (const textPercent of [100, 200]) {
  test(`every state fits 320 wide with ${textPercent}% text, and holds still`, async ({
    seedBill,
    newPhone,
  }) => {
    test.slow();
    const page = await newPhone({ viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });
    await visitEveryState(page, await seedBill(DINNER), async (state) => {
      await page.evaluate(
        (size) => (document.documentElement.style.fontSize = size),
        `${textPercent}%`,
      );
      expect.soft(await page.evaluate(findLayoutFaults), state).toEqual([]);
      expect.soft(await page.evaluate(() => document.getAnimations().length), state).toBe(0);
    });
  });
}

test('the whole job works by keyboard, and the total is announced', async ({
  seedBill,
  newPhone,
}) => {
  const bill = await seedBill(DINNER);
  await seatFriends(bill);
  const page = await newPhone();
  const { keyboard } = page;
  const tabTo = async (target) => {
    for (let presses = 0; presses < 40; presses++) {
      await keyboard.press('Tab');
      if (await target.evaluate((element) => element === document.activeElement)) break;
    }
    await expect(target).toBeFocused();
  };

  await page.goto(bill.url);
  await tabTo(page.getByLabel('Your name'));
  await keyboard.type('Sam\n');
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
  await tabTo(item(page, 'Baja fish tacos'));
  await keyboard.press('Space');
  await expect(page.getByRole('status').filter({ hasText: 'Your total' })).toContainText('$23.84');

  await tabTo(item(page, 'Carne asada'));
  await expect(item(page, 'Carne asada')).toHaveAccessibleDescription(/\$28\.00\. Claimed by Leo/);
  await keyboard.press('Space');
  await keyboard.press('Tab');
  await expect(button(page, 'Share it')).toBeFocused();
  await keyboard.press('Enter');
  await expect(item(page, 'Carne asada')).toBeChecked();
  await expect(item(page, 'Carne asada')).toBeFocused();

  await tabTo(button(page, 'Breakdown'));
  await keyboard.press('Enter');
  await tabTo(button(page, 'Copy payment handle'));
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Breakdown')).toBeFocused();
});
