import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Txt } from '@/components/common';
import { dismissToast, useToast } from '@/store/toast';

const SHOWN_MS = 4500;

/** Lets touches through, so a toast never blocks the header under it. */
export function ToastLayer(): ReactElement | null {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4" style={{ top: insets.top + 8 }}>
      <Animated.View entering={FadeInUp.duration(180)}>
        <Card>
          <Txt role="alert" variant="small" weight="medium" className="text-center">
            {toast.message}
          </Txt>
        </Card>
      </Animated.View>
    </View>
  );
}
