import type { ComponentChildren, VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { useWords } from '../../hooks/useWords';
import { catchBack } from '../../platform/backButton';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  /** Keeps its identity while the sheet is open. */
  onClose: () => void;
  children: ComponentChildren;
}

/** A modal sheet, drawn beside the `Frame`. It is no `<dialog>`, which Safari 15 lacks. */
export function Sheet({ label, onClose, children }: Props): VNode {
  const words = useWords();
  const panel = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    const cover = (covered: boolean): void => {
      document.getElementById('frame')?.toggleAttribute('inert', covered);
      document.documentElement.classList.toggle('covered', covered);
    };
    const closeOnEscape = ({ key }: KeyboardEvent): unknown => key === 'Escape' && onClose();
    const releaseBack = catchBack(onClose);
    cover(true);
    addEventListener('keydown', closeOnEscape);
    return () => {
      removeEventListener('keydown', closeOnEscape);
      cover(false);
      releaseBack();
      opener?.focus({ preventScroll: true });
    };
  }, [onClose]);

  useLayoutEffect(() => {
    const element = panel.current!;
    element.scrollTop = 0;
    if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
  }, [label]);

  return (
    <div class="scrim" onClick={(event) => event.target === event.currentTarget && onClose()}>
      <div
        ref={panel}
        role="dialog"
        aria-modal="true"
        aria-label={label}
        tabIndex={-1}
        class="sheet"
      >
        <div class="sticky top-0 z-10 print:hidden">
          <IconButton
            label={words.say('guest.close')}
            icon="close"
            onPress={onClose}
            class="absolute -right-3 top-4 bg-card text-muted"
          />
        </div>
        <div class="mx-auto mb-5 mt-2.5 h-1 w-10 rounded-full bg-divider print:hidden" />
        {children}
      </div>
    </div>
  );
}
