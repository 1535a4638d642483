import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface LossyProxy {
  /** The same address, reached through the proxy. */
  via(url: string): string;
  /** A silent outage: connections stay open, and nothing gets through either way. */
  dropAll(): void;
  /** Requests reach the server, and nothing comes back, on sockets either. */
  dropAnswers(): void;
  /** Traffic flows again. Connections that lost some of it are reset. */
  restore(): void;
  /** How many chunks have been dropped. A test waits on it to know that a request has left. */
  dropped(): number;
  close(): Promise<void>;
}

/** A TCP proxy on loopback, in front of a local server, that loses traffic when told to. */
export async function startLossyProxy(serverUrl: string): Promise<LossyProxy> {
  const sockets = new Set<Socket>();
  const damaged = new Set<Socket>();
  let losing = { requests: false, answers: false };
  let dropped = 0;

  function forward(from: Socket, to: Socket, direction: keyof typeof losing): void {
    sockets.add(from);
    from.on('data', (chunk) => {
      if (!losing[direction]) return void to.write(chunk);
      dropped += 1;
      damaged.add(from).add(to);
    });
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      if (losing[direction]) damaged.add(to);
      else to.end();
    });
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    forward(client, server, 'requests');
    forward(server, client, 'answers');
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;

  return {
    via: (url) => url.replace(serverUrl, `http://localhost:${port}`),
    dropAll: () => void (losing = { requests: true, answers: true }),
    dropAnswers: () => void (losing = { requests: false, answers: true }),
    restore() {
      losing = { requests: false, answers: false };
      damaged.forEach((socket) => socket.destroy());
      damaged.clear();
    },
    dropped: () => dropped,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(proxy.close(), 'close');
    },
  };
}
