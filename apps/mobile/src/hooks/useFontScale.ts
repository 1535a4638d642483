import { useWindowDimensions } from 'react-native';

/** How much larger than usual the reader wants text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
