import type { VNode } from 'preact';

/** Outlines on a 24-unit grid, after Heroicons (MIT). */
const PATHS = {
  check: 'm4.5 12.75 6 6 9-13.5',
  plus: 'M12 4.5v15m7.5-7.5h-15',
  minus: 'M5 12h14',
  close: 'M6 18 18 6M6 6l12 12',
  chevron: 'm8.25 4.5 7.5 7.5-7.5 7.5',
  spinner: 'M12 3a9 9 0 1 0 9 9',
  copy: 'M16 8V6a2 2 0 0 0-2-2H6a2 2 0 0 0-2 2v8a2 2 0 0 0 2 2h2m2-8h8a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2h-8a2 2 0 0 1-2-2v-8a2 2 0 0 1 2-2Z',
  lock: 'M16.5 10.5V6.75a4.5 4.5 0 1 0-9 0v3.75M7 21.5h10a2.5 2.5 0 0 0 2.5-2.5v-6a2.5 2.5 0 0 0-2.5-2.5H7A2.5 2.5 0 0 0 4.5 13v6A2.5 2.5 0 0 0 7 21.5Z',
  warning: 'M12 8v4.75m9-.75a9 9 0 1 1-18 0 9 9 0 0 1 18 0Zm-9 4h.01',
  people:
    'M9 11.5a3.5 3.5 0 1 0 0-7 3.5 3.5 0 0 0 0 7ZM2.5 19.5a6.5 5 0 0 1 13 0M16 5a3.2 3.2 0 0 1 0 6m2.5 4c1.8.9 3 2.5 3 4.5',
  globe: 'M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18',
  receipt: 'M5 3h14v18l-3.5-2-3.5 2-3.5-2L5 21ZM9 8.5h6M9 13h4',
};

export type IconName = keyof typeof PATHS;

export function Icon({
  name,
  class: classes = 'size-5',
}: {
  name: IconName;
  class?: string;
}): VNode {
  return (
    <svg
      viewBox="0 0 24 24"
      aria-hidden="true"
      fill="none"
      stroke="currentColor"
      stroke-width={name === 'check' ? 2.5 : 1.75}
      stroke-linecap="round"
      stroke-linejoin="round"
      class={`shrink-0 ${name === 'spinner' ? 'animate-spin' : ''} ${classes}`}
    >
      <path d={PATHS[name]} />
    </svg>
  );
}
