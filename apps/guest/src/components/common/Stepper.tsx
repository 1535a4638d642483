import type { BillCommand } from '@receipt-splitting/client';
import type { Choice, Stepper as StepperView } from '@receipt-splitting/client/table';
import type { VNode } from 'preact';
import { Icon } from './Icon';

interface Acting {
  /** Offline, or waiting for a slow call. */
  held: boolean;
  onRun: (command: BillCommand) => void;
}

/** One of the small square buttons of a row. With a `step` it shows a sign, and may be repeated. */
export function ChoiceButton(props: Acting & { choice: Choice; step?: 'plus' | 'minus' }): VNode {
  const { choice, step, held, onRun } = props;
  const command = !held && choice.command;
  return (
    <button
      type="button"
      class="choice pressable"
      data-repeats={step}
      aria-label={step && choice.label}
      aria-pressed={choice.chosen}
      aria-disabled={!command}
      onClick={() => command && onRun(command)}
    >
      {step ? <Icon name={step} /> : choice.label}
    </button>
  );
}

export function Stepper({ stepper, ...acting }: Acting & { stepper: StepperView }): VNode {
  return (
    <div role="group" aria-label={stepper.label} class="stepper">
      <ChoiceButton choice={stepper.less} step="minus" {...acting} />
      <b aria-live="polite">{stepper.value ?? '–'}</b>
      <ChoiceButton choice={stepper.more} step="plus" {...acting} />
    </div>
  );
}
