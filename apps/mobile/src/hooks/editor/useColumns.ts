import { useWindowDimensions } from 'react-native';

export interface Columns {
  /** The name takes a line of its own, above the numbers. */
  stacked: boolean;
  name: string;
  quantity: string;
  price: string;
}

const SIDE_BY_SIDE = { stacked: false, name: 'w-0 flex-1', quantity: 'w-11', price: 'w-[100px]' };
const STACKED = { stacked: true, name: 'w-full', quantity: 'w-20', price: 'w-0 flex-1' };

/** The item table's column classes, for the width and text size of this phone. */
export function useColumns(): Columns {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350 ? STACKED : SIDE_BY_SIDE;
}
