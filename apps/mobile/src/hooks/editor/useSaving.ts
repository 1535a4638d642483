import type { ApiError } from '@receipt-splitting/client';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { claimChanges, reshapedItems, type ClaimChange } from '@/forms/claimChanges';
import { ALL_ROWS, cellKey, rowIdOf } from '@/forms/contents';
import { fingerprint } from '@/forms/storable';
import type { Editor } from './useEditor';

export type SaveStep =
  | { at: 'editing' | 'saving' | 'claims' | 'typedMore' | 'discarding' }
  | { at: 'conflict'; whileSaving?: true }
  | { at: 'adjustment'; id: string }
  | { at: 'failed'; error: ApiError };

export interface Saving {
  step: SaveStep;
  /** `agreed` is what the host was shown would happen to people's claims. */
  save: (agreed?: ClaimChange[]) => void;
  goTo: (step: SaveStep) => void;
}

export const EDITING: SaveStep = { at: 'editing' };
const CONFLICT: SaveStep = { at: 'conflict', whileSaving: true };

const summary = (changes: ClaimChange[]): string =>
  JSON.stringify(changes.map(({ kind, item, participantIds }) => [kind, item.id, participantIds]));

function showProblem({ form, focus }: Editor, key: string): SaveStep {
  if (key.endsWith('.adjustment')) return { at: 'adjustment', id: rowIdOf(key) };
  focus.moveTo(key === ALL_ROWS ? cellKey(form.current().rowIds[0]!, 'name') : key);
  return EDITING;
}

/** Gives the step at which the save stopped, or null once the open bill holds all that is typed. */
async function saveAll(editor: Editor, agreed: ClaimChange[]): Promise<SaveStep | null> {
  const { form, sync, live } = editor;
  const problem = form.checkAll();
  if (problem) return showProblem(editor, problem);
  Keyboard.dismiss();

  const { contents, title } = form.current().reading;
  const print = fingerprint(contents);
  const typedMore = (): boolean => {
    const now = form.current().reading;
    return now.problems.size > 0 || now.title !== title || fingerprint(now.contents) !== print;
  };
  // Being offline has its own banner, which goes when the connection is back.
  const failedStep = (error: ApiError | null): SaveStep =>
    error && !live.getState().offline ? { at: 'failed', error } : EDITING;
  const seen = sync.bill();
  // A stalled socket hides claims, so the bill is read again before any could be lost.
  if (!seen || (seen.status === 'open' && reshapedItems(seen, contents.items).length > 0)) {
    await live.refresh();
  }
  const bill = sync.bill();
  if (!bill) return failedStep(live.getState().error);
  if (sync.state.getState().conflict) return CONFLICT;
  if (typedMore()) return { at: 'typedMore' };
  const changes = claimChanges(bill, contents);
  if (changes.length > 0 && summary(changes) !== summary(agreed)) return { at: 'claims' };

  if (!(await sync.push())) return sync.state.getState().conflict ? CONFLICT : EDITING;
  if (!typedMore() && bill.status === 'draft') {
    const outcome = await live.run({ type: 'setStatus', status: 'open' });
    if (!outcome.ok) return failedStep(outcome.error);
  }
  return typedMore() ? { at: 'typedMore' } : null;
}

/** The way from Save to a stored, open bill, with the questions that may come up. */
export function useSaving(editor: Editor, onSaved: () => void): Saving {
  const [step, goTo] = useState(EDITING);
  const busy = useRef(false);

  async function save(agreed: ClaimChange[] = []): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    goTo({ at: 'saving' });
    const stopped = await saveAll(editor, agreed);
    busy.current = false;
    goTo(stopped ?? EDITING);
    if (!stopped) onSaved();
  }

  return { step, save: (agreed) => void save(agreed), goTo };
}
