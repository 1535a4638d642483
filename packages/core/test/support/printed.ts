/** Lays rows out as a recogniser would: a box for each cell, where cells are two spaces apart. */
export function inCells(rows, tilt = 0) {
  const box = (text, left, row) => {
    const at = (x, y) => ({ x, y: row * 30 + y + tilt * x });
    const right = left + text.length * 12;
    return { text, corners: [at(left, 0), at(right, 0), at(right, 24), at(left, 24)] };
  };
  return rows
    .flatMap((text, row) => {
      const [first, ...others] = text.split('  ');
      let edge = 760;
      const figures = others
        .reverse()
        .map((cell) => box(cell, (edge -= cell.length * 12 + 30), row));
      return [box(first, 0, row), ...figures];
    })
    .reverse();
}

/** The same rows as one box each, with single spaces, as a phone's recogniser may give them. */
export const inLines = (rows) => inCells(rows.map((row) => row.replaceAll('  ', ' ')));
