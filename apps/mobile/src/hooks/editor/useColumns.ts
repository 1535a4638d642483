import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { EditForm } from '@/forms/editForm';
import { useFontScale } from '@/hooks/useFontScale';

export interface Columns {
  /** The name takes a line of its own, above the numbers. Typing never changes this, so no row moves. */
  stacked: boolean;
  /** For a row whose price has so many characters. A long sum widens its own row alone. */
  priceWidth: (characters?: number) => number;
}

const DIGIT_WIDTH = 10;
const PADDING = 24;
const USUAL_DIGITS = 6;
/** What a row needs beside its price: a name that can be read, the quantity and the buttons. */
const REST_WIDTH = 271;
/** The same, with a name that can only be tapped. */
const LEAST_REST_WIDTH = 200;

/** The item table's columns, for its prices and for the width and text size of this phone. */
export function useColumns({ view }: EditForm): Columns {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const digits = useStore(view, ({ longestPrice }) => Math.max(longestPrice, USUAL_DIGITS));
  const widthOf = (characters: number): number => characters * DIGIT_WIDTH * fontScale + PADDING;
  return {
    stacked: width < widthOf(USUAL_DIGITS) + REST_WIDTH * fontScale,
    priceWidth: (characters = 0) =>
      Math.min(widthOf(Math.max(digits, characters)), width - LEAST_REST_WIDTH),
  };
}
