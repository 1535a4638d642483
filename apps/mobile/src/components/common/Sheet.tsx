import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { XMarkIcon } from 'react-native-heroicons/outline';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import type { IconType } from './Glyph';
import { IconBadge } from './IconBadge';
import { IconButton, IconToneContext } from './IconButton';
import { SheetModal } from './SheetModal';
import { useTapGuard } from './tapGuard';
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

function OpenSheet({ title, onClose, icon, scrolls = true, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardShown = useKeyboardShown();
  useTapGuard(title);
  return (
    <SheetModal label={title} onClose={onClose}>
      <View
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
            <IconButton label={t('close')} icon={XMarkIcon} tone="muted" onPress={onClose} />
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
    </SheetModal>
  );
}

/** One sheet may replace another, or open from inside it. iOS cannot show two side by side. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}
