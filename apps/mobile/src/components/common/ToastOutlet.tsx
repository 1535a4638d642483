import { useEffect, useId, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addToastOutlet, dismissToast, useToast } from '@/store/toast';
import { Card } from './Card';
import { guardTaps } from './tapGuard';
import { Txt } from './Txt';

/**
 * Shows the toast while it is the topmost outlet: over the title, clear of Back and the
 * menu. A tap dismisses it, and so never reaches a row that it hides.
 */
export function ToastOutlet(): ReactElement | null {
  const id = useId();
  const insets = useSafeAreaInsets();
  const toast = useToast(({ toast, outlets }) => (outlets.at(-1) === id ? toast : null));
  useEffect(() => addToastOutlet(id), [id]);

  if (!toast) return null;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="absolute inset-x-14 items-center"
      style={{ top: insets.top + 8 }}
      onPress={() => {
        guardTaps();
        dismissToast();
      }}
    >
      <Card padded={false} className="min-h-12 w-full max-w-md justify-center px-3 py-2">
        <Txt role="alert" variant="small" weight="medium" className="text-center">
          {toast.message}
        </Txt>
      </Card>
    </Pressable>
  );
}
