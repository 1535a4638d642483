import type { RefCallback } from 'react';
import type { TextInputProps } from 'react-native';
import { afterPaint } from '@/config/afterPaint';
import type { Field } from '@/forms/fieldFocus';
import { selectAll } from '@/forms/selectAll';
import type { Editor } from '@/hooks/editor/useEditor';

export interface FieldBinding {
  ref: RefCallback<Field>;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}

/** Ties a text input to the form and to the editor's focus order, where it is known by `key`. */
export function bindField({ form, sync, focus }: Editor, key: string): FieldBinding {
  return {
    ref: (input) => focus.attachInput(key, input),
    onChangeText(text) {
      const { status, unsaved } = sync.state.getState();
      // From an open bill's first change on, leaving asks first.
      if (status === 'open' && !unsaved) return form.type(key, text);
      // The character is painted first. The totals and the device's copy follow it.
      form.keyIn(key, text);
      afterPaint(form.current);
    },
    onFocus: () => focus.focused(key),
    onBlur: () => focus.blurred(key),
  };
}

/** As Tab does, selects what the field holds, so that typing replaces it. */
export function goOnTo({ form, focus }: Editor, key: string): void {
  const field = focus.moveTo(key);
  if (field) selectAll(field, form.text(key));
}

export const NEXT_KEY: TextInputProps = {
  autoComplete: 'off',
  returnKeyType: 'next',
  // Next keeps the keyboard up. Phones read the first prop and the web build the second.
  submitBehavior: 'submit',
  blurOnSubmit: false,
};
