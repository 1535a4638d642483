import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';

export function isLoopbackAddress(address: string): boolean {
  const plain = address.replace(/^::ffff:/i, '');
  return plain === '::1' || (isIPv4(plain) && plain.startsWith('127.'));
}

/** Takes a URL's `hostname`, in which an IPv6 address has brackets. */
export function isLoopbackHostname(hostname: string): boolean {
  return hostname === 'localhost' || isLoopbackAddress(hostname.replace(/^\[|\]$/g, ''));
}

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vbox|utun|tun|tap|tailscale|vEthernet)/;

/** The address at which a phone on the same Wi-Fi most likely finds this machine. */
export function networkAddress(interfaces = networkInterfaces()): string | undefined {
  const candidates = Object.entries(interfaces).flatMap(([name, entries = []]) =>
    entries
      .filter((entry) => entry.family === 'IPv4' && !entry.internal)
      .filter((entry) => !entry.address.startsWith('169.254.'))
      .map((entry) => ({ address: entry.address, virtual: VIRTUAL_INTERFACE.test(name) })),
  );
  return (candidates.find((entry) => !entry.virtual) ?? candidates[0])?.address;
}

/** Where other people reach the server: the start of every share link. */
export function publicOrigin(publicUrl: string | undefined, port: number): string {
  return publicUrl ?? `http://${networkAddress() ?? 'localhost'}:${port}`;
}
