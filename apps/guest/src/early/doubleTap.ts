const SHIELD_MS = 500;

/**
 * Nothing that appears, or changes meaning, under a finger takes its second tap: for a moment, a
 * clear disc lies where the first one fell. A control marked `data-repeats` gets none.
 */
export function shieldDoubleTaps(): void {
  function shield({ detail, target, clientX, clientY }: MouseEvent): void {
    // A key or a script has no finger, and a field's second tap selects its text.
    if (!detail || (target as Element).closest('input, [data-repeats], .tap-shield')) return;
    const disc = document.body.appendChild(document.createElement('div'));
    disc.className = 'tap-shield';
    disc.style.left = `${clientX}px`;
    disc.style.top = `${clientY}px`;
    disc.onmousedown = (event) => event.preventDefault();
    disc.animate(null, SHIELD_MS).onfinish = () => disc.remove();
  }
  addEventListener('click', shield, true);
}
