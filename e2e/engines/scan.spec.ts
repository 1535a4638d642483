import { test } from '../support/engines';
import { printReceipt } from '../support/scanning';

// WebDriver cannot work a file dialog, so the picker's input is answered as it opens one.
const ANSWER_PICKER = `
  const bytes = Uint8Array.from(atob(arguments[0]), (letter) => letter.charCodeAt(0));
  HTMLInputElement.prototype.dispatchEvent = function () {
    const chosen = new DataTransfer();
    chosen.items.add(new File([bytes], 'receipt.jpg', { type: 'image/jpeg' }));
    this.files = chosen.files;
    setTimeout(() => EventTarget.prototype.dispatchEvent.call(this, new Event('change')));
  };`;
const UNGUARDED = `return !document.querySelector('[data-tap-shield]')`;

for (const engine of ['WebKit', 'Firefox'] as const) {
  test(`${engine} reads a sideways receipt`, async ({ openEngine, newPhone, server }) => {
    const photo = await (await printReceipt(await newPhone())).rotate(90).jpeg().toBuffer();
    const host = await openEngine(engine);
    await host.driver.get(server.url);
    await host.type('Your name', 'Maya');
    await host.tap('Continue');
    await host.tap('New bill');
    await host.tap('Scan receipt');
    await host.control('Choose a photo');
    await host.driver.executeScript(ANSWER_PICKER, photo.toString('base64'));
    // The recogniser's start can hold up the timer that lifts a new screen's guard on taps.
    await host.driver.wait(() => host.driver.executeScript(UNGUARDED));
    await host.tap('Choose a photo');
    await host.driver.wait(
      async () => (await host.driver.getCurrentUrl()).endsWith('/edit'),
      90_000,
    );
    await host.expectText('$42.12');
  });
}
