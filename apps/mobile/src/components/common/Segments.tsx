import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Txt } from './Txt';

export interface SegmentsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for screen readers. */
  label?: string;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full border border-divider bg-card p-1"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-full px-2 web:min-w-min active:opacity-70 ${chosen ? 'bg-brand' : ''}`}
          >
            <Txt
              variant="small"
              weight={chosen ? 'bold' : 'medium'}
              tone={chosen ? 'onBrand' : 'muted'}
              className="text-center"
            >
              {option.label}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}
