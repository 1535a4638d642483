import { useStore } from 'zustand';
import type { EditForm, FormView } from '@/forms/editForm';
import { phraseText } from '@/forms/phraseText';

/** The problem on show for a field, in words. */
export function problemText({ shown, reading }: FormView, key: string): string | undefined {
  const problem = shown.has(key) ? reading.problems.get(key) : undefined;
  return problem && phraseText(problem);
}

export function useProblem(form: EditForm, key: string): string | undefined {
  return useStore(form.view, (view) => problemText(view, key));
}
