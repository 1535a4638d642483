import type { ComponentChildren, VNode } from 'preact';

interface Props {
  title: string;
  subtitle?: ComponentChildren;
  /** Sits at the header's right. */
  action?: ComponentChildren;
  /** Stays at the foot of the screen while the page scrolls. */
  footer?: ComponentChildren;
  children: ComponentChildren;
}

/** The green header with the panel rising under it. */
export function Frame({ title, subtitle, action, footer, children }: Props): VNode {
  return (
    <div
      id="frame"
      class="mx-auto flex min-h-screen max-w-lg flex-col bg-panel supports-[height:1dvh]:min-h-dvh"
    >
      <header class="flex items-center gap-3 bg-brand px-5 pb-12 pt-5 text-on-brand">
        <div class="min-w-0 flex-1">
          <h1 tabIndex={-1} class="line-clamp-2 text-title font-semibold">
            <bdi>{title}</bdi>
          </h1>
          {subtitle && <p class="text-small">{subtitle}</p>}
        </div>
        {action}
      </header>
      <main class="-mt-7 flex flex-1 flex-col gap-4 rounded-t-panel bg-panel px-4 pb-6 pt-5">
        {children}
      </main>
      {footer && <footer class="sticky bottom-0">{footer}</footer>}
    </div>
  );
}
