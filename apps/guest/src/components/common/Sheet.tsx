import type { ComponentChildren, VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  onClose: () => void;
  children: ComponentChildren;
}

/** A modal `<dialog>`: the browser traps focus, returns it, and closes on Escape or Android's Back. */
export function Sheet({ label, onClose, children }: Props): VNode {
  const dialog = useRef<HTMLDialogElement>(null);
  const close = (): void => dialog.current?.close();
  useLayoutEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      aria-label={label}
      onClose={onClose}
      onClick={(event) => event.target === dialog.current && close()}
      class="rising mx-auto mb-0 mt-auto max-h-[92%] w-full max-w-lg overscroll-contain rounded-t-panel bg-card text-ink"
    >
      <div class="clear-of-home-bar relative px-6 pt-2.5">
        <div class="mx-auto mb-5 h-1 w-10 rounded-full bg-divider" />
        <IconButton
          label="Close"
          icon="close"
          onPress={close}
          class="absolute right-3 top-4 text-muted"
        />
        {children}
      </div>
    </dialog>
  );
}
