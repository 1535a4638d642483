@import './fonts.css';
@import './reset.css';
@import './avatar.css';
@import './itemCard.css';
@import './itemControls.css';
@import './sheet.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  section button {
    /* A row reached by keyboard stays clear of the total footer. */
    scroll-margin-bottom: 9rem;
  }
  body {
    @apply bg-page font-sans text-body text-ink antialiased;
    overflow-wrap: anywhere;
    touch-action: manipulation;
  }
  :focus-visible {
    outline: 3px solid rgb(var(--accent));
    outline-offset: 2px;
  }
  [data-waiting]:not([data-mark]) {
    opacity: 0.5;
  }
  [tabindex='-1']:focus-visible {
    outline: none;
  }
}

@layer components {
  .pressable {
    transition: transform 0.12s;
  }
  .pressable:active:not([aria-disabled='true']) {
    transform: scale(0.96);
  }
  .section-label {
    @apply text-caption font-semibold uppercase tracking-widest text-muted;
  }
  .section-label:lang(hi) {
    letter-spacing: 0;
  }
  /* It never wraps, so a narrow screen caps its size, and a long one is smaller. */
  .large-amount {
    @apply whitespace-nowrap font-semibold leading-tight;
    font-size: min(2rem, 10vw);
  }
  .large-amount[data-long] {
    font-size: min(1.5rem, 6.5vw);
  }
  .total-bar {
    @apply rounded-t-panel bg-card px-6 pt-4;
    padding-bottom: max(16px, env(safe-area-inset-bottom));
    box-shadow: 0 0 24px rgb(var(--scrim) / 0.14);
  }
  .footer-notes > * {
    @apply mx-3 mb-2;
    box-shadow: 0 0 12px 4px rgb(var(--panel));
  }
  /* Large text must leave some of the bill in view. */
  .footer-notes p {
    font-size: min(0.875rem, 6vw);
    line-height: 1.4;
  }
  .progress-text {
    @apply max-w-full truncate text-caption;
  }
  .claimed-bar {
    @apply block h-1.5 w-full appearance-none overflow-hidden rounded-full bg-ink/10;
  }
  .claimed-bar::-webkit-progress-bar {
    background: none;
  }
  .claimed-bar::-webkit-progress-value {
    @apply bg-accent;
  }
  .claimed-bar::-moz-progress-bar {
    @apply bg-accent;
  }
  /* It is usually off the screen, where every claim would otherwise lay it out again. */
  .person-line {
    content-visibility: auto;
    contain-intrinsic-height: auto 68px;
  }
  .person-line :focus-visible {
    outline-offset: -3px;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}

/* These widths are in rem, so large text counts as a narrow screen. */
.item-list,
.total-bar {
  container-type: inline-size;
}
@container (max-width: 15rem) {
  .stacks-when-tight {
    flex-direction: column;
  }
  .progress-text {
    @apply h-[2rem] whitespace-normal;
  }
  .hides-when-tight {
    display: none;
  }
}

.tap-shield {
  @apply z-20 -m-8 size-16 rounded-full;
  position: fixed;
}
