export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * Divides an amount by weights. Each entry gets the floor of its exact quota, and leftover cents
 * go to the largest remainders, the earlier entry winning a tie. Without weight nobody gets any.
 */
export function allocate(cents: number, weights: readonly number[]): number[] {
  const whole = BigInt(sum(weights));
  if (whole === 0n) return weights.map(() => 0);

  const parts = new Array<number>(weights.length);
  const remainders = new Array<number>(weights.length);
  let leftover = cents;
  let part = 0;
  let remainder = Infinity;
  let largestFirst = true;
  for (let index = 0; index < weights.length; index++) {
    // Most weights equal their neighbour, and BigInt division is the slow step.
    if (index === 0 || weights[index] !== weights[index - 1]) {
      const product = BigInt(cents) * BigInt(weights[index]!);
      const next = Number(product % whole);
      largestFirst &&= next <= remainder;
      part = Number(product / whole);
      remainder = next;
    }
    parts[index] = part;
    remainders[index] = remainder;
    leftover -= part;
  }

  const order = largestFirst
    ? undefined
    : [...parts.keys()].sort((a, b) => remainders[b]! - remainders[a]! || a - b);
  for (let rank = 0; rank < leftover; rank++) parts[order?.[rank] ?? rank]! += 1;
  return parts;
}

/** `cents × numerator ÷ denominator`, rounded half up. */
export function scale(cents: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(cents) * BigInt(numerator) + divisor) / (2n * divisor));
}
