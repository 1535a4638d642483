import type { VNode } from 'preact';

interface Props {
  label: string;
  hint: string;
  on: boolean;
  disabled: boolean;
  onToggle: () => void;
}

export function Switch({ label, hint, on, disabled, onToggle }: Props): VNode {
  return (
    <button
      type="button"
      role="switch"
      aria-checked={on}
      aria-disabled={disabled}
      onClick={() => disabled || onToggle()}
      class="flex w-full items-center gap-3 text-left"
    >
      <span class="flex-1 text-small font-semibold">
        {label}
        <span class="block text-caption font-normal text-muted">{hint}</span>
      </span>
      <span
        class={`w-12 shrink-0 rounded-full p-0.5 transition-colors ${on ? 'bg-brand' : 'bg-field'} ${disabled ? 'opacity-50' : ''}`}
      >
        <span class={`block size-6 rounded-full bg-on-brand transition-all ${on ? 'ml-5' : ''}`} />
      </span>
    </button>
  );
}
