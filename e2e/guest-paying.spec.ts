import { expect, test } from './support/fixtures';
import { button, expectStored, idOf, item, lock, total } from './support/smallBill';

const DINNER = {
  title: 'Friday at Casa Luna, for the whole of the second floor',
  subject: 'Pat',
  payHandle: '@pat-pays',
  taxCents: 700,
  items: [
    { name: 'Steak', priceCents: 4000 },
    { name: 'Salmon', priceCents: 2000 },
    { name: 'Nachos', priceCents: 1000 },
  ],
};

test('a locked bill opens on whom to pay, how much and where', async ({ seedBill, openGuest }) => {
  const bill = await seedBill(DINNER);
  const sam = await openGuest(bill, 'Sam', { viewport: { width: 320, height: 568 } });
  await item(sam, 'Steak').click();
  await expectStored(bill, ['Sam: Steak']);
  await button(sam, '2 people').click();
  await lock(bill);

  const card = sam.getByRole('region', { name: 'Pay Pat' });
  await expect(card).toContainText(/\$44\.00.*@pat-pays/);
  await expect(card).toBeInViewport({ ratio: 1 });
  const [{ y, height }, footer] = [
    (await card.boundingBox())!,
    (await sam.getByRole('contentinfo').boundingBox())!,
  ];
  expect(y + height).toBeLessThanOrEqual(footer.y);

  const paid = `/participants/${await idOf(bill, 'Sam')}/paid`;
  await bill.call('PUT', paid, { paid: true, paidCents: 3000 });
  await expect(card).toContainText(/\$30\.00 of \$44\.00 paid.*\$14\.00/);
  await bill.call('PUT', paid, { paid: true, paidCents: 5600 });
  await expect(sam.getByRole('heading', { name: 'Pat owes you $12.00' })).toBeInViewport();
  await expect(sam.getByText('Pay to')).toBeHidden();
});

test('one guest pays for another, who can undo it', async ({ seedBill, openGuest }) => {
  const bill = await seedBill(DINNER);
  const [alex, jo] = [await openGuest(bill, 'Alex'), await openGuest(bill, 'Jo')];
  await item(alex, 'Steak').click();
  await item(jo, 'Salmon').click();
  await expectStored(bill, ['Alex: Steak', 'Jo: Salmon']);
  await lock(bill);
  await alex.getByText('This bill is locked').waitFor();
  await alex.getByRole('button', { name: /^Jo/ }).click();
  await button(alex, 'Pay for Jo').click();
  await expect(jo.getByRole('heading', { name: 'Alex pays for you' })).toBeVisible();
  await button(alex, 'Close').click();
  await expect(alex.getByRole('region', { name: 'Pay Pat' })).toContainText(/With Jo.*\$66\.00/);

  await button(jo, 'Breakdown').click();
  await button(jo, 'Pay for myself').click();
  await expect(alex.getByRole('region', { name: 'Pay Pat' })).toContainText('$44.00');
});

test('a treat, the split and a comp show, and the breakdown prints on one page', async ({
  seedBill,
  openGuest,
}) => {
  const bill = await seedBill(DINNER);
  const [sam, bea] = [await openGuest(bill, 'Sam'), await openGuest(bill, 'Bea')];
  await item(sam, 'Steak').click();
  await item(bea, 'Salmon').click();
  await expectStored(bill, ['Sam: Steak', 'Bea: Salmon']);
  await bill.call('PUT', '/contents', {
    items: bill.items.map(({ id, name, quantity, priceCents }) => ({
      id,
      name,
      quantity,
      priceCents,
    })),
    adjustments: [
      { id: 'comp', kind: 'discount', cents: 500, itemIds: [bill.items[0]!.id], label: 'Comp' },
    ],
    taxCents: 700,
    tipCents: 0,
    tipMode: 'proportional',
  });
  await bill.call('PUT', `/participants/${await idOf(bill, 'Bea')}/treated`, {});
  await expect(bea.getByText('You’re being treated')).toBeVisible();
  await expect(item(bea, 'Salmon')).toBeChecked();
  await expect(total(bea)).toContainText('$0.00');
  await expect(item(sam, 'Steak')).toContainText('Comp −$5.00');

  await bill.call('PUT', '/status', { status: 'locked', splitUnclaimed: true });
  await bill.call('PUT', `/participants/${await idOf(bill, 'Sam')}/paid`, { paid: true });
  await sam.getByRole('heading', { name: 'You’re paid up' }).waitFor();
  await button(sam, 'Breakdown').click();
  const record = sam.getByRole('dialog');
  const line = (text: string) => record.getByRole('listitem').filter({ hasText: text });
  await expect(line('Your part of Bea’s treat')).toContainText('$20.00');
  await expect(line('Your part of what nobody claimed')).toContainText('$10.00');
  await expect(line('Paid')).toContainText('$72.00');
  const day = new Date((await bill.read()).createdAt).toLocaleDateString('en-US', {
    dateStyle: 'long',
  });
  await expect(record).toContainText(`${DINNER.title} · ${day}`);

  await sam.emulateMedia({ media: 'print' });
  await expect(sam.getByRole('button')).toHaveCount(0);
  await expect(sam.locator('#frame')).toBeHidden();
  await sam.screenshot({ path: test.info().outputPath('record.png'), fullPage: true });
  const pdf = await sam.pdf({ path: test.info().outputPath('record.pdf') });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
