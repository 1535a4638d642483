.covered {
  overflow: hidden;
}
.scrim {
  @apply inset-0 z-10 flex items-end justify-center;
  position: fixed;
  background: rgb(var(--scrim) / 0.55);
}
.sheet {
  @apply max-h-[92%] w-full max-w-lg overflow-y-auto overscroll-contain rounded-t-panel bg-card px-6;
  padding-bottom: max(16px, env(safe-area-inset-bottom));
  animation: rise 0.2s ease-out;
}
@keyframes rise {
  from {
    transform: translateY(24px);
  }
}

.amount-lines {
  @apply py-2 text-small;
}
.amount-lines li {
  @apply flex flex-wrap justify-between gap-x-3 py-1.5;
}
.amount-lines span {
  @apply flex-1 basis-[7rem];
}
.amount-lines small {
  @apply block text-caption text-muted;
}

/* With a sheet open, the sheet alone is printed, without its buttons. */
@media print {
  .covered {
    overflow: visible;
  }
  .covered body {
    background: none;
  }
  .covered #frame,
  .sheet button,
  .sheet [data-initials] {
    display: none;
  }
  .scrim {
    position: static;
    display: block;
    background: none;
  }
  .sheet {
    @apply mx-auto max-h-none max-w-2xl overflow-visible pt-8;
    animation: none;
  }
  .amount-lines li {
    @apply py-0.5;
    break-inside: avoid;
  }
  .amount-lines small {
    @apply ml-1 inline;
  }
}
