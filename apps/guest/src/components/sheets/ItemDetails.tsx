import type { LiveBill } from '@receipt-splitting/client';
import type { ItemRow, RowAlert } from '@receipt-splitting/client/table';
import type { VNode } from 'preact';
import { useWords } from '../../hooks/useWords';
import { Avatar } from '../common/Avatar';
import { Note } from '../common/Note';
import { Stepper } from '../common/Stepper';
import { Switch } from '../common/Switch';

interface Props {
  row: ItemRow;
  alert: RowAlert | undefined;
  /** Offline, or waiting for a slow call. */
  held: boolean;
  unsaved: boolean;
  live: LiveBill;
}

/** The sheet grows upwards, so whatever may change lies above the controls. */
export function ItemDetails({ row, alert, held, unsaved, live }: Props): VNode {
  const words = useWords();
  const { toggleShared, portions } = row;
  const remark = unsaved ? words.say('table.row.notSaved') : row.remark;
  const claimers = row.allChips();
  return (
    <div class="flex flex-col gap-4 pb-2">
      <div class="pr-8">
        <h2 class="text-heading font-semibold">
          <bdi>{row.title}</bdi>
        </h2>
        <p class="text-small text-muted">
          {[row.price, row.note, row.vacancy, remark].filter(Boolean).join(' · ')}
        </p>
      </div>
      {claimers.length > 0 && (
        <ul aria-label={words.say('guest.item.claimers')} class="flex flex-wrap gap-2">
          {claimers.map((person) => (
            <li
              key={person.id}
              class="flex items-center gap-1.5 rounded-card bg-ink/5 py-1.5 pl-1.5 pr-3 text-small"
            >
              <Avatar person={person} size="chip" />
              {person.name}
            </li>
          ))}
        </ul>
      )}
      {alert && (
        <Note role="alert" tone="warning">
          {alert.text}
        </Note>
      )}
      {toggleShared && (
        <div class="divide-y divide-divider rounded-card border border-divider px-4 *:py-3">
          {portions && (
            <div class="flex flex-wrap items-center justify-between gap-2 text-small font-semibold">
              {portions.label}
              <Stepper stepper={portions} held={held} onRun={live.run} />
            </div>
          )}
          <Switch
            label={words.say('table.row.shared')}
            hint={words.say('guest.item.sharedHint')}
            on={row.shared}
            disabled={held}
            onToggle={() => void live.run(toggleShared)}
          />
        </div>
      )}
    </div>
  );
}
