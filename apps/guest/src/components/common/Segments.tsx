import type { VNode } from 'preact';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): VNode {
  return (
    <div role="group" aria-label={label} class="flex flex-wrap rounded-panel bg-ink/5 p-0.5">
      {options.map((option) => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
          class={`pressable min-h-11 flex-auto rounded-full px-4 text-small font-semibold ${option.value === value ? 'bg-brand text-on-brand' : 'text-muted'}`}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
