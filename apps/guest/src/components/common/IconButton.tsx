import type { VNode } from 'preact';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  class?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled,
  class: classes = 'text-muted',
}: Props): VNode {
  return (
    <button
      type="button"
      aria-label={label}
      aria-disabled={disabled}
      onClick={() => disabled || onPress()}
      class={`pressable grid size-11 shrink-0 place-items-center rounded-xl ${disabled ? 'opacity-40' : ''} ${classes}`}
    >
      <Icon name={icon} />
    </button>
  );
}
