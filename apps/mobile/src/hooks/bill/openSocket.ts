import type { LiveSocket } from '@receipt-splitting/client';
import { authHeaders } from '@/api/client';

/** React Native's WebSocket takes headers as a third argument, which the DOM's types lack. */
type NativeSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => LiveSocket;

export function openSocket(url: string): LiveSocket {
  return new (WebSocket as unknown as NativeSocket)(url, undefined, { headers: authHeaders() });
}
