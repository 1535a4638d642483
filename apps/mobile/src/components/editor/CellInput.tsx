import { memo, type ReactElement } from 'react';
import { cellKey, isBlankRow, type Cell } from '@/forms/contents';
import type { Editor } from '@/hooks/editor/useEditor';
import { say } from '@/i18n';
import { CellBox } from './CellBox';
import { bindField, goOnTo } from './fieldProps';

interface CellInputProps {
  editor: Editor;
  rowId: string;
  cell: Cell;
  /** Counted from one. */
  row: number;
  value: string;
  placeholder: string | undefined;
  state: keyof typeof BORDERS;
  className: string;
  width: number | undefined;
}

const BORDERS = {
  plain: 'border-field focus:border-accent',
  doubtful: 'border-warning focus:border-accent',
  invalid: 'border-danger',
};

const KEYPADS = { name: 'text', quantity: 'numeric', price: 'decimal' } as const;

export const errorIdOf = (rowId: string): string => `item-errors-${rowId}`;

/** Next goes along the row, then down. From the spare row or the last, it goes to the tax. */
function fieldAfter({ form }: Editor, rowId: string, cell: Cell): string {
  const { items } = form.values();
  const index = items.findIndex(({ id }) => id === rowId);
  const [row, below] = [items[index], items[index + 1]];
  if (cell === 'quantity') return cellKey(rowId, 'price');
  if (cell === 'price') return below ? cellKey(below.id, 'name') : 'tax';
  return below || (row && !isBlankRow(row)) ? cellKey(rowId, 'quantity') : 'tax';
}

/** One cell of an item row: narrower than a field, with its label and error left to the row. */
export const CellInput = memo(function CellInput(props: CellInputProps): ReactElement {
  const { editor, rowId, cell, row, value, placeholder, state, className, width } = props;
  return (
    <CellBox
      binding={bindField(editor, cellKey(rowId, cell))}
      onNext={() => goOnTo(editor, fieldAfter(editor, rowId, cell))}
      value={value}
      style={width ? { width } : undefined}
      placeholder={value ? undefined : placeholder}
      inputMode={KEYPADS[cell]}
      aria-label={say(`editor.items.${cell}Of`, { row })}
      aria-invalid={state === 'invalid'}
      aria-describedby={state === 'plain' ? undefined : errorIdOf(rowId)}
      className={`min-h-12 rounded-xl border bg-card px-2 py-0 font-poppins text-[1rem] text-ink focus:border-2 focus:px-[7px] ${BORDERS[state]} ${className}`}
    />
  );
});
