import { existsSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';
import { lookUpBill, viewOf } from '../bills/access';
import type { Routes } from '../services';
import { notBuilt, readIndex } from './builds';
import { contentPolicy, inlineHashes } from './policy';

const PLACEHOLDER = '<!--bill-->';

/** One response holds the script, the styles and the bill, so the page needs one round trip. */
export const guestPage: Routes = async (app, { services }) => {
  const buildDir = join(services.settings.webDir, 'guest');
  const template = readIndex(buildDir) ?? '';
  const sources = {
    'script-src': inlineHashes(template, 'script'),
    'style-src': inlineHashes(template, 'style'),
    'font-src': ["'self'"],
    'img-src': ["'self'", 'data:'],
  };

  const root = join(buildDir, 'assets');
  if (existsSync(root)) {
    await app.register(staticFiles, {
      root,
      prefix: '/b/assets/',
      index: false,
      immutable: true,
      maxAge: '1y',
    });
  }

  app.get('/b/:shareCode', async (request, reply) => {
    const stored = await lookUpBill(services, request);
    if (!template) throw notBuilt('The guest page');
    const view = stored ? viewOf(services, stored, null) : null;
    const json = JSON.stringify(view).replaceAll('<', '\\u003c');
    return (
      reply
        .code(view ? 200 : 404)
        .type('text/html; charset=utf-8')
        .header('content-security-policy', contentPolicy(request, sources))
        // A function, because a replacement string would expand a `$&` in someone's name.
        .send(template.replace(PLACEHOLDER, () => json))
    );
  });
};
