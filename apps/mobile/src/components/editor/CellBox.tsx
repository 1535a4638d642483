import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { NEXT_KEY, type FieldBinding } from './fieldProps';

export interface CellBoxProps {
  binding: FieldBinding;
  onNext: () => void;
  value: string;
  placeholder: string | undefined;
  inputMode: 'text' | 'numeric' | 'decimal';
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
  className: string;
  style: { width: number } | undefined;
}

export function CellBox({ binding, onNext, ...rest }: CellBoxProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      {...binding}
      {...NEXT_KEY}
      {...rest}
      autoCorrect={false}
      onSubmitEditing={onNext}
      placeholderTextColor={palette.hint}
      cursorColor={palette.accent}
    />
  );
}
