import { LIMITS } from '@receipt-splitting/core';
import { useCallback, useEffect, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { createId } from '@/api/client';
import { blankRow, isBlankRow, lacksSpareRow, type RowValues } from '@/forms/contents';
import type { ContentsForm } from './useContentsEditor';

export interface ItemRows {
  rows: RowValues[];
  full: boolean;
  removeRow: (index: number) => void;
  /** The row removed last, while it can be put back. */
  removed: RowValues | null;
  undoRemove: () => void;
}

/** The item rows, with a spare one added as the last is typed in. */
export function useItemRows({ control, getValues }: ContentsForm): ItemRows {
  const { fields, append, insert, remove } = useFieldArray({
    control,
    name: 'items',
    keyName: 'key',
  });
  const [removed, setRemoved] = useState<{ row: RowValues; index: number } | null>(null);
  const endsBlank = useWatch({
    control,
    name: 'items',
    compute: (rows) => rows.slice(-1).some(isBlankRow),
  });
  const full = fields.length >= LIMITS.items;

  useEffect(() => {
    if (lacksSpareRow(getValues('items'))) append(blankRow(createId()), { shouldFocus: false });
  }, [append, endsBlank, fields.length, getValues]);

  const removeRow = useCallback(
    (index: number) => {
      const row = getValues(`items.${index}`);
      setRemoved(isBlankRow(row) ? null : { row: { ...row }, index });
      remove(index);
    },
    [getValues, remove],
  );

  const undoRemove = () => {
    if (!removed) return;
    if (full && endsBlank) remove(fields.length - 1);
    insert(removed.index, removed.row, { shouldFocus: false });
    setRemoved(null);
  };

  const hasRoom = !full || endsBlank;
  return {
    rows: fields,
    full: !hasRoom,
    removeRow,
    removed: hasRoom ? (removed?.row ?? null) : null,
    undoRemove,
  };
}
