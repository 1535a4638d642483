// Each weight comes from its own entry point; the package's index would bundle all eighteen.
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';

const FONTS = { Poppins_400Regular, Poppins_500Medium, Poppins_700Bold };

export type FontFamily = keyof typeof FONTS;

/** Whether text can be drawn. If the typeface fails to load, the system's stands in. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
