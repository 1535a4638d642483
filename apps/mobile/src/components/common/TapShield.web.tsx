import { useEffect, type ReactNode } from 'react';
import type { Spot } from './TapShield';

let tapped: Spot | undefined;
let guarded: { spot: Spot; timer: Animation } | undefined;
const isShield = ({ target }: Event): boolean =>
  target instanceof HTMLElement && 'tapShield' in target.dataset;

export function latestTap(): Spot | undefined {
  return tapped;
}

/** Covers the spot with a clear disc. Keys and screen readers address a control, so they pass it. */
export function guardSpot(spot: Spot, radius: number, ms: number): void {
  // One tap often causes several changes, and each starts the time afresh.
  if (guarded?.spot === spot && guarded.timer.playState === 'running') {
    guarded.timer.cancel();
    return guarded.timer.play();
  }
  const { x, y } = spot;
  const disc = document.createElement('div');
  disc.dataset.tapShield = '';
  Object.assign(disc.style, {
    position: 'fixed',
    zIndex: '10000',
    left: `${x - radius}px`,
    top: `${y - radius}px`,
    width: `${2 * radius}px`,
    height: `${2 * radius}px`,
    borderRadius: '50%',
  });
  // Otherwise the tap takes the focus from a field, zooms, or clicks what is there when it lifts.
  for (const type of ['mousedown', 'touchstart']) {
    disc.addEventListener(type, (event) => event.preventDefault());
  }
  document.body.append(disc);
  // An animation starts with the next frame, so the time that a slow render takes does not count.
  guarded = { spot, timer: disc.animate(null, ms) };
  guarded.timer.onfinish = () => disc.remove();
}

/** Follows where taps land. */
export function TapShield({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const following = new AbortController();
    const options = { capture: true, signal: following.signal };
    const follow = (event: PointerEvent): void => {
      if (isShield(event)) return;
      // Nothing is guarded while a finger is down, so a press that has begun is never cut short.
      tapped = event.type === 'pointerup' ? { x: event.clientX, y: event.clientY } : undefined;
    };
    addEventListener('pointerdown', follow, options);
    addEventListener('pointerup', follow, options);
    return () => following.abort();
  }, []);
  return children;
}
