import { useCallback, useEffect, useState, type RefCallback } from 'react';
import { useController, type Control, type FieldPathByValue } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';
import type { ContentsValues, TypedContents } from '@/forms/contents';
import type { FieldFocus } from '@/forms/fieldFocus';

/** A message shown at once would push the next tap's target out from under the finger. */
const CHECK_AFTER_MS = 300;

export type ContentsControl = Control<ContentsValues, unknown, TypedContents>;

export interface BoundField {
  input: TextInputProps & { ref: RefCallback<TextInput> };
  error: string | undefined;
}

/** Binds a text input to the form and to the editor's focus order, where it is known by `key`. */
export function useTextField(
  control: ContentsControl,
  focus: FieldFocus,
  name: FieldPathByValue<ContentsValues, string>,
  key: string = name,
): BoundField {
  const { field, fieldState } = useController({ control, name });
  const ref = useCallback((input: TextInput | null) => focus.attachInput(key, input), [focus, key]);
  // By the time of the check, the row may have moved or gone.
  const [left, setLeft] = useState(false);
  const { onBlur } = field;
  useEffect(() => {
    if (!left) return;
    const timer = setTimeout(() => {
      setLeft(false);
      onBlur();
    }, CHECK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [left, onBlur]);
  return {
    error: fieldState.error?.message,
    input: {
      ref,
      value: field.value,
      onChangeText: field.onChange,
      onFocus: () => focus.focused(key),
      onBlur: () => {
        focus.blurred(key);
        setLeft(true);
      },
      autoComplete: 'off',
      returnKeyType: 'next',
      // Next keeps the keyboard up. Phones read the first prop and the web build the second.
      submitBehavior: 'submit',
      blurOnSubmit: false,
    },
  };
}
