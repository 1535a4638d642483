import type { VNode } from 'preact';
import type { CountProps } from './Stepper';

/** A small count in one tap. */
export function NumberButtons({ label, value, max, disabled, onChange }: CountProps): VNode {
  return (
    <div role="group" aria-label={label} class="flex w-full flex-wrap gap-1">
      {Array.from({ length: max }, (_, index) => index + 1).map((number) => (
        <button
          key={number}
          type="button"
          aria-pressed={number === value}
          aria-disabled={disabled}
          onClick={() => disabled || onChange(number)}
          class={`pressable min-h-11 min-w-11 flex-1 rounded-xl font-semibold ${number === value ? 'bg-brand text-on-brand' : 'bg-ink/10'} ${disabled ? 'opacity-40' : ''}`}
        >
          {number}
        </button>
      ))}
    </div>
  );
}
