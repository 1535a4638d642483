import type { LiveSocket } from '@receipt-splitting/client';
import { authHeaders } from '@/api/client';

/** React Native's WebSocket takes headers as a third argument, which the DOM's types lack. */
type NativeSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket(url: string): LiveSocket {
  const socket = new (WebSocket as unknown as NativeSocket)(url, undefined, {
    headers: authHeaders(),
  });
  return {
    addEventListener: socket.addEventListener.bind(socket),
    close() {
      // Android ignores a close while it is connecting, and the socket then opens all the same.
      socket.addEventListener('open', () => socket.close());
      socket.close();
    },
  };
}
