/* A line of several keeps room for its controls, whether or not they show. */
.item {
  --band: max(44px, 2.25rem);
}
.item-band {
  @apply mt-2 flex items-center overflow-hidden text-caption text-muted;
  height: var(--band);
}
/* It reaches the card's edges, so that a near miss does not take the claim back. */
.item-controls {
  @apply absolute inset-x-0 bottom-0 box-content flex gap-1.5 px-3 pb-3 pt-1.5;
  height: var(--band);
}
.item-controls > .choice {
  @apply flex-auto px-1.5;
}
.stepper {
  @apply flex shrink-0;
}
.stepper b {
  @apply min-w-7 self-center text-center text-body;
}
.choice {
  @apply grid min-h-11 min-w-11 place-items-center rounded-xl bg-ink/10 text-caption font-semibold;
}
.choice[aria-pressed='true'] {
  @apply bg-brand text-on-brand;
}
.choice[aria-disabled='true'],
.item-answer[aria-disabled='true'] {
  @apply cursor-default opacity-40;
}

.item-alert {
  @apply relative flex items-center rounded-card border border-warning/40 bg-warning-tint py-0.5 pl-3 text-caption text-warning;
  grid-area: 1/1;
}
.item-alert p {
  @apply min-w-0 flex-1 text-ink;
}
.item-alert bdi {
  @apply block truncate font-semibold;
}
.item-answer {
  @apply ml-2 min-h-11 max-w-[6rem] shrink-0 rounded-panel bg-brand px-3 font-semibold text-on-brand;
}

@container (max-width: 15rem) {
  .item {
    --band: calc(50px + max(44px, 2.25rem));
  }
  .item-controls {
    display: grid;
    grid-template: 44px 1fr / auto auto;
  }
  .item-controls .stepper {
    @apply col-span-2 justify-between;
  }
  .item-alert {
    @apply flex-wrap justify-between py-1;
  }
  .item-alert p {
    @apply basis-full pr-3;
  }
  .item-answer {
    @apply ml-0 max-w-[80%];
  }
}
