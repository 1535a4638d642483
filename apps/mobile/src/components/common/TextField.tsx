import { useId, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Txt } from './Txt';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where a column heading already shows it. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  prefix?: string;
  /** Applies to the whole field: label, box and message. */
  className?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  prefix,
  className = '',
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const note = error || hint;
  const restingBorder = focused ? 'border-accent' : 'border-field';
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && (
        <Txt aria-hidden variant="small" weight="medium">
          {label}
        </Txt>
      )}
      <View
        className={`min-h-14 flex-row items-center rounded-card bg-card ${focused ? 'border-2 px-[15px]' : 'border px-4'} ${error ? 'border-danger' : restingBorder} ${input.editable === false ? 'opacity-60' : ''}`}
      >
        {prefix ? (
          <Txt aria-hidden tone="accent" weight="bold" className="mr-1.5">
            {prefix}
          </Txt>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          placeholderTextColor={palette.hint}
          cursorColor={palette.accent}
          className="min-h-[52px] w-0 flex-1 p-0 font-poppins text-[1rem] text-ink web:outline-none web:placeholder:text-hint web:placeholder-shown:text-ink"
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
      </View>
      {note ? (
        <Txt
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </Txt>
      ) : null}
    </View>
  );
}
