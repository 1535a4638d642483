import { countCommand, type ItemRow } from '@receipt-splitting/client';
import type { VNode } from 'preact';
import type { ItemActions } from '../../hooks/useItemActions';
import { NumberButtons } from '../common/NumberButtons';
import { Stepper } from '../common/Stepper';

interface Props {
  row: ItemRow;
  hint: string;
  held: boolean;
  actions: ItemActions;
}

/** As many buttons as fit a small phone's row. */
const MAX_BUTTONS = 6;

export function CountControl({ row, hint, held, actions }: Props): VNode | null {
  const { count } = row;
  if (!count) return null;
  const inOneTap = count.kind === 'units' && count.max <= MAX_BUTTONS;
  const Choice = inOneTap ? NumberButtons : Stepper;
  // An equal part of the line is no whole number, so no button stands for it.
  const value = inOneTap && !count.stated && row.myAmount ? 0 : count.value;
  return (
    <div class="flex flex-1 flex-wrap items-center gap-2">
      <p class="min-w-0 flex-1 basis-[5.5rem] text-small font-semibold">
        {count.label}
        <span class="line-clamp-2 text-caption font-normal text-muted">{hint}</span>
      </p>
      <Choice
        label={count.label}
        value={value}
        max={count.max}
        disabled={held}
        onChange={(chosen) => actions.run(row, countCommand(row, chosen))}
      />
    </div>
  );
}
