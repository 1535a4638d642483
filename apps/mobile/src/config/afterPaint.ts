/** A phone paints on a thread of its own, so there is nothing to wait for. */
export function afterPaint(run: () => void): void {
  run();
}
