import { sharedCommand, type ItemRow } from '@receipt-splitting/client';
import type { VNode } from 'preact';
import type { FollowUp, ItemActions } from '../../hooks/useItemActions';
import { Avatar } from '../common/Avatar';
import { Note } from '../common/Note';
import { Sheet } from '../common/Sheet';
import { Switch } from '../common/Switch';
import { CountControl } from './CountControl';

interface Props {
  row: ItemRow;
  refusal: FollowUp['refusal'];
  /** Offline, or waiting for a slow call. */
  held: boolean;
  actions: ItemActions;
  onClose: () => void;
}

export function ItemSheet({ row, refusal, held, actions, onClose }: Props): VNode {
  const claimers = row.allChips();
  return (
    <Sheet label={row.name} onClose={onClose}>
      <div class="flex flex-col gap-4 pb-2">
        <div class="pr-8">
          <h2 class="text-heading font-semibold">
            <bdi>{row.title}</bdi>
          </h2>
          <p class="text-small text-muted">{[row.price, row.status].filter(Boolean).join(' · ')}</p>
        </div>
        {claimers.length > 0 && (
          <ul aria-label="Claimed by" class="flex flex-wrap gap-2">
            {claimers.map((person) => (
              <li
                key={person.id}
                class="flex items-center gap-1.5 rounded-card bg-ink/5 py-1.5 pl-1.5 pr-3 text-small"
              >
                <Avatar person={person} size="chip" />
                {person.label}
              </li>
            ))}
          </ul>
        )}
        {row.editable && (
          <div class="divide-y divide-divider rounded-card border border-divider px-4 *:py-3">
            <Switch
              label="Shared"
              hint="Split among everyone who taps it"
              on={row.shared}
              disabled={held}
              onToggle={() => actions.run(row, sharedCommand(row))}
            />
            <CountControl
              row={row}
              hint={`${row.myAmount ?? row.price} is yours`}
              held={held}
              actions={actions}
            />
          </div>
        )}
        {refusal && (
          <div role="alert">
            <Note tone="warning">{refusal.message}</Note>
          </div>
        )}
      </div>
    </Sheet>
  );
}
