import { createFormControl, type Control } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import {
  blankRow,
  isAmountKey,
  isBlankRow,
  lacksSpareRow,
  rowIdOf,
  type AdjustmentValues,
  type BillField,
  type Cell,
  type ContentsValues,
  type RowValues,
} from './contents';
import { insertRow, removeRow, switchCurrency, type Edit } from './edits';
import { priceText, readAmount } from './notation';
import { readContents, type Phrase, type Reading } from './readContents';

export interface Undo {
  message: Phrase;
  revert: Edit;
}

/** All that follows from the values. Nothing here is kept beyond its cause. */
export interface FormView {
  reading: Reading;
  rowIds: string[];
  rows: ReadonlyMap<string, RowValues>;
  adjustments: AdjustmentValues[];
  /** In characters, with any sum worked out. */
  longestPrice: number;
  doubtfulRows: number;
  /** The keys of the problems on show: a field's appears once it is left, or on saving. */
  shown: ReadonlySet<string>;
  /** A save was stopped by a problem that is still there. */
  blocked: boolean;
  /** Latest last. */
  undos: Undo[];
}

export interface EditForm {
  control: Control<ContentsValues>;
  view: StoreApi<FormView>;
  /** For handlers: the view, brought up to date. What renders reads `view` or watches `control`. */
  current(): FormView;
  values(): ContentsValues;
  /** A field's text, by its key. */
  text(key: string): string;
  type(key: string, text: string): void;
  /** Types without reading the whole bill again: the view stays behind until `current` is called. */
  keyIn(key: string, text: string): void;
  change(edit: Edit, undo?: Undo): void;
  removeRow(id: string): void;
  setCurrency(currency: string): void;
  undo(): void;
  forgetUndos(): void;
  /** Works out a sum typed in the field, or shows the field's problem. */
  leave(key: string): void;
  /** Shows every problem, and gives the key of the topmost. */
  checkAll(): string | undefined;
  /** Starts again from these values, with nothing to undo. */
  restart(values: ContentsValues): void;
}

/** The editor's fields, held by react-hook-form, and their reading. */
export function createEditForm(
  initial: ContentsValues,
  locale: string,
  createId: () => string,
): EditForm {
  const withSpareRow = (values: ContentsValues): ContentsValues =>
    lacksSpareRow(values.items)
      ? { ...values, items: [...values.items, blankRow(createId())] }
      : values;
  const defaultValues = withSpareRow(initial);
  const form = createFormControl<ContentsValues>({ defaultValues });
  let lastSwitch: { from: ContentsValues; result: Reading } | undefined;

  function derive(values: ContentsValues, old?: FormView): FormView {
    const reading = readContents(values, locale);
    const rowIds = values.items.map(({ id }) => id);
    const dearest = Math.max(0, ...reading.contents.items.map(({ priceCents }) => priceCents));
    const shown = new Set([...(old?.shown ?? [])].filter((key) => reading.problems.has(key)));
    return {
      reading,
      rowIds: old && shallow(old.rowIds, rowIds) ? old.rowIds : rowIds,
      // Copies, because react-hook-form changes its rows in place.
      rows: new Map(values.items.map((row) => [row.id, { ...row }])),
      adjustments: values.adjustments,
      longestPrice: priceText(dearest, reading.notation).length,
      doubtfulRows: values.items.filter((row) => row.doubtful).length,
      shown,
      blocked: Boolean(old?.blocked) && shown.size > 0,
      undos: old?.undos ?? [],
    };
  }

  const view = createStore(() => derive(defaultValues));
  let behind = false;
  form.subscribe({ formState: { values: true }, callback: () => (behind = true) });

  function current(): FormView {
    if (behind) {
      behind = false;
      view.setState((old) => derive(form.getValues(), old));
    }
    return view.getState();
  }

  function change(edit: Edit, undo?: Undo): void {
    const { reading } = current();
    form.setValues(withSpareRow(edit(form.getValues(), reading)));
    const { undos } = current();
    if (undo) view.setState({ undos: [...undos, undo] });
  }

  function show(keys: string[]): void {
    const { shown, reading } = current();
    const fresh = keys.filter((key) => reading.problems.has(key) && !shown.has(key));
    if (fresh.length > 0) view.setState({ shown: new Set([...shown, ...fresh]) });
  }
  const problemKeys = (): string[] => [...current().reading.problems.keys()];
  const indexOf = (id: string): number => view.getState().rowIds.indexOf(id);

  /** Null for a row that has gone. */
  function pathOf(key: string): BillField | `items.${number}.${Cell}` | null {
    const [id = '', cell] = key.split('.');
    if (!cell) return key as BillField;
    return indexOf(id) < 0 ? null : `items.${indexOf(id)}.${cell as Cell}`;
  }

  function keyIn(key: string, text: string): void {
    const path = pathOf(key);
    if (!path) return;
    form.setValue(path, text);
    const row = indexOf(rowIdOf(key));
    if (form.getValues('items')[row]?.doubtful) form.setValue(`items.${row}.doubtful`, false);
    if (lacksSpareRow(form.getValues('items'))) change((values) => values);
  }

  return {
    control: form.control,
    view,
    current,
    values: () => form.getValues(),
    text(key) {
      const path = pathOf(key);
      return path ? form.getValues(path) : '';
    },
    type(key, text) {
      keyIn(key, text);
      current();
    },
    keyIn,
    change,
    removeRow(id) {
      const index = indexOf(id);
      const row = form.getValues('items')[index];
      if (!row) return;
      const name = row.name.trim();
      const message: Phrase = name
        ? { sentence: 'editor.items.removed', values: { name } }
        : { sentence: 'editor.items.removedUnnamed' };
      const revert = insertRow({ ...row }, index);
      change(removeRow(id), isBlankRow(row) ? undefined : { message, revert });
    },
    setCurrency(currency) {
      // A switch may round, so one that follows another starts from before the first.
      const untouched = lastSwitch?.result === current().reading;
      const from = untouched && lastSwitch ? lastSwitch.from : form.getValues();
      change(() => switchCurrency(currency)(from, readContents(from, locale)));
      lastSwitch = { from, result: current().reading };
      if (from.items.some((row) => !isBlankRow(row))) show(problemKeys());
    },
    undo() {
      const { undos } = current();
      const last = undos[undos.length - 1];
      view.setState({ undos: undos.slice(0, -1) });
      if (last) change(last.revert);
    },
    forgetUndos: () => view.setState({ undos: [] }),
    leave(key) {
      const path = pathOf(key);
      const { notation } = current().reading;
      const typed = path && isAmountKey(key) ? form.getValues(path) : '';
      const result = /[+*x×]/.test(typed) && readAmount(typed, notation);
      if (path && result && result.ok) form.setValue(path, priceText(result.cents, notation));
      show([key]);
    },
    checkAll() {
      const keys = problemKeys();
      show(keys);
      view.setState({ blocked: keys.length > 0 });
      return keys[0];
    },
    restart(values) {
      change(() => values);
      view.setState({ undos: [] });
    },
  };
}
