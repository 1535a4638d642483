import type { BillMessage } from '@receipt-splitting/core';
import type { WebSocket } from 'ws';
import type { Rooms } from './rooms';

/** A socket this far behind is dropped: it catches up faster by refetching. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_UNANSWERED_PINGS = 2;

interface Room {
  /** Each socket with the number of pings that it has not answered. */
  sockets: Map<WebSocket, number>;
  /** The highest version that the room has been told. */
  version: number;
  unsubscribe(): void;
}

type ReadVersions = (shareCodes: string[]) => Promise<Map<string, number>>;

function deliver(sockets: Iterable<WebSocket>, message: BillMessage): void {
  const bytes = Buffer.from(JSON.stringify(message));
  const deleted = message.events.some((event) => event.type === 'bill.deleted');
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(bytes, { binary: false });
    if (deleted) socket.close(1000);
  }
}

/** The sockets that this process holds, by bill. */
export class Audience {
  readonly #watched = new Map<string, Room>();
  readonly #rooms: Rooms;
  readonly #readVersions: ReadVersions;

  constructor(rooms: Rooms, readVersions: ReadVersions) {
    this.#rooms = rooms;
    this.#readVersions = readVersions;
  }

  sizeOf(shareCode: string): number {
    return this.#watched.get(shareCode)?.sockets.size ?? 0;
  }

  /** Subscribes before it reads the version, so no write can fall between the two. */
  async admit(shareCode: string, socket: WebSocket): Promise<void> {
    const room = this.#watched.get(shareCode) ?? this.#open(shareCode);
    room.sockets.set(socket, 0);
    socket.on('pong', () => room.sockets.set(socket, 0));
    socket.on('close', () => {
      room.sockets.delete(socket);
      if (room.sockets.size > 0) return;
      room.unsubscribe();
      this.#watched.delete(shareCode);
    });
    const versions = await this.#readVersions([shareCode]);
    this.#tellVersion(room, [socket], versions.get(shareCode));
  }

  /** Drops dead sockets and tells the rest the stored version, which reveals any lost message. */
  async heartbeat(): Promise<void> {
    const watched = [...this.#watched];
    const versions = await this.#readVersions(watched.map(([shareCode]) => shareCode));
    for (const [shareCode, room] of watched) {
      for (const [socket, unanswered] of room.sockets) {
        room.sockets.set(socket, unanswered + 1);
        if (unanswered >= MAX_UNANSWERED_PINGS) socket.terminate();
        else socket.ping();
      }
      this.#tellVersion(room, room.sockets.keys(), versions.get(shareCode));
      // Thousands of sockets take a while: let claims through between rooms.
      await new Promise(setImmediate);
    }
  }

  #tellVersion(room: Room, sockets: Iterable<WebSocket>, stored: number | undefined): void {
    if (stored === undefined) {
      deliver(sockets, { version: room.version + 1, events: [{ type: 'bill.deleted' }] });
      return;
    }
    room.version = Math.max(room.version, stored);
    deliver(sockets, { version: room.version, events: [] });
  }

  #open(shareCode: string): Room {
    const room: Room = {
      sockets: new Map(),
      version: 0,
      unsubscribe: this.#rooms.subscribe(shareCode, (message) => {
        room.version = Math.max(room.version, message.version);
        deliver(room.sockets.keys(), message);
      }),
    };
    this.#watched.set(shareCode, room);
    return room;
  }
}
