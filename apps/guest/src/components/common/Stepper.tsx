import type { VNode } from 'preact';
import { IconButton } from './IconButton';

export interface CountProps {
  label: string;
  value: number;
  max: number;
  disabled: boolean;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, max, disabled, onChange }: CountProps): VNode {
  return (
    <div role="group" aria-label={label} class="mx-auto flex items-center">
      <IconButton
        label="Fewer"
        icon="minus"
        class="bg-ink/10"
        disabled={disabled || value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <span aria-live="polite" class="min-w-10 text-center text-heading font-semibold">
        {value}
      </span>
      <IconButton
        label="More"
        icon="plus"
        class="bg-ink/10"
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </div>
  );
}
