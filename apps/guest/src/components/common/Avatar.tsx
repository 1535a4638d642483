import type { VNode } from 'preact';

// Written out in full so that Tailwind finds them.
const FILLS = [
  'bg-avatar-0',
  'bg-avatar-1',
  'bg-avatar-2',
  'bg-avatar-3',
  'bg-avatar-4',
  'bg-avatar-5',
  'bg-avatar-6',
  'bg-avatar-7',
];

// The letters are a picture beside the name, so they keep their size when text grows.
const SIZES = {
  chip: 'size-5 text-[10px]',
  row: 'size-11 text-[15px]',
  large: 'size-16 text-[22px]',
};

interface Props {
  initials: string;
  colorIndex: number;
  size: keyof typeof SIZES;
}

export function Avatar({ initials, colorIndex, size }: Props): VNode {
  return (
    <span
      aria-hidden="true"
      data-initials={initials}
      class={`grid shrink-0 place-items-center whitespace-nowrap rounded-full font-semibold leading-none text-on-brand before:content-[attr(data-initials)] ${FILLS[colorIndex]} ${SIZES[size]}`}
    />
  );
}
