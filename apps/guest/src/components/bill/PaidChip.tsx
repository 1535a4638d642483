import type { PersonRow } from '@receipt-splitting/client';
import type { VNode } from 'preact';
import { Icon } from '../common/Icon';

/** "Paid", or what is left over if the bill changed after the host marked it. */
export function PaidChip({ person }: { person: PersonRow }): VNode | null {
  if (!person.paid) return null;
  return (
    <span
      class={`inline-flex items-center gap-1 rounded-card px-2.5 py-0.5 text-caption font-semibold ${person.balance ? 'bg-warning-tint text-warning' : 'bg-tint text-accent'}`}
    >
      {!person.balance && <Icon name="check" class="size-3" />}
      {person.balance ?? 'Paid'}
    </span>
  );
}
