module.exports = {
  presets: [require('@receipt-splitting/theme/preset')],
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // Words in the source that are no class names.
  blocklist: ['fixed', 'hidden', 'table', 'visible'],
  future: { hoverOnlyWhenSupported: true },
  // The page does without these too, beside those that the preset turns off.
  corePlugins: { container: false, divideOpacity: false, preflight: false, transform: false },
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
