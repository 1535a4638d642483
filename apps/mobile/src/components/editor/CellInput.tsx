import { useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { BoundField } from '@/hooks/editor/useTextField';
import { usePalette } from '@/hooks/usePalette';

interface CellInputProps extends TextInputProps {
  label: string;
  field: BoundField;
  /** The id of the row's messages. */
  errorId: string;
  className: string;
}

/** One cell of an item row: narrower than a field, with its label and error left to the row. */
export function CellInput({
  label,
  field,
  errorId,
  className,
  ...rest
}: CellInputProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const border = field.error ? 'border-danger' : focused ? 'border-accent' : 'border-field';
  return (
    <TextInput
      {...field.input}
      {...rest}
      aria-label={label}
      aria-invalid={Boolean(field.error)}
      aria-describedby={field.error ? errorId : undefined}
      placeholderTextColor={palette.hint}
      cursorColor={palette.accent}
      onFocus={(event) => {
        setFocused(true);
        field.input.onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        field.input.onBlur?.(event);
      }}
      className={`min-h-12 rounded-xl bg-card py-0 font-poppins text-[16px] text-ink web:outline-none ${focused ? 'border-2 px-[9px]' : 'border px-2.5'} ${border} ${className}`}
    />
  );
}
