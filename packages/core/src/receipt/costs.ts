/**
 * How much less a reading is believed for each departure from what the receipt seems to say.
 * The reading with the lowest sum wins, so one guess is preferred to a mismatch, and two are not.
 */
export const COST = {
  /** Either way is usual: this only breaks ties. */
  slight: 0.3,
  /** Many receipts do this. */
  unusual: 0.7,
  /** Some receipts do this. */
  odd: 1.5,
  /** A printed amount that nothing explains, or a total that is missing. */
  unexplained: 2.5,
  /** Only the arithmetic speaks for it. */
  guess: 3.5,
  /** The rows do not come to a printed sum. */
  mismatch: 5,
} as const;

/** A second reading that comes this close to the best makes the best a guess. */
export const CLOSE_CALL = 0.25;
