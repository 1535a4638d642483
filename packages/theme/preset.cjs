const { light, dark } = require('./src/palettes.json');

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]));

const UNUSED_PLUGINS =
  'backdropFilter backgroundOpacity borderOpacity borderSpacing boxShadow contain filter fontVariantNumeric gradientColorStops ringWidth scrollSnapType textOpacity touchAction'.split(
    ' ',
  );

const STEPS = [
  0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 48,
];

const rem = (pixels) => `${pixels / 16}rem`;
const textSize = (size, lineHeight) => [rem(size), { lineHeight: rem(lineHeight) }];

/** Colours, spacing, radii and text sizes for both front ends. Each adds its own fonts. */
module.exports = {
  // Neither uses these, and each would add variables to every element or colour rule.
  corePlugins: Object.fromEntries(UNUSED_PLUGINS.map((name) => [name, false])),
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
      // Spacing is in pixels, so large text gets the room and the gutters do not.
      spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
      borderRadius: { lg: '8px', xl: '12px', card: '16px', panel: '28px' },
      fontSize: {
        display: textSize(48, 60),
        amount: textSize(32, 40),
        title: textSize(24, 32),
        heading: textSize(18, 26),
        body: textSize(16, 24),
        small: textSize(14, 20),
        caption: textSize(12, 16),
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(dark) },
      }),
  ],
};
