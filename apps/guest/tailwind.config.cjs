const PIXEL_STEPS = [0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20];

module.exports = {
  presets: [require('@receipt-splitting/theme/preset')],
  content: { relative: true, files: ['./src/**/*.tsx'] },
  future: { hoverOnlyWhenSupported: true },
  experimental: { optimizeUniversalDefaults: true },
  // Opacity is written as `bg-ink/10`, which needs no variable in every colour rule.
  corePlugins: { textOpacity: false, backgroundOpacity: false, borderOpacity: false },
  theme: {
    extend: {
      fontFamily: { sans: ['Poppins', 'system-ui', 'sans-serif'] },
      // Spacing is in pixels, so large text gets the room and the gutters do not.
      spacing: Object.fromEntries(PIXEL_STEPS.map((step) => [step, `${step * 4}px`])),
    },
  },
};
