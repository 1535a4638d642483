import type { VNode } from 'preact';

const LINES = [
  { y: 36, width: 44, fill: 'fill-brand' },
  { y: 60, width: 32, fill: 'fill-avatar-1' },
  { y: 84, width: 38, fill: 'fill-avatar-2' },
];

/** A receipt whose lines three people have ticked. Short screens give its room to the keyboard. */
export function ReceiptPicture(): VNode {
  return (
    <svg
      viewBox="0 0 220 136"
      aria-hidden="true"
      class="mx-auto mt-2 h-[136px] [@media(max-height:600px)]:hidden"
    >
      <rect x="10" y="26" width="200" height="92" rx="46" class="fill-tint" />
      <g transform="rotate(-4 110 68)" stroke-linecap="round" stroke-linejoin="round">
        <path
          d="M52 18a10 10 0 0 1 10-10h96a10 10 0 0 1 10 10v110l-14.5-8-14.5 8-14.5-8-14.5 8-14.5-8-14.5 8-14.5-8-14.5 8z"
          stroke-width="2"
          class="fill-card stroke-accent"
        />
        {LINES.map(({ y, width, fill }) => (
          <g key={y} transform={`translate(72 ${y})`}>
            <circle r="8.5" class={fill} />
            <path d="m-4 0 3 3 5-6" fill="none" stroke-width="2" class="stroke-on-brand" />
            <path d={`M17 0h${width}M72 0h10`} stroke-width="5" class="stroke-divider" />
          </g>
        ))}
        <path d="M130 105h24" stroke-width="6" class="stroke-accent" />
      </g>
    </svg>
  );
}
