import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addToastOutlet, useToast } from '@/store/toast';
import { Card } from './Card';
import { Txt } from './Txt';

/** Shows the toast while it is the topmost outlet. Touches pass through to the header under it. */
export function ToastOutlet(): ReactElement | null {
  const id = useId();
  const insets = useSafeAreaInsets();
  const toast = useToast(({ toast, outlets }) => (outlets.at(-1) === id ? toast : null));
  useEffect(() => addToastOutlet(id), [id]);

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
