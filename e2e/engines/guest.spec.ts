import { Key } from 'selenium-webdriver';
import { expect, test } from '../support/engines';
import { expectStored } from '../support/smallBill';

for (const engine of ['WebKit', 'Firefox'] as const) {
  test(`a guest's whole evening in ${engine}`, async ({ openEngine, seedBill, lossyProxy }) => {
    const bill = await seedBill({ items: [{ name: 'Nachos', priceCents: 1200 }], taxCents: 100 });
    const page = await openEngine(engine);
    await page.driver.get(lossyProxy.via(bill.url));
    expect(await page.driver.executeScript('return innerWidth')).toBe(390);
    await page.type('Your name', 'Sam', Key.ENTER);
    await page.tap('Nachos');
    await page.expectText('$13.00');
    await expectStored(bill, ['Sam: Nachos']);
  });
}
