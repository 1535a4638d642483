/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  darkMode: 'media',
  presets: [require('nativewind/preset'), require('@receipt-splitting/theme/preset')],
  theme: {
    extend: {
      // A phone needs one family for each weight, named as in src/config/fonts.ts, and reads only
      // the first. A browser draws in the second until the first arrives.
      fontFamily: {
        poppins: ['Poppins_400Regular', 'sans-serif'],
        'poppins-medium': ['Poppins_500Medium', 'sans-serif'],
        'poppins-bold': ['Poppins_700Bold', 'sans-serif'],
      },
      keyframes: { rise: { from: { transform: 'translateY(100%)' } } },
      animation: { rise: 'rise 180ms ease-out' },
    },
  },
  plugins: [
    // For a long list's content, as `web:plain-flow`. react-native-web makes every view a
    // positioned flex box, so a browser lays out all rows when one changes, and searches a layer
    // for each view under a finger. Nothing inside can be positioned absolutely.
    ({ addUtilities }) =>
      addUtilities({
        '.plain-flow': { display: 'block', '& > * *': { position: 'static', zIndex: 'auto' } },
      }),
  ],
};
