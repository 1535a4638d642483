import type { Point } from '@receipt-splitting/core';
import type { Turn } from './contract';

/** A rectangle's corners, clockwise from where its text starts. */
export type Quad = [Point, Point, Point, Point];

/** The recognition model's line height. */
const STRIP_HEIGHT = 48;
/** Nothing wider is a line of a receipt, and the model's memory grows with the square of it. */
const MAX_STRIP_WIDTH = 2400;

const distance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);

/** How many times longer than high a line is. */
export const lengthOf = ([start, end, , below]: Quad): number =>
  distance(start, end) / Math.max(1, distance(start, below));

/** The same rectangle, for text that a turn would stand upright. */
export function readFrom(quad: Quad, turn: Turn): Quad {
  return quad.map((_, corner) => quad[(corner + 4 - turn / 90) % 4]) as Quad;
}

function blank(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.imageSmoothingQuality = 'high';
  return context;
}

export function pixelsOf(photo: ImageBitmap, width: number, height: number): ImageData {
  const context = blank(width, height);
  context.drawImage(photo, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}

export function turned(photo: ImageBitmap, turn: Turn): ImageBitmap {
  const { width, height } = photo;
  const context = turn === 180 ? blank(width, height) : blank(height, width);
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.rotate((turn * Math.PI) / 180);
  context.drawImage(photo, -width / 2, -height / 2);
  return context.canvas.transferToImageBitmap();
}

/** Cuts a line out, level and at the model's height. Only its first `limit` pixels are kept. */
export function stripOf(photo: ImageBitmap, quad: Quad, limit = MAX_STRIP_WIDTH): ImageData {
  const [start, end, , below] = quad;
  const width = Math.max(1, Math.ceil(STRIP_HEIGHT * lengthOf(quad)));
  const context = blank(Math.min(width, limit), STRIP_HEIGHT);
  const stripToPhoto = new DOMMatrix([
    (end.x - start.x) / width,
    (end.y - start.y) / width,
    (below.x - start.x) / STRIP_HEIGHT,
    (below.y - start.y) / STRIP_HEIGHT,
    start.x,
    start.y,
  ]);
  context.setTransform(stripToPhoto.inverse());
  context.drawImage(photo, 0, 0);
  return context.getImageData(0, 0, context.canvas.width, STRIP_HEIGHT);
}

/** A picture with some print on it, for the models' first and slowest run. */
export function practicePhoto(): ImageBitmap {
  const context = blank(320, 320);
  context.fillStyle = 'white';
  context.fillRect(0, 0, 320, 320);
  context.fillStyle = 'black';
  context.font = '20px monospace';
  for (let y = 40; y < 320; y += 50) context.fillText('1 Coffee 2.50', 20, y);
  return context.canvas.transferToImageBitmap();
}
