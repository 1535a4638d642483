import type { Field } from './fieldFocus';

export function selectAll(field: Field): void {
  (field as Field & HTMLInputElement).select();
}
