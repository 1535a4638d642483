import type { Person } from '@receipt-splitting/client/table';
import type { VNode } from 'preact';

const SIZES = { chip: '', row: '[--avatar-size:44px]', large: '[--avatar-size:64px]' };

export function Avatar({ person, size }: { person: Person; size: keyof typeof SIZES }): VNode {
  return (
    <span
      aria-hidden="true"
      data-initials={person.initials}
      data-color={person.colorIndex}
      class={`flex shrink-0 ${SIZES[size]}`}
    />
  );
}
