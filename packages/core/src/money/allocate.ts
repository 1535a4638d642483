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

  const parts: number[] = [];
  const remainders: number[] = [];
  let part = 0;
  let remainder = 0;
  weights.forEach((weight, index) => {
    // Most weights equal their neighbour, and BigInt division is the slow step.
    if (index === 0 || weight !== weights[index - 1]) {
      const product = BigInt(cents) * BigInt(weight);
      part = Number(product / whole);
      remainder = Number(product % whole);
    }
    parts.push(part);
    remainders.push(remainder);
  });

  const leftover = cents - sum(parts);
  if (leftover > 0) {
    const order = parts.map((_, index) => index);
    order.sort((a, b) => remainders[b]! - remainders[a]! || a - b);
    for (const index of order.slice(0, leftover)) parts[index]! += 1;
  }
  return parts;
}

/** `cents × numerator ÷ denominator`, rounded half up. */
export function scale(cents: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(cents) * BigInt(numerator) + divisor) / (2n * divisor));
}
