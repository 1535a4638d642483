const PIXEL_STEPS = [0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20];
const UNUSED_PLUGINS =
  'backdropFilter backgroundOpacity borderOpacity borderSpacing boxShadow contain container divideOpacity filter fontVariantNumeric gradientColorStops preflight ringWidth scrollSnapType textOpacity touchAction transform'.split(
    ' ',
  );

module.exports = {
  presets: [require('@receipt-splitting/theme/preset')],
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // Words in the source that are no class names.
  blocklist: ['fixed', 'hidden', 'table', 'visible'],
  future: { hoverOnlyWhenSupported: true },
  // Unused here, and each would add variables to every element or colour rule.
  corePlugins: Object.fromEntries(UNUSED_PLUGINS.map((name) => [name, false])),
  theme: {
    extend: {
      fontFamily: {
        sans: ['system-ui', 'sans-serif'],
        brand: ['Poppins', 'system-ui', 'sans-serif'],
      },
      transitionProperty: { colors: 'background-color' },
      transitionTimingFunction: { DEFAULT: 'ease' },
      // Spacing is in pixels, so large text gets the room and the gutters do not.
      spacing: Object.fromEntries(PIXEL_STEPS.map((step) => [step, `${step * 4}px`])),
    },
  },
};
