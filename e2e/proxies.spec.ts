import { ALLOWANCES } from '../apps/server/src/http/rateLimits';
import { noisyPhoto } from '../apps/server/test/noisyPhoto';
import { expect, test } from './support/fixtures';
import { startReverseProxy } from './support/reverseProxies';
import { seedBill } from './support/seed';
import { freePort, startServer } from './support/server';

const SELF_SIGNED = { ignoreHTTPSErrors: true };
test.use(SELF_SIGNED);

for (const name of ['caddy', 'nginx'] as const) {
  test(`a guest joins, claims and follows live through the manual’s ${name}`, async ({
    openGuest,
    request,
  }) => {
    const port = await freePort();
    const origin = `https://localhost:${port}`;
    const settings = { PUBLIC_URL: origin, TRUST_PROXY: 'true', LOCAL_SIGN_IN: 'network' };
    const server = await startServer(settings);
    const stopProxy = await startReverseProxy(name, {
      proxy: port,
      server: Number(new URL(server.url).port),
    });
    try {
      await expect(async () => expect(await request.get(`${origin}/healthz`)).toBeOK()).toPass();
      const bill = await seedBill(server.url, {
        items: [
          { name: 'Soup', priceCents: 2000 },
          { name: 'Pie', priceCents: 1000 },
        ],
        taxCents: 300,
      });
      const { shareUrl } = await bill.read();
      expect(shareUrl).toBe(`${origin}/b/${bill.shareCode}`);

      const guest = await openGuest({ url: shareUrl }, 'Sam', SELF_SIGNED);
      const frames = [];
      guest.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => frames.push(payload)),
      );
      await guest.reload();
      await guest.getByRole('checkbox', { name: 'Soup', exact: true }).click();
      await expect(guest.getByRole('status').filter({ hasText: 'Your total' })).toContainText(
        '$22.00',
      );
      await expect.poll(() => frames).not.toEqual([]);
      await bill.call('PATCH', '', { title: 'Heard live' });
      await expect.poll(() => frames.join()).toContain('Heard live');
      await expect(guest.getByRole('heading', { name: 'Heard live' })).toBeVisible();

      // Past nginx's own limit of 1 MB.
      const photo = { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await noisyPhoto(1600) };
      const headers = { authorization: `Bearer ${bill.hostToken}` };
      await expect(
        await request.post(`${origin}/api/bills/${bill.shareCode}/photos`, {
          headers,
          multipart: { photo },
        }),
      ).toBeOK();

      const forge = async (tries) => {
        for (let n = 0; n < tries; n += 1) {
          const headers = { 'x-forwarded-for': `2001:db8:${n}::1` };
          if ((await fetch('/api/sessions', { method: 'POST', headers })).status === 429)
            return 'limited';
        }
      };
      // Enough to pass the limit even if a minute ends meanwhile.
      expect(await guest.evaluate(forge, ALLOWANCES.signIn.perMinute * 2 + 1)).toBe('limited');
    } finally {
      await stopProxy();
      await server.dispose();
    }
  });
}
