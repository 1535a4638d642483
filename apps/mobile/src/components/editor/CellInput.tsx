import { memo, useMemo, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { cellKey, isBlankRow, type Cell } from '@/forms/contents';
import type { Editor } from '@/hooks/editor/useEditor';
import { editorText as t } from '@/i18n';
import { fieldProps } from './fieldProps';

interface CellInputProps {
  editor: Editor;
  rowId: string;
  cell: Cell;
  /** Counted from one. */
  row: number;
  value: string;
  placeholder: string | undefined;
  state: keyof typeof BORDERS;
  palette: { hint: string; accent: string };
  className: string;
}

const BORDERS = {
  plain: 'border-field focus:border-accent',
  doubtful: 'border-warning focus:border-accent',
  invalid: 'border-danger',
};

const KEYPADS: Record<Cell, TextInputProps> = {
  name: { autoCorrect: false },
  quantity: { inputMode: 'numeric' },
  price: { inputMode: 'decimal' },
};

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
  const { editor, rowId, cell, row, value, placeholder, state, palette, className } = props;
  const bound = useMemo(
    () => ({
      ...fieldProps(editor, cellKey(rowId, cell)),
      ...KEYPADS[cell],
      onSubmitEditing: () => editor.focus.moveTo(fieldAfter(editor, rowId, cell)),
    }),
    [editor, rowId, cell],
  );
  return (
    <TextInput
      {...bound}
      value={value}
      placeholder={placeholder}
      aria-label={t(`items.${cell}Of`, { row })}
      placeholderTextColor={palette.hint}
      cursorColor={palette.accent}
      aria-invalid={state === 'invalid'}
      aria-describedby={state === 'plain' ? undefined : errorIdOf(rowId)}
      className={`min-h-12 rounded-xl border bg-card px-2 py-0 font-poppins text-[16px] text-ink focus:border-2 focus:px-[7px] web:outline-none web:[contain:content] ${BORDERS[state]} ${className}`}
    />
  );
});
