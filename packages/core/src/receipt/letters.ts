/** Lower case, without accents, spaces or digits: recognisers drop and add those freely. */
export function lettersOf(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/\P{L}/gu, '');
}

const pairsOf = (letters: string): string[] =>
  [...letters].map((letter, at, all) => letter + (all[at + 1] ?? ''));

/** Whether two texts could be readings of the same print: most of their letter pairs agree. */
export function readAlike(first: string, second: string): boolean {
  const [a, b] = [pairsOf(lettersOf(first)), pairsOf(lettersOf(second))];
  const shared = a.filter((pair) => b.includes(pair)).length;
  return 4 * shared >= a.length + b.length;
}
