import type { VNode } from 'preact';
import { Icon } from './Icon';

const VARIANTS = {
  primary: 'min-h-14 bg-brand px-6 text-on-brand',
  danger: 'min-h-14 border border-danger px-6 text-danger',
  outline: 'min-h-14 border border-field px-6',
  quiet: 'min-h-11 bg-ink/5 px-4 text-small',
  compact: 'min-h-11 bg-brand px-5 text-small text-on-brand',
};

interface Props {
  label: string;
  /** Without it, the button submits its form. */
  onPress?: () => void;
  variant?: keyof typeof VARIANTS;
  loading?: boolean;
  disabled?: boolean;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  loading,
  disabled,
}: Props): VNode {
  const inactive = loading || disabled;
  return (
    <button
      type={onPress ? 'button' : 'submit'}
      aria-disabled={inactive}
      onClick={(event) => (inactive ? event.preventDefault() : onPress?.())}
      class={`pressable flex items-center justify-center gap-2 rounded-panel py-1 font-semibold ${VARIANTS[variant]} ${disabled ? 'opacity-50' : ''}`}
    >
      {loading && <Icon name="spinner" />}
      {label}
    </button>
  );
}
