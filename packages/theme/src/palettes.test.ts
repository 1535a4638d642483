import { describe, expect, test } from 'vitest';
import { palettes } from './index';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON_GROUND = [
  ...['ink', 'muted', 'accent', 'danger', 'warning'].flatMap((text) =>
    ['page', 'card', 'panel'].map((ground) => [text, ground]),
  ),
  ...['ink', 'muted', 'accent'].map((text) => [text, 'tint']),
  ...Array.from({ length: 8 }, (_, index) => ['on-brand', `avatar-${index}`]),
  ['on-brand', 'brand'],
  ['hint', 'card'],
  ['warning', 'warning-tint'],
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  test.each(TEXT_ON_GROUND)('%s on %s meets WCAG AA', (text, ground) => {
    expect(contrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
