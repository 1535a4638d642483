import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import staticFiles from '@fastify/static';
import type { UnsplitView } from '@receipt-splitting/core';
import type { Failure } from '@receipt-splitting/words';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { lookUpBill } from '../bills/access';
import { reportError } from '../http/errors';
import type { Routes } from '../services';
import { notBuilt, readIndex } from './builds';
import { contentPolicy, inlineHashes } from './policy';

interface Subject {
  bill: UnsplitView | null;
  displaced?: boolean;
  problem?: Failure;
}

/** The guest build's `render.mjs`. */
interface Renderer {
  renderPage(
    data: Subject & { locale: string },
    wantedLanguages: string[],
  ): Record<'language' | 'head' | 'page' | 'noScript', string> & { taps: object };
}

const RELOAD_AFTER_SECONDS = 5;
const PLACEHOLDERS = /<!--(\w+)-->/g;
/** A language with its script and region: every tag of this form is one that `Intl` accepts. */
const LOCALE = /^[a-z]{2,3}(?:-[a-z]{4})?(?:-[a-z]{2}|-\d{3})?(?![a-z\d])/i;

/** `viewer` says whose screen to draw. It proves nothing, and shows nothing that the link does not. */
function cookieOf({ headers }: FastifyRequest, name: 'viewer' | 'language'): string | undefined {
  return new RegExp(`(?:^|; )${name}=([^;]+)`).exec(headers.cookie ?? '')?.[1];
}

/** Amounts follow the browser's first language. The words follow a guest's own choice before it. */
function readerOf(request: FastifyRequest): { locale: string; wanted: string[] } {
  const accepted = new Negotiator(request).languages();
  const chosen = cookieOf(request, 'language');
  return {
    locale: LOCALE.exec(accepted[0] ?? '')?.[0] ?? 'en',
    wanted: chosen ? [chosen, ...accepted] : accepted,
  };
}

const embedded = (value: object): string => JSON.stringify(value).replaceAll('<', '\\u003c');

/** The first response holds the first screen and what a tap on it needs. The rest is cached. */
export const guestPage: Routes = async (app, { services }) => {
  const buildDir = join(services.settings.webDir, 'guest');
  const template = readIndex(buildDir) ?? '';
  const renderer: Renderer | undefined = template
    ? await import(pathToFileURL(join(buildDir, 'render.mjs')).href)
    : undefined;
  const sources = {
    'script-src': [...inlineHashes(template, 'script'), "'self'"],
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
      preCompressed: true,
      setHeaders: (response) => response.setHeader('vary', 'accept-encoding'),
      immutable: true,
      maxAge: '1y',
    });
  }

  function sendPage(request: FastifyRequest, reply: FastifyReply, subject: Subject): FastifyReply {
    if (!renderer) throw notBuilt('The guest page');
    const { locale, wanted } = readerOf(request);
    const data = { ...subject, locale };
    const { taps, ...markup } = renderer.renderPage(data, wanted);
    const parts = { ...markup, taps: embedded(taps), data: embedded(data) };
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', contentPolicy(request, sources))
      .send(template.replace(PLACEHOLDERS, (_, name: keyof typeof parts) => parts[name]));
  }

  /** A guest gets an outage or a rate limit as a page, which tries again by itself. */
  function errorHandler(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    if (!renderer) throw error;
    const problem = reportError(error, request, reply);
    reply.header('refresh', RELOAD_AFTER_SECONDS);
    void sendPage(request, reply, { bill: null, problem });
  }

  app.get('/b/:shareCode', { errorHandler }, async (request, reply) => {
    const stored = await lookUpBill(services, request);
    if (!stored) return sendPage(request, reply.code(404), { bill: null });
    const remembered = cookieOf(request, 'viewer');
    const viewerId = stored.bill.participants.find(({ id }) => id === remembered)?.id ?? null;
    const shareUrl = services.shareUrl(stored.bill.shareCode);
    return sendPage(request, reply, {
      bill: { ...stored.bill, viewerId, notice: null, shareUrl },
      displaced: !!remembered && !viewerId,
    });
  });
  app.get('/b', (request, reply) => sendPage(request, reply.code(404), { bill: null }));
};
