/** A hidden tab paints nothing, and its writes must still go. */
const LONGEST_WAIT_MS = 100;

/** A browser paints on the script's own thread, so whatever follows a tap delays its showing. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_WAIT_MS);
  });
}
