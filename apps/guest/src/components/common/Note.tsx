import type { ComponentChildren, VNode } from 'preact';
import { useWords } from '../../hooks/useWords';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const TONES = { calm: 'bg-tint text-accent', warning: 'bg-warning-tint text-warning' };

interface Props {
  tone: keyof typeof TONES;
  role?: 'alert' | 'status';
  icon?: IconName;
  onDismiss?: () => void;
  children: ComponentChildren;
}

export function Note({ tone, role, icon = 'warning', onDismiss, children }: Props): VNode {
  const words = useWords();
  return (
    <div class={`flex items-center gap-3 rounded-card px-4 py-3 text-small ${TONES[tone]}`}>
      <Icon name={icon} />
      <p role={role} class="min-w-0 flex-1">
        {children}
      </p>
      {onDismiss && (
        <IconButton
          label={words.say('table.alert.dismiss')}
          icon="close"
          class="-m-3"
          onPress={onDismiss}
        />
      )}
    </div>
  );
}
