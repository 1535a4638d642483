import { useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';
import { guardSpot, latestTap } from './TapShield';

/** Long enough for a clumsy double tap. */
const GUARD_MS = 500;
/** A fingertip's drift. It stops short of the middle of a neighbouring control. */
const GUARD_RADIUS = 32;

/**
 * Drops the second half of a double tap: for a moment, the place that was last tapped takes no
 * other. Call it when something appears, moves or changes meaning there. Taps anywhere else, keys
 * and screen readers are untouched.
 */
export function guardTaps(): void {
  const tap = latestTap();
  if (tap) guardSpot(tap, GUARD_RADIUS, GUARD_MS);
}

/** The ref of a view that a tap brings up. It guards that tap only if it has come up under it. */
export function guardIfOverTap(view: View | null): void {
  view?.measureInWindow((left, top, width, height) => {
    const tap = latestTap();
    if (!tap) return;
    const { x, y } = tap;
    const gap = Math.max(left - x, x - left - width, top - y, y - top - height);
    if (gap < GUARD_RADIUS) guardTaps();
  });
}

/** Calls `guardTaps` when the component appears, when `meaning` changes, and when it goes. */
export function useTapGuard(meaning?: unknown): void {
  useLayoutEffect(() => {
    guardTaps();
    return guardTaps;
  }, [meaning]);
}

/** A control's handler that runs once for a double tap, even if its label flips after a wait. */
export function useSinglePress(onPress: () => void, label: string): () => void {
  const ownTap = useRef<ReturnType<typeof latestTap>>(undefined);
  useLayoutEffect(() => {
    if (ownTap.current === latestTap()) guardTaps();
  }, [label]);
  return () => {
    ownTap.current = latestTap();
    guardTaps();
    onPress();
  };
}
