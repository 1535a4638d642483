import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { PillButton, Txt } from '@/components/common';
import { ALL_ROWS, cellKey, isBlankRow, type Cell } from '@/forms/contents';
import type { FormView } from '@/forms/editForm';
import { patchRow, rowToDiscount } from '@/forms/edits';
import type { Columns } from '@/hooks/editor/useColumns';
import type { Editor } from '@/hooks/editor/useEditor';
import { problemText } from '@/hooks/editor/useProblem';
import { say } from '@/i18n';
import { CellInput, errorIdOf } from './CellInput';
import { RowButtons } from './RowButtons';

interface ItemFieldsProps {
  editor: Editor;
  columns: Columns;
  id: string;
  index: number;
  last: boolean;
  /** The buttons follow the list's first paint. */
  buttons: boolean;
  /** Zero as this currency writes it. */
  zero: string;
  onAdjust: (adjustmentId: string) => void;
}

const SIDE_BY_SIDE = { row: 'pt-2', name: 'w-0 flex-1', quantity: 'w-11', price: '' };
const STACKED = {
  row: 'flex-wrap pt-4',
  name: 'mr-4 shrink basis-full',
  quantity: 'w-14',
  price: 'w-0 flex-1',
};

type Trouble = Partial<Record<Cell, string>> & { negative?: boolean };
const NO_TROUBLE: Trouble = {};

/** It runs for every mounted row on every keystroke. */
function troubleOf(view: FormView, id: string, index: number): Trouble {
  const { problems } = view.reading;
  if (problems.size === 0) return NO_TROUBLE;
  const textOf = (cell: Cell) => problemText(view, cellKey(id, cell));
  const trouble = {
    name: textOf('name') ?? (index === 0 ? problemText(view, ALL_ROWS) : undefined),
    quantity: textOf('quantity'),
    price: textOf('price'),
    negative: problems.get(cellKey(id, 'price'))?.sentence === 'editor.invalid.negativePrice',
  };
  return Object.values(trouble).some(Boolean) ? trouble : NO_TROUBLE;
}

export const ItemFields = memo(function ItemFields(props: ItemFieldsProps): ReactElement | null {
  const { editor, columns, id, index, last, buttons, zero, onAdjust } = props;
  const { form } = editor;
  const typed = useStore(
    form.view,
    useShallow(({ rows }) => rows.get(id)),
  );
  const { negative, ...errors } = useStore(
    form.view,
    useShallow((view) => troubleOf(view, id, index)),
  );
  if (!typed) return null;

  const row = index + 1;
  const layout = columns.stacked ? STACKED : SIDE_BY_SIDE;
  const priceWidth = columns.stacked ? undefined : columns.priceWidth(typed.price.length);
  const bare = !buttons || (last && isBlankRow(typed));
  const messages = Object.values(errors).filter(Boolean);
  const input = (
    cell: Cell,
    placeholder: string | undefined,
    className: string,
    width?: number,
  ) => (
    <CellInput
      editor={editor}
      rowId={id}
      cell={cell}
      row={row}
      value={typed[cell]}
      placeholder={placeholder}
      state={errors[cell] ? 'invalid' : typed.doubtful ? 'doubtful' : 'plain'}
      className={className}
      width={width}
    />
  );

  return (
    <>
      <View className={`flex-row items-center gap-1 pl-4 ${layout.row}`}>
        {input('name', last ? say('editor.items.nameHint') : undefined, layout.name)}
        {input('quantity', '1', `text-center ${layout.quantity}`)}
        {input('price', zero, `text-right ${layout.price} ${bare ? 'mr-[88px]' : ''}`, priceWidth)}
        {!bare && <RowButtons form={form} id={id} row={row} />}
      </View>
      {messages.length > 0 && (
        <Txt
          id={errorIdOf(id)}
          role="alert"
          variant="caption"
          tone="danger"
          className="pl-4 pr-3 pt-1"
        >
          {messages.join('\n')}
        </Txt>
      )}
      {negative && (
        <PillButton
          variant="plain"
          label={say('editor.items.toDiscount')}
          className="ml-1 self-start"
          onPress={() => {
            form.change(rowToDiscount(id));
            onAdjust(id);
          }}
        />
      )}
      {typed.doubtful && messages.length === 0 && (
        <View className="flex-row items-center pl-4">
          <Txt id={errorIdOf(id)} variant="caption" tone="warning" className="flex-1">
            {say('editor.scanned.checkRow')}
          </Txt>
          <PillButton
            variant="plain"
            label={say('editor.scanned.rowRight')}
            aria-label={say('editor.scanned.rowRightOf', { row })}
            onPress={() => form.change(patchRow(id, { doubtful: false }))}
          />
        </View>
      )}
    </>
  );
});
