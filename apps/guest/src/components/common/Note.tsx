import type { ComponentChildren, VNode } from 'preact';
import { Icon, type IconName } from './Icon';

const TONES = { calm: 'bg-tint text-accent', warning: 'bg-warning-tint text-warning' };

interface Props {
  tone: keyof typeof TONES;
  icon?: IconName;
  children: ComponentChildren;
}

export function Note({ tone, icon = 'warning', children }: Props): VNode {
  return (
    <p class={`flex items-center gap-3 rounded-card px-4 py-3 text-small ${TONES[tone]}`}>
      <Icon name={icon} />
      <span>{children}</span>
    </p>
  );
}
