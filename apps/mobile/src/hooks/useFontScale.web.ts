// react-native-web always reports 1.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useFontScale(): number {
  return scale;
}
