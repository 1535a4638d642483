/** An exact rational number. */
export class Fraction {
  readonly top: bigint;
  readonly bottom: bigint;

  constructor(top: bigint | number, bottom: bigint | number = 1n) {
    const [t, b] = [BigInt(top), BigInt(bottom)];
    if (b <= 0n) throw new Error(`Cannot divide ${t} by ${b}`);
    let [x, y] = [t < 0n ? -t : t, b];
    while (y !== 0n) [x, y] = [y, x % y];
    this.top = t / x;
    this.bottom = b / x;
  }

  plus(other: Exact) {
    const { top, bottom } = exact(other);
    return new Fraction(this.top * bottom + top * this.bottom, this.bottom * bottom);
  }

  minus(other: Exact) {
    return this.plus(exact(other).times(-1));
  }

  times(other: Exact) {
    const { top, bottom } = exact(other);
    return new Fraction(this.top * top, this.bottom * bottom);
  }

  over(other: Exact) {
    const { top, bottom } = exact(other);
    return new Fraction(this.top * bottom, this.bottom * top);
  }

  distanceTo(other: Exact) {
    const gap = this.minus(other);
    return gap.top < 0n ? gap.times(-1) : gap;
  }

  isBelow(other: Exact) {
    return this.minus(other).top < 0n;
  }

  get isZero() {
    return this.top === 0n;
  }

  toString() {
    return this.bottom === 1n ? `${this.top}` : `${this.top}/${this.bottom}`;
  }
}

export type Exact = Fraction | number;

export const exact = (value: Exact) => (typeof value === 'number' ? new Fraction(value) : value);

export const ZERO = exact(0);

export const sum = (values: Exact[]) => values.reduce<Fraction>((total, v) => total.plus(v), ZERO);
