import type { VNode } from 'preact';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  class?: string;
}

export function IconButton({ label, icon, onPress, class: classes = 'text-muted' }: Props): VNode {
  return (
    <button
      type="button"
      aria-label={label}
      onClick={onPress}
      class={`pressable grid size-11 shrink-0 place-items-center rounded-xl ${classes}`}
    >
      <Icon name={icon} />
    </button>
  );
}
