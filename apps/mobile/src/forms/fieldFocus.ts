import type { FlatList, TextInput, View } from 'react-native';
import { createStore } from 'zustand';
import { rowIdOf } from './contents';

export type Field = Pick<TextInput, 'focus' | 'measureInWindow'>;

/** Room kept around the focused field, for its label above and its error or next row below. */
const MARGIN = { above: 36, below: 64 };

/** Anything that moved at once would take the next tap's target from under the finger. */
const LEFT_AFTER_MS = 300;
/** The longest pause between two batches of rows. */
const BATCH_GAP_MS = 1500;

/**
 * Moves focus between the editor's fields and keeps the focused one above the keyboard. The list
 * mounts only the rows near the screen, so a far field takes focus once scrolling has mounted it.
 */
export class FieldFocus {
  /** The field being typed in. It lingers for a moment after that is left. */
  readonly active = createStore<string | null>(() => null);
  private list: FlatList<string> | null = null;
  private viewport: View | null = null;
  private readonly inputs = new Map<string, Field>();
  private wanted: string | null = null;
  private current: string | null = null;
  private offset = 0;
  private chasingUntil = 0;

  constructor(private readonly onLeft: (key: string) => void) {}

  attachList = (list: FlatList<string> | null): void => {
    this.list = list;
  };

  attachViewport = (viewport: View | null): void => {
    this.viewport = viewport;
  };

  attachInput(key: string, input: Field | null): void {
    if (!input) return void this.inputs.delete(key);
    this.inputs.set(key, input);
    if (this.wanted === key) setTimeout(() => this.moveTo(key));
  }

  /** Gives the field, if it is mounted. */
  moveTo(key: string): Field | undefined {
    const input = this.inputs.get(key);
    this.wanted = input ? null : key;
    this.chasingUntil = rowIdOf(key) ? 0 : Date.now() + BATCH_GAP_MS;
    if (input) input.focus();
    else this.seek();
    return input;
  }

  focused(key: string): void {
    this.current = key;
    this.wanted = null;
    this.active.setState(key);
    this.reveal();
  }

  blurred(key: string): void {
    if (this.current === key) this.current = null;
    setTimeout(() => {
      if (this.current === null) this.active.setState(null);
      if (this.current !== key) this.onLeft(key);
    }, LEFT_AFTER_MS);
  }

  /** Scrolls to a row, and leaves the keyboard down. */
  showRow(id: string): void {
    const index = Array.from(this.list?.props.data ?? []).indexOf(id);
    if (index >= 0) this.list?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  }

  scrolled(offset: number): void {
    this.offset = offset;
  }

  /** The row has not been measured yet: go to about where it is, then look again. */
  missed = ({ index, averageItemLength }: { index: number; averageItemLength: number }): void => {
    this.list?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => this.seek(), 50);
  };

  /** Rows that mount late push down a field below them, so the view goes after it. */
  grown = (): void => {
    if (Date.now() > this.chasingUntil) return;
    this.chasingUntil = Date.now() + BATCH_GAP_MS;
    this.reveal(false);
  };

  letGo = (): void => {
    this.chasingUntil = 0;
  };

  reveal = (animated = true): void => {
    const input = this.current ? this.inputs.get(this.current) : undefined;
    if (!input) return;
    this.viewport?.measureInWindow((_x, top, _width, height) => {
      input.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
        const below = inputTop + inputHeight + MARGIN.below - (top + height);
        const above = inputTop - MARGIN.above - top;
        const shift = above < 0 ? above : Math.min(Math.max(below, 0), above);
        if (shift !== 0)
          this.list?.scrollToOffset({ offset: Math.max(this.offset + shift, 0), animated });
      });
    });
  };

  private seek(): void {
    if (this.wanted) this.showRow(rowIdOf(this.wanted));
  }
}
