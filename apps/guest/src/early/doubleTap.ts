const SHIELD_MS = 500;

/**
 * Nothing that appears, or changes meaning, under a finger takes its second tap: for a moment, a
 * clear disc lies where the first one fell. It passes taps on only to a stepper's button, marked
 * `data-repeats`, that took the first.
 */
export function shieldDoubleTaps(): void {
  let repeater: HTMLElement | null = null;

  function shield({ detail, target, clientX, clientY }: MouseEvent): void {
    const element = target as Element;
    // A key or a script has no finger, and a field's second tap selects its text.
    if (!detail || element.matches('input')) return;
    if (!element.matches('.tap-shield')) repeater = element.closest('[data-repeats]');
    else if (repeater?.isConnected) repeater.click();
    else return;

    const disc = document.body.appendChild(document.createElement('div'));
    disc.className = 'tap-shield';
    disc.style.left = `${clientX}px`;
    disc.style.top = `${clientY}px`;
    // A listener of its own also makes it a target for Safari's clicks.
    disc.onmousedown = (event) => event.preventDefault();
    disc.animate(null, SHIELD_MS).onfinish = () => disc.remove();
  }

  addEventListener('click', shield, true);
}
