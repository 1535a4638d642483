@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  section button {
    /* A row reached by keyboard stays clear of the total footer. */
    scroll-margin-bottom: 9rem;
  }
  html:has(dialog[open]) {
    overflow: hidden;
  }
  body {
    @apply bg-page text-body text-ink antialiased;
    overflow-wrap: anywhere;
    touch-action: manipulation;
  }
  :focus-visible {
    outline: 3px solid rgb(var(--accent));
    outline-offset: 2px;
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
  .clear-of-home-bar {
    padding-bottom: max(16px, env(safe-area-inset-bottom));
  }
  .lifted {
    box-shadow: 0 0 24px rgb(var(--scrim) / 0.14);
  }
  .rising {
    animation: rise 0.2s ease-out;
  }
}

dialog::backdrop {
  background: rgb(var(--scrim, 0 0 0) / 0.55);
}

@keyframes rise {
  from {
    transform: translateY(24px);
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

/* These widths are in rem, so large text counts as a narrow screen. */
.item-list,
.total-bar {
  container-type: inline-size;
}
@container (max-width: 20rem) {
  /* Names matter more than their avatars. */
  .claimer:not(:only-child) > [data-initials] {
    display: none;
  }
  .claimer:not(:last-child) > :last-child::after {
    content: ',';
  }
}
@container (max-width: 15rem) {
  .stacks-when-tight {
    flex-direction: column;
  }
  .hides-when-tight {
    display: none;
  }
}

/* In a long list, rows far from the screen skip layout and paint. 70px is a one-line row. */
section li:nth-child(n + 13) {
  content-visibility: auto;
  contain-intrinsic-height: auto 70px;
}
section li :focus-visible {
  outline-offset: -3px;
}
