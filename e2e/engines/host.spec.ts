import { Key } from 'selenium-webdriver';
import { expect, test } from '../support/engines';

test('a host’s whole evening in WebKit', async ({ openEngine, openGuest, server }) => {
  const page = await openEngine('WebKit');
  await page.driver.get(server.url);
  await page.type('Your name', 'Maya', Key.ENTER);
  await page.tap('New bill');
  await page.tap('Title');
  await page.type('Title', 'Taco night');
  await page.tap('Enter manually');
  await page.type('Item 1 name', 'Nachos');
  await page.type('Item 1 price', '12');
  await page.type('Tax', '1');
  await page.expectText('$13.00');
  await page.tap('Save & share');
  await page.control('Share link');
  const shareCode = (await page.driver.getCurrentUrl()).split('/').at(-2);

  const sam = await openGuest({ url: `${server.url}/b/${shareCode}` }, 'Sam');
  await page.driver.get(`${server.url}/bills/${shareCode}`);
  await page.control('Nachos');
  await sam.getByRole('checkbox', { name: 'Nachos' }).click();
  await page.expectText('Everything is claimed');

  await page.tap('Bill options');
  await page.control('Edit items');
  await page.driver.navigate().back();
  const sheets = () => page.driver.findElements({ css: '[aria-modal]' });
  await expect.poll(sheets).toHaveLength(0);

  await page.tap('Lock bill');
  await page.tap('Lock now');
  const bill = async () => (await fetch(`${server.url}/api/bills/${shareCode}`)).json();
  await expect
    .poll(bill)
    .toMatchObject({ title: 'Taco night', status: 'locked', toCollectCents: 1300 });
  await page.tap('Back');
  await page.expectText('Locked');

  await page.driver.executeAsyncScript('navigator.serviceWorker.ready.then(() => arguments[0]())');
  await server.stop();
  await page.driver.get(server.url);
  await page.expectText('You’re offline');
  await page.expectText('Locked');
});
