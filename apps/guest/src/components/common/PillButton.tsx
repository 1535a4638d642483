import type { VNode } from 'preact';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: 'min-h-14 bg-brand px-6 text-on-brand',
  compact: 'min-h-11 bg-brand px-5 text-small text-on-brand',
};

interface Props {
  label: string;
  /** Without it, the button submits its form. */
  onPress?: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
}: Props): VNode {
  const inactive = loading || disabled;
  const shownIcon = loading ? 'spinner' : icon;
  return (
    <button
      type={onPress ? 'button' : 'submit'}
      aria-disabled={inactive}
      onClick={(event) => (inactive ? event.preventDefault() : onPress?.())}
      class={`pressable flex items-center justify-center gap-2 rounded-full py-1 font-semibold ${VARIANTS[variant]} ${disabled ? 'opacity-50' : ''}`}
    >
      {shownIcon && <Icon name={shownIcon} />}
      {label}
    </button>
  );
}
