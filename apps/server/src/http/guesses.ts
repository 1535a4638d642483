export const MINUTE_MS = 60_000;
/** Between this many and twice as many right secrets are remembered: a few megabytes. */
const GENERATION = 20_000;

/**
 * What each network has tried of one kind of secret. Wrong ones count once each, however often they
 * are repeated: a dead link in a group chat is not guessing.
 */
export class Guesses {
  readonly #perMinute: number;
  readonly #wrong = new Map<string, Set<string>>();
  #minuteEndsAt = 0;
  #right = new Set<string>();
  #olderRight = new Set<string>();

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
    this.#right.add(`${network} ${secret}`);
    if (this.#right.size < GENERATION) return;
    this.#olderRight = this.#right;
    this.#right = new Set();
  }

  #knows(network: string, secret: string): boolean {
    const key = `${network} ${secret}`;
    return this.#right.has(key) || this.#olderRight.has(key);
  }
}
