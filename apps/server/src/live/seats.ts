import { Refused } from '../http/errors';
import type { SocketLimits } from '../settings';

type Scope = keyof SocketLimits;

/** Where a socket comes from and what it watches. */
export type Seat = Record<Exclude<Scope, 'process'>, string>;

const REASONS = {
  bill: 'tooManyBillSockets',
  address: 'tooManyNetworkSockets',
  process: 'tooManyServerSockets',
} as const;

function keysOf({ bill, address }: Seat): [Scope, string][] {
  return [
    ['bill', `bill ${bill}`],
    ['address', `address ${address}`],
    ['process', 'process'],
  ];
}

/** Counts open sockets against their limits. Anyone past one still follows the bill by polling. */
export class Seats {
  readonly #taken = new Map<string, number>();
  readonly #limits: SocketLimits;

  constructor(limits: SocketLimits) {
    this.#limits = limits;
  }

  /** Why this seat cannot be had, if it cannot. */
  refusal(seat: Seat): Refused | undefined {
    const [scope] =
      keysOf(seat).find(([scope, key]) => (this.#taken.get(key) ?? 0) >= this.#limits[scope]) ?? [];
    if (!scope) return undefined;
    const values = { limit: this.#limits[scope] };
    return new Refused({ status: 429, code: 'rate_limited', reason: REASONS[scope], values });
  }

  /** Returns a function that frees the seat. */
  take(seat: Seat): () => void {
    this.#add(seat, 1);
    return () => this.#add(seat, -1);
  }

  #add(seat: Seat, change: number): void {
    for (const [, key] of keysOf(seat)) {
      const count = (this.#taken.get(key) ?? 0) + change;
      if (count > 0) this.#taken.set(key, count);
      else this.#taken.delete(key);
    }
  }
}
