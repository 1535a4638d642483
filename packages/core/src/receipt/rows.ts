// Rebuilds printed rows from where the recognised lines sit.
import { sum } from '../money/allocate';
import type { Point, RecognizedLine } from './types';

interface Box {
  text: string;
  left: number;
  right: number;
  x: number;
  y: number;
  height: number;
  /** Rise per unit of width; 0 from a recogniser that gives upright boxes. */
  slope: number;
}

const MAX_LINES = 1000;
const MAX_TEXT = 120;
/** Fewer tilts are tried on very many lines, so that their product stays within this. */
const MAX_LINES_IN_ALL_TILTS = 2400;
const MAX_SLOPE = 0.2;
const SLOPE_STEP = 0.005;
const MAX_NEIGHBOURS = 40;
const MAX_CELLS = 12;
const PEAKS_TRIED = 3;
const NUDGES = [0.025, -0.025, 0.05, -0.05];

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

function toBoxes(lines: readonly RecognizedLine[]): Box[] {
  return lines.slice(0, MAX_LINES).flatMap(({ text, corners }) => {
    if (corners.length !== 4 || text.trim() === '') return [];
    const [a, b, c, d] = corners as [Point, Point, Point, Point];
    const [left, right] = [(a.x + d.x) / 2, (b.x + c.x) / 2];
    const box = {
      text: text.slice(0, MAX_TEXT).normalize('NFKC').trim(),
      left,
      right,
      x: (left + right) / 2,
      y: (a.y + b.y + c.y + d.y) / 4,
      height: (d.y - a.y + c.y - b.y) / 2,
      slope: (b.y + c.y - a.y - d.y) / 2 / (right - left),
    };
    return right > left && box.height > 0 && Number.isFinite(box.x + box.y + box.slope)
      ? [box]
      : [];
  });
}

function sideBySide(a: Box, b: Box): boolean {
  const overlap = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  return overlap < Math.min(a.height, b.height, (a.right - a.left) / 2, (b.right - b.left) / 2);
}

/** How far apart two boxes are across the print, in line heights. */
function offset(a: Box, b: Box, slope: number): number {
  return Math.abs(b.y - a.y - slope * (b.x - a.x)) / Math.min(a.height, b.height);
}

/** The pairs that could share a row under some tilt. */
function neighbours(boxes: Box[]): [Box, Box][] {
  return boxes.flatMap((a) =>
    boxes
      .filter(
        (b) =>
          a.x < b.x && Math.abs(b.y - a.y) < MAX_SLOPE * (b.x - a.x) + a.height && sideBySide(a, b),
      )
      .sort((b, c) => Math.abs(b.y - a.y) - Math.abs(c.y - a.y))
      .slice(0, MAX_NEIGHBOURS)
      .map((b): [Box, Box] => [a, b]),
  );
}

/**
 * The tilts under which the most boxes line up, likeliest first. Evenly spaced rows also line up
 * one row off, so several are kept for the arithmetic to choose from.
 */
function likelyTilts(boxes: Box[], pairs: [Box, Box][]): number[] {
  const measured = median(boxes.filter((b) => b.right - b.left > 4 * b.height).map((b) => b.slope));
  const steps = Math.round(MAX_SLOPE / SLOPE_STEP);
  const fits = Array.from({ length: 2 * steps + 1 }, (_, step) => {
    const slope = (step - steps) * SLOPE_STEP;
    const aligned = sum(pairs.map(([a, b]) => Math.max(0, 1 - 2.5 * offset(a, b, slope))));
    return { slope, fit: aligned / (1 + 4 * Math.abs(slope - measured)) };
  });
  const peaks = fits
    .filter(({ fit }, at) => fit > (fits[at - 1]?.fit ?? 0) && fit >= (fits[at + 1]?.fit ?? 0))
    .sort((a, b) => b.fit - a.fit);
  const likeliest = peaks.slice(0, PEAKS_TRIED).map((peak) => peak.slope);
  // A curled or slanted receipt has no one tilt, so a little more and less are tried too.
  const nudged = NUDGES.map((nudge) => (likeliest[0] ?? 0) + nudge);
  return [...likeliest, measured, ...nudged];
}

/** Joins the best-aligned boxes first, and never two that stand above one another. */
function buildRows(boxes: Box[], pairs: [Box, Box][], slope: number): Box[][] {
  const rowOf = new Map(boxes.map((box) => [box, [box]]));
  const links = pairs
    .map(([a, b]) => ({ a, b, distance: offset(a, b, slope) }))
    .filter((link) => link.distance < 0.7)
    .sort((p, q) => p.distance - q.distance);
  for (const { a, b } of links) {
    const [first, second] = [rowOf.get(a)!, rowOf.get(b)!];
    const fit = (p: Box): boolean =>
      second.every((q) => sideBySide(p, q) && offset(p, q, slope) < 1);
    if (first === second || first.length + second.length > MAX_CELLS || !first.every(fit)) continue;
    first.push(...second);
    for (const box of second) rowOf.set(box, first);
  }
  const level = (row: Box[]): number => sum(row.map((box) => box.y - slope * box.x)) / row.length;
  return [...new Set(rowOf.values())]
    .map((row) => row.sort((a, b) => a.x - b.x))
    .sort((a, b) => level(a) - level(b));
}

/** A row as text, with a tab between boxes that stand apart. */
function textOf(row: Box[]): string {
  return row
    .map((box, at) => {
      const before = row[at - 1];
      if (!before) return box.text;
      return (
        (box.left - before.right < box.height / 3 && /^\d{3}/.test(box.text) ? ' ' : '\t') +
        box.text
      );
    })
    .join('')
    .slice(-MAX_TEXT);
}

/** The receipt's rows under each likely tilt that gives different ones, likeliest first. */
export function likelyRows(lines: readonly RecognizedLine[]): string[][] {
  const boxes = toBoxes(lines);
  const pairs = neighbours(boxes);
  const layouts = likelyTilts(boxes, pairs)
    .slice(0, MAX_LINES_IN_ALL_TILTS / boxes.length)
    .map((slope) => buildRows(boxes, pairs, slope).map(textOf));
  return [...new Map(layouts.map((rows) => [rows.join('\n'), rows])).values()];
}
