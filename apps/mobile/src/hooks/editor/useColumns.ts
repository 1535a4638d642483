import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { EditForm } from '@/forms/editForm';
import { useFontScale } from '@/hooks/useFontScale';

export interface Columns {
  /** The name takes a line of its own, above the numbers. Typing never changes this, so no row moves. */
  stacked: boolean;
  /** For a row whose price has so many characters. One that the column cannot hold widens alone. */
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
  const room = width - REST_WIDTH * fontScale;
  const column = Math.min(widthOf(digits), room);
  return {
    stacked: room < widthOf(USUAL_DIGITS),
    priceWidth: (characters = 0) =>
      Math.max(column, Math.min(widthOf(characters), width - LEAST_REST_WIDTH)),
  };
}
