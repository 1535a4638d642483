import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Some proxies add the client's port, which is another for each connection. */
const WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/** Whom a limit "by address" counts. One IPv6 subscriber has a whole /64 to choose from. */
export function networkOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  const text = ip?.replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
