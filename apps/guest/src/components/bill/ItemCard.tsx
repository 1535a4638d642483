import type { ItemRow } from '@receipt-splitting/client';
import { memo } from '../common/memo';

interface Props {
  row: ItemRow;
  slow: boolean;
  offline: boolean;
  onTap: (row: ItemRow) => void;
  onOpen: (itemId: string) => void;
}

/** The disc at the row's start, which `itemCard.css` draws. Someone who only looks has none. */
function markOf({ row, slow, offline }: Props): string | undefined {
  if (!row.subjectId) return undefined;
  if (slow) return 'slow';
  if (row.mine) return 'mine';
  if (row.editable && !row.taken) return offline ? 'paused' : 'free';
  return row.chips.length > 0 ? 'taken' : 'nobody';
}

/** The one thing worth saying beside the claimers. */
function remarkOn(row: ItemRow): string | null {
  if (row.overcounted || (row.unclaimed && row.chips.length > 0)) return row.status;
  if (row.myAmount) return `${row.myAmount} yours`;
  if (row.mine && row.quantity > 1) return `All ${row.quantity} yours`;
  return row.shared ? 'Shared' : null;
}

/** Claims change only the second line, whose height is fixed, so no row ever moves. */
export const ItemCard = memo((props: Props) => {
  const { row, slow, offline, onTap, onOpen } = props;
  const disabled = !row.editable || slow || offline;
  const aboutId = `about-${row.id}`;
  return (
    <li class="item">
      <button
        type="button"
        role="checkbox"
        class="item-toggle"
        data-item={row.id}
        data-mark={markOf(props)}
        aria-label={row.name}
        aria-describedby={aboutId}
        aria-checked={row.mine}
        aria-disabled={disabled}
        aria-busy={slow}
        onClick={() => disabled || onTap(row)}
      >
        <span class="item-line">
          <bdi>{row.title}</bdi>
          <b>{row.price}</b>
        </span>
        <span class="item-line item-claims">
          <span class="item-claimers">
            {row.chips.map(({ id, label, initials, colorIndex }) => (
              <span key={id} class="claimer" data-initials={initials} data-color={colorIndex}>
                {label}
              </span>
            ))}
            {row.chips.length > 0 ? row.more : row.status}
          </span>
          <span class="item-remark">{remarkOn(row)}</span>
        </span>
      </button>
      <span id={aboutId} hidden>
        {(row.quantity > 1 ? `Quantity ${row.quantity}. ` : '') + row.description}
      </span>
      {(row.editable || row.chips.length > 0) && (
        <button
          type="button"
          class="item-options"
          aria-label={`Options for ${row.name}`}
          onClick={() => onOpen(row.id)}
        />
      )}
    </li>
  );
});
