import { useWatch } from 'react-hook-form';
import { totalsOf, type ContentsValues, type Notation, type Totals } from '@/forms/contents';
import type { ContentsForm } from './useContentsEditor';

/** Renders its caller on every keystroke, so keep it to the small parts that show a total. */
export function useTotals({ control }: ContentsForm, notation: Notation): Totals {
  // The watched values are typed as partial, though the form starts with every one of them.
  return totalsOf(useWatch({ control }) as ContentsValues, notation);
}
