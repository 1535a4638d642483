import type { VNode } from 'preact';
import { useWords } from '../../hooks/useWords';
import { Icon } from '../common/Icon';

export function PaidChip(): VNode {
  return (
    <span class="inline-flex items-center gap-1 rounded-card bg-tint px-2.5 py-0.5 text-caption font-semibold text-accent">
      <Icon name="check" class="size-3" />
      {useWords().say('table.person.paid')}
    </span>
  );
}
