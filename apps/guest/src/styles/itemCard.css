/* There can be 200 rows, so each has few elements and draws its icons with borders and gradients. */
.item {
  @apply relative mb-2 grid rounded-card;
  grid-template-columns: 100%;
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
  @apply flex flex-col rounded-card border border-divider bg-card py-3 pl-3 pr-11 text-left;
  grid-area: 1/1;
}
.item-toggle > * {
  width: 100%;
}
.item-toggle[aria-checked='true'] {
  @apply border-accent/40 bg-tint;
}
.item-toggle[aria-disabled='true'] {
  cursor: default;
}

/* A long price drops below the name rather than squeeze it. */
.item-line {
  @apply flex flex-wrap justify-between gap-x-3;
}
.item-line bdi {
  @apply w-[6rem] max-w-full grow;
}
.item-line b {
  @apply max-w-full shrink-0;
}
.item-note {
  @apply text-caption text-accent;
}
.item-claims {
  @apply mt-0.5 flex whitespace-pre text-caption text-muted;
  line-height: 1.25rem;
}
.item-claimers {
  display: contents;
}
.item-remark {
  @apply ml-auto h-[1.25rem] min-w-0 max-w-full truncate pl-2 text-accent;
}
.item-warning {
  @apply font-semibold text-warning;
}
/* Names give way first. Their "(2)" and counts never do. */
.claimer {
  @apply truncate;
  flex-shrink: 1000000;
  min-width: 1.75em;
}
.claimer:not(:first-child) {
  @apply ml-2;
}
/* "+2" is small to the eye, and 44 wide to a thumb. It leaves the name's line to the tap that claims. */
[data-opens] {
  @apply relative ml-1.5 cursor-pointer rounded-full bg-ink/10 px-1.5 font-semibold text-ink;
}
[data-opens]::before {
  content: '';
  position: absolute;
  inset: 0 -10px -12px;
}
.claimer::before {
  @apply mr-1 align-top;
  margin-top: calc(0.625rem - 10px);
}
/* Counts and "+2" leave room for the names or for their avatars. */
.item-claimers:has(.claimer-suffix):has([data-opens]) .claimer::before {
  display: none;
}

[data-mark] {
  padding-left: 52px;
}
[data-mark]::before,
[data-mark]::after,
.item-options::before {
  content: '';
  position: absolute;
  top: 0;
  bottom: calc(100% - 72px);
  margin: auto;
}
[data-mark]::before {
  @apply left-3 size-7 rounded-full text-muted;
  border: 1.5px solid;
}
[data-mark='free']::before {
  background:
    linear-gradient(currentColor 0 0) 50% / 11px 1.5px no-repeat,
    linear-gradient(currentColor 0 0) 50% / 1.5px 11px no-repeat;
}
[data-mark='free'][aria-disabled='false']::before {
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
[data-mark='slow']::before,
[data-mark][data-waiting]::before {
  @apply animate-spin border-2 text-accent;
  background: none;
  border-top-color: transparent;
}
/* The tick. */
[data-mark='mine']:not([data-waiting])::after {
  left: 23px;
  width: 7px;
  height: 12px;
  border: solid rgb(var(--on-brand));
  border-width: 0 2px 2px 0;
  transform: translateY(-1px) rotate(45deg);
}

.item-options {
  @apply absolute right-0 top-0 h-[72px] w-11 rounded-card text-muted;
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
  .claimer::before {
    display: none;
  }
  .item-claims {
    width: calc(100% + 32px);
  }
  .item-options::before {
    bottom: 24px;
  }
}
@container (max-width: 15rem) {
  .item-line,
  .item-claims {
    flex-direction: column;
  }
  .item-claimers {
    @apply flex h-[1.25rem];
  }
  .item-remark {
    @apply ml-0 pl-0;
  }
  .item-line bdi {
    width: auto;
  }
}
