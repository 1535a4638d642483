/* There can be 200 rows, so each has few elements and draws its icons with borders and gradients. */
.item {
  @apply relative mb-2 rounded-card;
  contain: content;
}
/* Rows far from the screen skip layout and paint. 72px is a row whose name fits one line. */
.item:nth-child(n + 11) {
  content-visibility: auto;
  contain-intrinsic-height: auto 72px;
}
.item :focus-visible {
  outline-offset: -3px;
}

.item-toggle {
  @apply block w-full rounded-card border border-divider bg-card py-3 pl-3 pr-11 text-left;
}
.item-toggle[aria-checked='true'] {
  @apply border-accent/40 bg-tint;
}
.item-toggle[aria-disabled='true'] {
  cursor: default;
}

.item-line {
  @apply flex justify-between gap-x-3;
}
/* A long price drops below the name rather than squeeze it. */
.item-line:first-child {
  @apply flex-wrap;
}
.item-line bdi {
  @apply w-[6rem] max-w-full grow;
}
.item-line b {
  @apply max-w-full shrink-0;
}
.item-claims {
  @apply mt-0.5 gap-x-2 whitespace-nowrap text-caption text-muted;
  line-height: 1.25rem;
}
.item-claimers {
  @apply flex h-[1.25rem] min-w-0 max-w-full gap-2;
}
.item-remark {
  @apply h-[1.25rem] max-w-full shrink-0 truncate text-accent;
}
.claimer {
  @apply min-w-5 truncate;
}
.claimer::before {
  @apply mr-1 align-top;
  margin-top: calc(0.625rem - 10px);
}

[data-mark] {
  padding-left: 52px;
}
[data-mark]::before,
[data-mark]::after,
.item-options::before {
  content: '';
  position: absolute;
  inset-block: 0;
  margin: auto;
}
[data-mark]::before {
  @apply left-3 size-7 rounded-full text-muted;
  border: 1.5px solid;
}
[data-mark='free']::before,
[data-mark='paused']::before {
  background:
    linear-gradient(currentColor 0 0) 50% / 11px 1.5px no-repeat,
    linear-gradient(currentColor 0 0) 50% / 1.5px 11px no-repeat;
}
[data-mark='free']::before {
  @apply text-accent;
}
[data-mark='nobody']::before {
  border-style: dashed;
}
[data-mark='mine']::before {
  @apply border-0 bg-brand;
}
[data-mark='taken']::before {
  @apply border-0 bg-ink/10;
}
[data-mark='slow']::before {
  @apply animate-spin border-2 text-accent;
  border-top-color: transparent;
}
/* The tick. */
[data-mark='mine']::after {
  left: 23px;
  width: 7px;
  height: 12px;
  border: solid rgb(var(--on-brand));
  border-width: 0 2px 2px 0;
  transform: translateY(-1px) rotate(45deg);
}

.item-options {
  @apply absolute inset-y-0 right-0 w-11 rounded-card text-muted;
}
.item-options:active {
  @apply bg-ink/10;
}
/* Three dots. */
.item-options::before {
  inset-inline: 0;
  width: 3px;
  height: 3px;
  border-radius: 50%;
  background: currentColor;
  box-shadow:
    0 -5px,
    0 5px;
}

/* These widths are in rem, so large text counts as a narrow screen. */
@container (max-width: 20rem) {
  /* Names matter more than their avatars. */
  .claimer:not(:only-child)::before {
    display: none;
  }
  .claimer:not(:last-child)::after {
    content: ',';
  }
}
@container (max-width: 15rem) {
  .item-line {
    flex-direction: column;
  }
  .item-line bdi {
    width: auto;
  }
}
