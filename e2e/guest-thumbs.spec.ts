import { expect, test } from './support/fixtures';
import {
  button,
  doubleTap,
  expectStored,
  hostClaims,
  item,
  lock,
  total,
} from './support/smallBill';

const ROUND = {
  items: [
    { name: 'Margarita', quantity: 4, priceCents: 4800 },
    { name: 'IPA', quantity: 2, priceCents: 1600 },
    { name: 'Nachos', priceCents: 1200 },
    { name: 'Burger', priceCents: 1800 },
  ],
};

test('taps on two lines of several take one of each, and each can be adjusted', async ({
  seedBill,
  openGuest,
}) => {
  const bill = await seedBill(ROUND);
  const sam = await openGuest(bill, 'Sam');
  await item(sam, 'Margarita').click();
  await item(sam, 'IPA').click();
  await expectStored(bill, ['Sam: Margarita ×1', 'Sam: IPA ×1']);
  await expect(total(sam)).toContainText('$20.00');

  await button(sam, 'All').last().click();
  await button(sam, 'We shared it').first().click();
  await expectStored(bill, ['Sam: Margarita', 'Sam: IPA ×2']);
});

test('a double tap is one action, on the thing aimed at', async ({ seedBill, openGuest }) => {
  const bill = await seedBill(ROUND);
  await hostClaims(bill, 'Nachos');
  const sam = await openGuest(bill, 'Sam');
  await doubleTap(item(sam, 'Burger'));
  // The second tap falls where "All" has just appeared.
  await doubleTap(item(sam, 'Margarita').getByText('Tap to take one'));
  await item(sam, 'Nachos').click();
  await doubleTap(button(sam, 'Share it'));
  await doubleTap(button(sam, 'Breakdown'));
  await doubleTap(button(sam, 'Leave this bill'));
  await doubleTap(button(sam, 'Close'));

  await expect(sam.getByRole('dialog')).toBeHidden();
  await expect(total(sam)).toContainText('$36.00');
  await expectStored(bill, ['Maya: Nachos', 'Sam: Burger', 'Sam: Margarita ×1', 'Sam: Nachos']);
});

test('a tap on a line that is fully counted asks first, and moves no row', async ({
  seedBill,
  openGuest,
}) => {
  const bill = await seedBill(ROUND);
  await bill.call('PUT', `/items/${bill.items[0]!.id}/claims/${bill.hostId}`, {
    portions: 4,
    share: true,
  });
  await hostClaims(bill, 'Nachos');
  const sam = await openGuest(bill, 'Sam', { viewport: { width: 320, height: 800 } });
  const place = await item(sam, 'Burger').boundingBox();
  await item(sam, 'Margarita').click();
  await expect(sam.getByRole('alert')).toContainText('There were only 4, taken by Maya ×4');
  await item(sam, 'Nachos').click();
  await expect(sam.getByRole('alert')).toHaveCount(2);
  expect(await item(sam, 'Burger').boundingBox()).toEqual(place);
  await expectStored(bill, ['Maya: Margarita ×4', 'Maya: Nachos']);

  await button(sam, 'Take 1 anyway').click();
  await expect(item(sam, 'Margarita').locator('.item-warning')).toHaveText('5 of 4');
});

test('"+2" shows who shared a dish and claims nothing, locked or not', async ({
  seedBill,
  openGuest,
}) => {
  const bill = await seedBill(ROUND);
  const participantIds = ['Ana', 'Leo', 'Priya', 'Dev'];
  for (const id of participantIds)
    await bill.call('POST', '/participants', { id, displayName: id });
  await bill.call('PUT', `/items/${bill.items[2]!.id}/claimers`, { participantIds });
  const sam = await openGuest(bill, 'Sam');
  for (const locked of [false, true]) {
    if (locked) await lock(bill).then(() => sam.getByText('This bill is locked').waitFor());
    await expect(sam.locator('.tap-shield')).toHaveCount(0);
    await sam.getByText('+2').click({ force: true });
    await expect(sam.getByRole('dialog').getByRole('listitem')).toHaveCount(4);
    await button(sam, 'Close').click();
  }
  expect((await bill.read()).claims).toHaveLength(4);
});

test('"(2)" and counts survive names that are cut short', async ({ seedBill, openGuest }) => {
  const bill = await seedBill(ROUND);
  const name = 'Bartholomew Featherstonehaugh';
  const first = await openGuest(bill, name);
  const second = await openGuest(bill, name, { viewport: { width: 320, height: 640 } });
  await item(first, 'Margarita').click();
  await expect(item(second, 'Margarita')).toContainText('×1');
  await item(second, 'Margarita').getByText('Margarita').click();
  const suffixes = item(second, 'Margarita').locator('.claimer-suffix');
  await expect(suffixes).toHaveText(['(2) ×1', '×1']);
  for (const suffix of await suffixes.all()) await expect(suffix).toBeInViewport({ ratio: 1 });
});

test('Back closes a sheet, and a closed sheet leaves nothing to go back through', async ({
  seedBill,
  openGuest,
}) => {
  const sam = await openGuest(await seedBill(ROUND), 'Sam');
  await button(sam, 'Breakdown').click();
  await button(sam, 'Change name').click();
  await sam.goBack();
  await expect(sam.getByRole('dialog')).toBeHidden();

  await button(sam, 'Breakdown').click();
  await button(sam, 'Close').click();
  await item(sam, 'Burger').click();
  await sam.goBack();
  await expect(sam).toHaveURL('about:blank');
});

test('a total never claims a tip of 0, and a large one fits', async ({ seedBill, openGuest }) => {
  const bill = await seedBill({
    currency: 'IDR',
    items: [{ name: 'Feast', priceCents: 98_765_432 }],
    taxCents: 100,
  });
  const sam = await openGuest(bill, 'Sam', { viewport: { width: 320, height: 640 } });
  await item(sam, 'Feast').click();
  await expect(sam.getByRole('contentinfo')).toContainText('a tip not added yet');
  await expect(sam.getByText(/Includes.*tip/)).toHaveCount(0);

  await expectStored(bill, ['Sam: Feast']);
  await lock(bill);
  await sam.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(sam.locator('.large-amount')).toHaveCount(2);
  expect(await sam.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await expect(total(sam).getByText('987,655.32')).toBeInViewport({ ratio: 1 });
});
