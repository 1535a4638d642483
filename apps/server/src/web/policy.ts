import { createHash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

const INLINE_ELEMENT = /<(script|style)\b([^>]*)>([\s\S]*?)<\/\1>/gi;

/** CSP sources that allow exactly the inline scripts, or the inline styles, of a page. */
export function inlineHashes(html: string, tag: 'script' | 'style'): string[] {
  return [...html.matchAll(INLINE_ELEMENT)].flatMap(([, name = '', attributes = '', body = '']) => {
    if (name.toLowerCase() !== tag || !body || attributes.includes('application/json')) return [];
    // Browsers hash the text after they have normalised its line ends.
    const hash = createHash('sha256').update(body.replace(/\r\n?/g, '\n')).digest('base64');
    return [`'sha256-${hash}'`];
  });
}

/** A policy that allows these sources, calls to this server, and nothing else. */
export function contentPolicy(request: FastifyRequest, sources: Record<string, string[]>): string {
  // Older Safari does not count a WebSocket to the same host as 'self'.
  const { host } = request;
  const sockets = /^[a-z0-9.-]+(:\d+)?$/i.test(host) ? [`ws://${host}`, `wss://${host}`] : [];
  const directives = {
    'default-src': [],
    'base-uri': [],
    'form-action': [],
    'frame-ancestors': [],
    ...sources,
    'connect-src': ["'self'", ...sockets, ...(sources['connect-src'] ?? [])],
  };
  return Object.entries(directives)
    .map(([name, allowed]) => `${name} ${allowed.join(' ') || "'none'"}`)
    .join('; ');
}
