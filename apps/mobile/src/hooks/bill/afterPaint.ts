/** A phone paints on a thread of its own, so there is nothing to wait for. */
export function afterPaint(): Promise<void> {
  return Promise.resolve();
}
