/** A hidden tab paints nothing, and its work must still be done. */
const LONGEST_WAIT_MS = 100;

const waiting = new Set<() => void>();
const finish = (run: () => void): unknown => waiting.delete(run) && run();

addEventListener('pagehide', () => waiting.forEach(finish));

/** A browser paints on the script's own thread, so whatever follows a tap or key delays its showing. */
export function afterPaint(run: () => void): void {
  waiting.add(run);
  requestAnimationFrame(() => setTimeout(finish, 0, run));
  setTimeout(finish, LONGEST_WAIT_MS, run);
}
