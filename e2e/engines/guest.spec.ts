import { Key } from 'selenium-webdriver';
import { expect, test } from '../support/engines';
import { expectStored, hostClaims, lock } from '../support/smallBill';

const DINNER = {
  payHandle: '@maya-pays',
  taxCents: 780,
  items: [
    { name: 'Nachos', priceCents: 1200 },
    { name: 'Margarita', quantity: 4, priceCents: 4800 },
    { name: 'Burger', priceCents: 1800 },
  ],
};

for (const engine of ['WebKit', 'Firefox'] as const) {
  test(`a guest’s whole evening in ${engine}`, async ({ openEngine, seedBill, lossyProxy }) => {
    const bill = await seedBill(DINNER);
    const page = await openEngine(engine);
    const { driver, tap, expectText } = page;
    const look = (state: string): Promise<void> =>
      page.screenshot(test.info().outputPath(`${state}.png`));

    await driver.get(lossyProxy.via(bill.url));
    await page.type('Your name', 'Smaa', Key.ENTER);
    await tap('Margarita');
    await tap('Count of Margarita: one more');
    await hostClaims(bill, 'Nachos');
    await expectText('$46.20 unclaimed');
    await tap('Nachos');
    await expectText('Already claimed by Maya');
    await look('claiming');
    await tap('Share it');
    await expectText('$33.00');
    expect(
      await driver.executeScript('return document.documentElement.scrollWidth - innerWidth'),
    ).toBeLessThanOrEqual(0);

    await tap('Breakdown');
    await tap('Change name');
    await page.type('Your name', 'Sam', Key.ENTER);
    await expectStored(bill, ['Maya: Nachos', 'Sam: Margarita ×2', 'Sam: Nachos']);
    await expect
      .poll(() => driver.executeScript('return !!document.querySelector("[role=dialog]")'))
      .toBe(false);

    lossyProxy.dropAll();
    await tap('Burger');
    await expectText('Not saved yet');
    await driver.get('about:blank');
    lossyProxy.restore();
    await driver.get(lossyProxy.via(bill.url));
    await expectStored(bill, ['Maya: Nachos', 'Sam: Margarita ×2', 'Sam: Nachos', 'Sam: Burger']);

    await lock(bill);
    await expectText('Pay Maya');
    await tap('Copy payment handle');
    await expectText('Copied');
    await look('locked');
    await tap('Breakdown');
    await expectText('2 of 4 Margarita');
    await look('breakdown');
    await driver.navigate().back();
    await tap('Copy amount');
    await expectText('$52.80');
  });
}
