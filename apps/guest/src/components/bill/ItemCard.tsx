import type { ItemRow } from '@receipt-splitting/client';
import { Component, type VNode } from 'preact';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface Props {
  row: ItemRow;
  slow: boolean;
  offline: boolean;
  onTap: (row: ItemRow) => void;
  onOpen: (itemId: string) => void;
}

function ClaimMark({ row, slow, offline }: Pick<Props, 'row' | 'slow' | 'offline'>): VNode {
  const inviting = row.editable && !row.taken && !offline;
  const icon = slow ? 'spinner' : row.mine ? 'check' : inviting && 'plus';
  const look = row.mine
    ? 'bg-brand text-on-brand'
    : inviting
      ? 'border-[1.5px] border-accent text-accent'
      : 'bg-ink/10';
  return (
    <span class={`grid size-7 shrink-0 place-items-center rounded-full ${look}`}>
      {icon && <Icon name={icon} class="size-4" />}
    </span>
  );
}

/** The one thing worth saying beside the claimers. */
function remarkOn(row: ItemRow): string | null {
  if (row.unclaimed && row.chips.length > 0) return row.status;
  if (row.myAmount) return `${row.myAmount} yours`;
  return row.shared ? 'Shared' : null;
}

/**
 * Claims change only the second line, whose height is fixed, so no row ever moves.
 * It is a class for `shouldComponentUpdate`: `memo` would bring in preact/compat.
 */
export class ItemCard extends Component<Props> {
  shouldComponentUpdate(next: Props): boolean {
    return (Object.keys(next) as (keyof Props)[]).some((key) => next[key] !== this.props[key]);
  }

  render(): VNode {
    const { row, slow, offline, onTap, onOpen } = this.props;
    const disabled = !row.editable || slow || offline;
    const hasSheet = row.editable || row.chips.length > 0;
    return (
      <li
        class={`flex items-center rounded-card border ${row.mine ? 'border-accent/40 bg-tint' : 'border-divider bg-card'}`}
      >
        <button
          type="button"
          role="checkbox"
          aria-label={row.name}
          aria-describedby={`about-${row.id}`}
          aria-checked={row.mine}
          aria-disabled={disabled}
          aria-busy={slow}
          onClick={() => disabled || onTap(row)}
          class={`flex min-w-0 flex-1 items-center gap-3 rounded-card py-3 pl-3 text-left ${hasSheet ? '' : 'pr-11'} ${disabled ? 'cursor-default' : 'active:opacity-70'}`}
        >
          {row.subjectId && <ClaimMark row={row} slow={slow} offline={offline} />}
          <span class="min-w-0 flex-1">
            <span class="stacks-when-tight flex justify-between gap-x-3">
              <bdi>{row.title}</bdi>
              <span class="max-w-full shrink-0 font-semibold">{row.price}</span>
            </span>
            <span class="stacks-when-tight mt-0.5 flex justify-between gap-x-2 whitespace-nowrap text-caption text-muted">
              <span class="flex h-[1.25rem] min-w-0 max-w-full items-center gap-2">
                {row.chips.map((chip) => (
                  <span key={chip.id} class="claimer flex min-w-5 items-center gap-1">
                    <Avatar initials={chip.initials} colorIndex={chip.colorIndex} size="chip" />
                    <span class="truncate">{chip.label}</span>
                  </span>
                ))}
                {row.chips.length > 0 ? row.more : row.status}
              </span>
              <span class="h-[1.25rem] max-w-full shrink-0 truncate leading-[1.25rem] text-accent">
                {remarkOn(row)}
              </span>
            </span>
          </span>
        </button>
        <span id={`about-${row.id}`} hidden>
          {row.quantity > 1 && `Quantity ${row.quantity}. `}
          {row.description}
        </span>
        {hasSheet && (
          <IconButton
            label={`Options for ${row.name}`}
            icon="more"
            onPress={() => onOpen(row.id)}
          />
        )}
      </li>
    );
  }
}
