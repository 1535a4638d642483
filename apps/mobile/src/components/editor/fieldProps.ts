import type { RefCallback } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { Editor } from '@/hooks/editor/useEditor';

/** Ties a text input to the form and to the editor's focus order, where it is known by `key`. */
export function fieldProps(
  { form, focus }: Editor,
  key: string,
): TextInputProps & { ref: RefCallback<TextInput> } {
  return {
    ref: (input) => focus.attachInput(key, input),
    onChangeText: (text) => form.type(key, text),
    onFocus: () => focus.focused(key),
    onBlur: () => focus.blurred(key),
    autoComplete: 'off',
    returnKeyType: 'next',
    // Next keeps the keyboard up. Phones read the first prop and the web build the second.
    submitBehavior: 'submit',
    blurOnSubmit: false,
  };
}
