import { palettes } from '@receipt-splitting/theme';
import { useColorScheme } from 'react-native';

/** The theme's colours as values, for icons and whatever else takes no class name. */
export function usePalette(): (typeof palettes)['light' | 'dark'] {
  return palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
