import type { FieldErrors } from 'react-hook-form';
import type { FlatList, TextInput, View } from 'react-native';
import type { ContentsValues, RowValues } from './contents';

/** Room kept around the focused field, for its label above and its error or next row below. */
const MARGIN = { above: 36, below: 64 };

export const cellKey = (rowId: string, cell: keyof RowValues): string => `${rowId}.${cell}`;

interface FieldAddress {
  key: string;
  rowIndex?: number;
}

const CELLS = ['name', 'quantity', 'price'] as const;
const CHARGES = ['tax', 'tipAmount', 'tipPercent', 'service', 'discount'] as const;

/** The topmost field that has an error. */
export function firstInvalid(
  errors: FieldErrors<ContentsValues>,
  rows: RowValues[],
): FieldAddress | null {
  for (const [rowIndex, row] of rows.entries()) {
    const cell = CELLS.find((name) => errors.items?.[rowIndex]?.[name]);
    if (cell) return { key: cellKey(row.id, cell), rowIndex };
  }
  const key = CHARGES.find((name) => errors[name]);
  return key ? { key } : null;
}

/**
 * Moves focus between the editor's fields and keeps the focused one above the keyboard. The list
 * mounts only the rows near the screen, so a far field takes focus once scrolling has mounted it.
 */
export class FieldFocus {
  private list: FlatList<RowValues> | null = null;
  private viewport: View | null = null;
  private readonly inputs = new Map<string, TextInput>();
  private wanted: FieldAddress | null = null;
  private current: string | null = null;
  private offset = 0;

  attachList = (list: FlatList<RowValues> | null): void => {
    this.list = list;
  };

  attachViewport = (viewport: View | null): void => {
    this.viewport = viewport;
  };

  attachInput(key: string, input: TextInput | null): void {
    if (!input) return void this.inputs.delete(key);
    this.inputs.set(key, input);
    if (this.wanted?.key === key) setTimeout(() => this.moveTo(key));
  }

  moveTo(key: string, rowIndex?: number): void {
    const input = this.inputs.get(key);
    this.wanted = input ? null : { key, rowIndex };
    if (input) input.focus();
    else this.seek();
  }

  focused(key: string): void {
    this.current = key;
    this.wanted = null;
    this.reveal();
  }

  blurred(key: string): void {
    if (this.current === key) this.current = null;
  }

  scrolled(offset: number): void {
    this.offset = offset;
  }

  /** The row has not been measured yet: go to about where it is, then look again. */
  missed = ({ index, averageItemLength }: { index: number; averageItemLength: number }): void => {
    this.list?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => this.seek(), 50);
  };

  reveal = (): void => {
    const input = this.current ? this.inputs.get(this.current) : undefined;
    if (!input) return;
    this.viewport?.measureInWindow((_x, top, _width, height) => {
      input.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
        const below = inputTop + inputHeight + MARGIN.below - (top + height);
        const above = inputTop - MARGIN.above - top;
        const shift = above < 0 ? above : Math.min(Math.max(below, 0), above);
        if (shift !== 0) this.list?.scrollToOffset({ offset: Math.max(this.offset + shift, 0) });
      });
    });
  };

  private seek(): void {
    const index = this.wanted?.rowIndex;
    if (index === undefined || index >= (this.list?.props.data?.length ?? 0)) return;
    this.list?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }
}
