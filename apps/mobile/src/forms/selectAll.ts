import type { TextInput } from 'react-native';
import type { Field } from './fieldFocus';

export function selectAll(field: Field, text: string): void {
  (field as TextInput).setSelection(0, text.length);
}
