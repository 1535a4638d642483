import type { BillCommand } from '@receipt-splitting/client';
import type { RowAlert } from '@receipt-splitting/client/table';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { useWords } from '../../hooks/useWords';
import { IconButton } from '../common/IconButton';

interface Props {
  title: string;
  alert: RowAlert;
  held: boolean;
  onRun: (command: BillCommand) => void;
  onDismiss: () => void;
}

/** Lies over the row whose tap was refused, so the list keeps its shape. */
export function RowAlertCover({ title, alert, held, onRun, onDismiss }: Props): VNode {
  const words = useWords();
  const cover = useRef<HTMLDivElement>(null);
  const { text, action } = alert;

  // It is the next stop for a keyboard that was on the row, which then returns there.
  useLayoutEffect(() => {
    const element = cover.current!;
    if (element.parentElement!.contains(document.activeElement))
      element.focus({ preventScroll: true });
  }, []);

  function answer(act: () => void): void {
    cover.current!.parentElement!.querySelector('button')!.focus({ preventScroll: true });
    act();
  }

  return (
    <div ref={cover} tabIndex={-1} class="item-alert">
      <p role="alert">
        <bdi>{title}</bdi> {text}
      </p>
      {action && (
        <button
          type="button"
          class="item-answer pressable"
          aria-disabled={held}
          onClick={() => held || answer(() => onRun(action.command!))}
        >
          {action.label}
        </button>
      )}
      <IconButton
        label={words.say('table.alert.dismiss')}
        icon="close"
        class=""
        onPress={() => answer(onDismiss)}
      />
    </div>
  );
}
