import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastOutlet } from './ToastOutlet';

export interface SheetModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const FILL = { flex: 1 };
const COLUMN = { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center' } as const;
/** UIKit ends a dismissal that has no animation on a later turn of its run loop. */
const DISMISSAL_MS = 100;

let mounted = 0;

/**
 * iOS refuses to present a modal while the one that it replaces is still being dismissed, and
 * React Native tries only once. So a sheet that replaces another waits.
 */
function useTurnToPresent(): boolean {
  const [waiting, setWaiting] = useState(() => Platform.OS === 'ios' && mounted > 0);
  useEffect(() => {
    mounted += 1;
    return () => void (mounted -= 1);
  }, []);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setWaiting(false), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  return !waiting;
}

function Handle(): ReactElement {
  return (
    <View className="-mb-px items-center rounded-t-panel bg-card pb-1 pt-3">
      <View className="h-1 w-10 rounded-full bg-field" />
    </View>
  );
}

/** The Modal keeps focus inside and answers Android's Back; the sheet within it slides and drags. */
export function SheetModal({ label, onClose, children }: SheetModalProps): ReactElement {
  return (
    <Modal
      visible={useTurnToPresent()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View className="absolute inset-0 bg-scrim opacity-50" />
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <GestureHandlerRootView style={COLUMN}>
          <Pressable aria-hidden tabIndex={-1} className="flex-1" onPress={onClose} />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableContentPanningGesture={false}
            backgroundComponent={null}
            handleComponent={Handle}
            onClose={onClose}
          >
            <BottomSheetView>
              <View className="bg-card">{children}</View>
            </BottomSheetView>
          </BottomSheet>
          <ToastOutlet />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
