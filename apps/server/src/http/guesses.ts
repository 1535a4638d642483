import { LRUCache } from 'lru-cache';

export const MINUTE_MS = 60_000;
/** A few megabytes. */
const RIGHT_SECRETS_REMEMBERED = 40_000;

/**
 * What each network has tried of one kind of secret. Wrong ones count once each, however often they
 * are repeated: a dead link in a group chat is not guessing.
 */
export class Guesses {
  readonly #perMinute: number;
  readonly #wrong = new Map<string, Set<string>>();
  #minuteEndsAt = 0;
  readonly #right = new LRUCache<string, true>({ max: RIGHT_SECRETS_REMEMBERED });

  constructor(perMinute: number) {
    this.#perMinute = perMinute;
  }

  /**
   * How long this network must wait for an answer about this secret, right or wrong. It never waits
   * for one that it has used before, since that tells it nothing new.
   */
  secondsToWait(network: string, secret: string): number {
    const now = Date.now();
    if (now >= this.#minuteEndsAt) {
      this.#wrong.clear();
      this.#minuteEndsAt = now + MINUTE_MS;
    }
    const barred = (this.#wrong.get(network)?.size ?? 0) >= this.#perMinute;
    return barred && !this.#knows(network, secret)
      ? Math.ceil((this.#minuteEndsAt - now) / 1000)
      : 0;
  }

  wasWrong(network: string, secret: string): void {
    if (this.#knows(network, secret)) return;
    this.#wrong.set(network, (this.#wrong.get(network) ?? new Set<string>()).add(secret));
  }

  wasRight(network: string, secret: string): void {
    this.#right.set(`${network} ${secret}`, true);
  }

  #knows(network: string, secret: string): boolean {
    return this.#right.has(`${network} ${secret}`);
  }
}
