import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type GestureResponderEvent } from 'react-native';

export interface Spot {
  x: number;
  y: number;
}

let tapped: Spot | undefined;
let guarded = { x: 0, y: 0, radius: 0, until: 0 };

export function latestTap(): Spot | undefined {
  return tapped;
}

export function guardSpot(spot: Spot, radius: number, ms: number): void {
  guarded = { ...spot, radius, until: performance.now() + ms };
}

function keepsTouch({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): boolean {
  const near = Math.hypot(x - guarded.x, y - guarded.y) <= guarded.radius;
  if (near && performance.now() < guarded.until) return true;
  tapped = { x, y };
  return false;
}

/** Is offered every touch first, those in sheets too, and keeps any that lands on a guarded spot. */
export function TapShield({ children }: { children: ReactNode }): ReactElement {
  // VoiceOver activates a control by sending it a touch.
  const screenReader = useRef(false);
  useEffect(() => {
    const follow = (on: boolean): void => void (screenReader.current = on);
    void AccessibilityInfo.isScreenReaderEnabled().then(follow);
    const listening = AccessibilityInfo.addEventListener('screenReaderChanged', follow);
    return () => listening.remove();
  }, []);
  return (
    <View
      style={{ flex: 1 }}
      onStartShouldSetResponderCapture={(event) => !screenReader.current && keepsTouch(event)}
    >
      {children}
    </View>
  );
}
