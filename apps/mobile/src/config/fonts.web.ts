import ranges from '@fontsource/poppins/unicode.json';
import type { FontFamily } from './fonts';

// Where ranges overlap, a browser tries the last first. So ₹ does not fetch all of Devanagari.
const FILES: Record<FontFamily, Record<keyof typeof ranges, string>> = {
  Poppins_400Regular: {
    devanagari: require('@fontsource/poppins/files/poppins-devanagari-400-normal.woff2'),
    'latin-ext': require('@fontsource/poppins/files/poppins-latin-ext-400-normal.woff2'),
    latin: require('@fontsource/poppins/files/poppins-latin-400-normal.woff2'),
  },
  Poppins_500Medium: {
    devanagari: require('@fontsource/poppins/files/poppins-devanagari-500-normal.woff2'),
    'latin-ext': require('@fontsource/poppins/files/poppins-latin-ext-500-normal.woff2'),
    latin: require('@fontsource/poppins/files/poppins-latin-500-normal.woff2'),
  },
  Poppins_700Bold: {
    devanagari: require('@fontsource/poppins/files/poppins-devanagari-700-normal.woff2'),
    'latin-ext': require('@fontsource/poppins/files/poppins-latin-ext-700-normal.woff2'),
    latin: require('@fontsource/poppins/files/poppins-latin-700-normal.woff2'),
  },
};

for (const [family, subsets] of Object.entries(FILES)) {
  for (const [subset, url] of Object.entries(subsets)) {
    const unicodeRange = ranges[subset as keyof typeof ranges];
    document.fonts.add(new FontFace(family, `url("${url}")`, { unicodeRange, display: 'swap' }));
  }
}

/** A browser fetches a subset when some text needs it, and draws in its own typeface meanwhile. */
export function useFontsReady(): boolean {
  return true;
}
