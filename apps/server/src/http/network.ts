import { isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';

/** Whom a limit "by address" counts. One IPv6 subscriber has a whole /64 to choose from. */
export function networkOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  // An IPv4 address may be written as ::ffff:192.0.2.7.
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
