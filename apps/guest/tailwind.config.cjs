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
    },
  },
};
