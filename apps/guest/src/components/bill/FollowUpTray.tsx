import { shareCommand, type ItemRow } from '@receipt-splitting/client';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { FollowUp, ItemActions } from '../../hooks/useItemActions';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { CountControl } from './CountControl';

interface Props {
  row: ItemRow;
  refusal: FollowUp['refusal'];
  held: boolean;
  actions: ItemActions;
}

/** Follows a tap that needs more: why it was refused, or how many the guest had. */
export function FollowUpTray({ row, refusal, held, actions }: Props): VNode {
  const tray = useRef<HTMLDivElement>(null);
  const origin = useRef<HTMLElement | null>(null);
  const offersSharing = refusal?.code === 'already_claimed' && row.editable;

  // The offer is the next stop for a keyboard, which then returns to the row it came from.
  useLayoutEffect(() => {
    if (!offersSharing) return;
    origin.current = document.activeElement as HTMLElement | null;
    tray.current?.focus({ preventScroll: true });
  }, [offersSharing, refusal]);

  function leave(action: () => void): void {
    if (offersSharing) origin.current?.focus({ preventScroll: true });
    action();
  }

  return (
    <div
      ref={tray}
      tabIndex={-1}
      class="rising relative flex rounded-card border-2 border-accent bg-card px-4 py-3 [box-shadow:0_-8px_16px_8px_rgb(var(--panel))] [&_p]:pr-8"
    >
      {refusal ? (
        <div class="flex flex-1 flex-col items-start gap-2">
          <p role="alert" class="text-small">
            <bdi class="line-clamp-1 font-semibold">{row.name}</bdi>
            {refusal.message}
          </p>
          {offersSharing && (
            <PillButton
              label="Share it"
              icon="people"
              variant="compact"
              disabled={held}
              onPress={() => leave(() => actions.run(row, shareCommand(row)))}
            />
          )}
        </div>
      ) : (
        <CountControl row={row} hint={row.title} held={held} actions={actions} />
      )}
      <IconButton
        label="Dismiss"
        icon="close"
        class="absolute right-0 top-0.5 text-muted"
        onPress={() => leave(() => actions.dismiss(row))}
      />
    </div>
  );
}
