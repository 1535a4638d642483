import type { ComponentChildren, VNode } from 'preact';
import { Frame } from '../components/common/Frame';
import { Icon, type IconName } from '../components/common/Icon';
import { useWords } from '../hooks/useWords';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  children?: ComponentChildren;
}

/** Stands in for a bill that cannot be shown. */
export function MessageScreen({ icon, title, text, children }: Props): VNode {
  return (
    <Frame title={useWords().say('guest.title')}>
      <div class="my-auto flex flex-col gap-5 text-balance px-4 pb-20 text-center">
        <span class="mx-auto grid size-20 place-items-center rounded-full bg-tint text-accent">
          <Icon name={icon} class="size-10" />
        </span>
        <div role={text ? 'alert' : 'status'}>
          <h2 class="text-title font-semibold">{title}</h2>
          <p class="mt-2 text-muted">{text}</p>
        </div>
        {children}
      </div>
    </Frame>
  );
}
