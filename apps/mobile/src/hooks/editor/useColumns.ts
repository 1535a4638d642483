import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { EditForm } from '@/forms/editForm';
import { useFontScale } from '@/hooks/useFontScale';

export interface Columns {
  /** The name takes a line of its own, above the numbers. */
  stacked: boolean;
  name: string;
  quantity: string;
  price: string;
}

const sideBySide = (price: string): Columns => ({
  stacked: false,
  name: 'w-0 flex-1',
  quantity: 'w-11',
  price,
});

/** Each with the longest price that it shows whole, and the screen width that it needs. */
const LAYOUTS = [
  { characters: 6, width: 355, columns: sideBySide('w-[84px]') },
  { characters: 8, width: 375, columns: sideBySide('w-[104px]') },
  { characters: 10, width: 400, columns: sideBySide('w-[124px]') },
];
const STACKED = {
  stacked: true,
  name: 'mr-4 shrink basis-full',
  quantity: 'w-14',
  price: 'w-0 flex-1',
};

/** The item table's column classes, for its prices and for the width and text size of this phone. */
export function useColumns({ view }: EditForm): Columns {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return useStore(view, ({ longestPrice }) => {
    const layout = LAYOUTS.find(({ characters }) => longestPrice * fontScale <= characters);
    return layout && width / fontScale >= layout.width ? layout.columns : STACKED;
  });
}
