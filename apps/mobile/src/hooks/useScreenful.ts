import { useWindowDimensions } from 'react-native';

/** The least that the header, a list's heading and the footer take of the screen. */
const AROUND_LIST = 220;

/** How many rows a framed list must mount to look complete. The rest can follow its first paint. */
export function useScreenful(shortestRow: number): number {
  const { height } = useWindowDimensions();
  return Math.max(1, Math.ceil((height - AROUND_LIST) / shortestRow));
}
