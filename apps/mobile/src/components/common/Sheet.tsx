import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { XMarkIcon } from 'react-native-heroicons/outline';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import type { IconType } from './Glyph';
import { IconBadge } from './IconBadge';
import { IconButton, IconToneContext } from './IconButton';
import { ToastOutlet } from './ToastOutlet';
import { Txt } from './Txt';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  icon?: IconType;
  /** Turn off when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children?: ReactNode;
}

const FILL = { flex: 1 };
const COLUMN = { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center' } as const;

function Handle(): ReactElement {
  return (
    <View className="-mb-px items-center rounded-t-panel bg-card pb-1 pt-3">
      <View className="h-1 w-10 rounded-full bg-field" />
    </View>
  );
}

/** The Modal keeps focus inside and answers Back and Escape; the sheet within it slides and drags. */
export function Sheet({
  visible,
  title,
  onClose,
  icon,
  scrolls = true,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardShown = useKeyboardShown();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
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
              <View
                className="bg-card"
                style={{
                  maxHeight: height * (keyboardShown ? 0.45 : 0.85),
                  paddingBottom: keyboardShown ? 0 : insets.bottom,
                }}
              >
                <IconToneContext value="accent">
                  <View className="flex-row items-center gap-3 pb-2 pl-6 pr-3">
                    {icon && <IconBadge icon={icon} size={40} />}
                    <Txt role="heading" variant="heading" className="min-w-0 flex-1">
                      {title}
                    </Txt>
                    <IconButton
                      label={t('close')}
                      icon={XMarkIcon}
                      tone="muted"
                      onPress={onClose}
                    />
                  </View>
                  {scrolls ? (
                    <ScrollView
                      keyboardShouldPersistTaps="handled"
                      contentContainerClassName="gap-3 px-6 pb-6"
                    >
                      {children}
                    </ScrollView>
                  ) : (
                    <View className="shrink gap-3 px-6 pb-6">{children}</View>
                  )}
                </IconToneContext>
              </View>
            </BottomSheetView>
          </BottomSheet>
          <ToastOutlet />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
