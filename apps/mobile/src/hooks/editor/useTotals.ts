import { useWatch } from 'react-hook-form';
import { totalsOf, type Notation, type Totals } from '@/forms/contents';
import type { ContentsForm } from './useContentsEditor';

/** Renders its caller on every keystroke, so keep it to the small parts that show a total. */
export function useTotals({ control, getValues }: ContentsForm, notation: Notation): Totals {
  useWatch({ control });
  return totalsOf(getValues(), notation);
}
