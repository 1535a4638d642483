import { setImmediate as nextTurn } from 'node:timers/promises';
import type { BillMessage } from '@receipt-splitting/core';
import type { WebSocket } from 'ws';
import type { RoomListener } from './rooms';

/** A socket this far behind is dropped: it catches up faster by refetching. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_UNANSWERED_PINGS = 2;
/** Rooms have their heartbeats in shifts: all at once would hold claims up for a second. */
export const HEARTBEAT_SHIFTS = 60;
/** How far a replica that takes over may have lagged. */
const MAX_LAG_MS = 5 * 60_000;
const SERVICE_RESTART = 1012;

interface Room {
  /** Each socket with the number of pings that it has not answered. */
  sockets: Map<WebSocket, number>;
  /** The highest version that the room has been told. */
  version: number;
  /** When it was last told of a write. */
  heardAt?: number;
  shift: number;
}

type ReadVersions = (shareCodes: string[]) => Promise<Map<string, number>>;

const isFarBehind = (socket: WebSocket): boolean => socket.bufferedAmount > MAX_BUFFERED_BYTES;

function deliver(sockets: Iterable<WebSocket>, message: BillMessage): void {
  const bytes = Buffer.from(JSON.stringify(message));
  const deleted = message.events.some((event) => event.type === 'bill.deleted');
  for (const socket of sockets) {
    if (isFarBehind(socket)) socket.terminate();
    else socket.send(bytes, { binary: false });
    if (deleted) socket.close(1000);
  }
}

function tellVersion(room: Room, sockets: Iterable<WebSocket>, stored: number | undefined): void {
  if (stored === undefined) {
    deliver(sockets, { version: room.version + 1, events: [{ type: 'bill.deleted' }] });
    return;
  }
  room.version = Math.max(room.version, stored);
  deliver(sockets, { version: room.version, events: [] });
}

/** The sockets that this process holds, by bill. */
export class Audience implements RoomListener {
  readonly #rooms = new Map<string, Room>();
  readonly #readVersions: ReadVersions;
  #roomsOpened = 0;
  #beats = 0;

  constructor(readVersions: ReadVersions) {
    this.#readVersions = readVersions;
  }

  /** Joins the room before it reads the version, so no write can fall between the two. */
  async admit(shareCode: string, socket: WebSocket): Promise<void> {
    const room = this.#rooms.get(shareCode) ?? this.#open(shareCode);
    room.sockets.set(socket, 0);
    socket.on('pong', () => room.sockets.set(socket, 0));
    // Each ping is answered, whether or not its sender reads the answers.
    socket.on('ping', () => isFarBehind(socket) && socket.terminate());
    socket.on('close', () => {
      room.sockets.delete(socket);
      if (room.sockets.size === 0) this.#rooms.delete(shareCode);
    });
    const versions = await this.#readVersions([shareCode]);
    tellVersion(room, [socket], versions.get(shareCode));
  }

  hear(shareCode: string, message: BillMessage): void {
    const room = this.#rooms.get(shareCode);
    if (!room) return;
    room.version = Math.max(room.version, message.version);
    room.heardAt = performance.now();
    deliver(room.sockets.keys(), message);
  }

  catchUp(): Promise<void> {
    // A database that failed over may be behind what the rooms were told.
    for (const room of this.#rooms.values()) {
      room.version = 0;
      // It may also have used a lost write's version again, which only a refetch shows.
      if (room.heardAt === undefined || performance.now() - room.heardAt > MAX_LAG_MS) continue;
      for (const socket of room.sockets.keys()) socket.close(SERVICE_RESTART);
    }
    return this.#tellVersions([...this.#rooms]);
  }

  /** Serves the next shift: drops its dead sockets, with or without a database, and tells the rest. */
  heartbeat(): Promise<void> {
    const shift = this.#beats++ % HEARTBEAT_SHIFTS;
    const due = [...this.#rooms].filter(([, room]) => room.shift === shift);
    for (const [, { sockets }] of due) {
      for (const [socket, unanswered] of sockets) {
        sockets.set(socket, unanswered + 1);
        if (unanswered >= MAX_UNANSWERED_PINGS) socket.terminate();
        else socket.ping();
      }
    }
    return this.#tellVersions(due);
  }

  /** The stored version reveals any lost message. If the database is silent, so is this. */
  async #tellVersions(rooms: [string, Room][]): Promise<void> {
    const versions = await this.#readVersions(rooms.map(([shareCode]) => shareCode));
    for (const [shareCode, room] of rooms) {
      tellVersion(room, room.sockets.keys(), versions.get(shareCode));
      // Thousands of sockets take a while: let claims through between rooms.
      await nextTurn();
    }
  }

  #open(shareCode: string): Room {
    const shift = this.#roomsOpened++ % HEARTBEAT_SHIFTS;
    const room: Room = { sockets: new Map(), version: 0, shift };
    this.#rooms.set(shareCode, room);
    return room;
  }
}
