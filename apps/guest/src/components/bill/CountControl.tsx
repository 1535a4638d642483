import { countCommand, type ItemRow } from '@receipt-splitting/client';
import type { VNode } from 'preact';
import type { ItemActions } from '../../hooks/useItemActions';
import { Stepper } from '../common/Stepper';

interface Props {
  row: ItemRow;
  hint: string;
  held: boolean;
  actions: ItemActions;
}

export function CountControl({ row, hint, held, actions }: Props): VNode | null {
  const { count } = row;
  if (!count) return null;
  return (
    <div class="flex flex-1 flex-wrap items-center gap-x-2 gap-y-1">
      <p class="min-w-0 flex-1 basis-[5.5rem] text-small font-semibold">
        {count.label}
        <span class="line-clamp-2 text-caption font-normal text-muted">{hint}</span>
      </p>
      <Stepper
        label={count.label}
        value={count.value}
        max={count.max}
        disabled={held}
        onChange={(value) => actions.run(row, countCommand(row, value))}
      />
    </div>
  );
}
