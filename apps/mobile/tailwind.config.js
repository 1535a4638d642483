/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  darkMode: 'media',
  presets: [require('nativewind/preset'), require('@receipt-splitting/theme/preset')],
  theme: {
    extend: {
      // A phone needs one family for each weight. The names are those of src/config/fonts.ts.
      fontFamily: {
        poppins: ['Poppins_400Regular'],
        'poppins-medium': ['Poppins_500Medium'],
        'poppins-bold': ['Poppins_700Bold'],
      },
    },
  },
};
