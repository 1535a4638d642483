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
const MAX_BUTTONS = 5;

export function CountControl({ row, hint, held, actions }: Props): VNode | null {
  const { count } = row;
  if (!count) return null;
  const units = count.kind === 'units';
  const choice = {
    ...count,
    disabled: held,
    onChange: (chosen: number) => actions.run(row, countCommand(row, chosen)),
  };
  return (
    <div class="flex flex-1 flex-wrap items-center gap-2">
      <p class="min-w-0 flex-1 basis-[5.5rem] text-small font-semibold">
        {count.label}
        <span class="line-clamp-2 text-caption font-normal text-muted">{hint}</span>
      </p>
      {units && (
        <NumberButtons
          {...choice}
          // An equal part of the line is no whole number, so no button stands for it.
          value={!count.stated && row.myAmount ? 0 : count.value}
          max={Math.min(count.max, MAX_BUTTONS)}
        />
      )}
      {(!units || count.max > MAX_BUTTONS) && <Stepper {...choice} />}
    </div>
  );
}
