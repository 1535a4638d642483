import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { ChevronLeftIcon } from 'react-native-heroicons/outline';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { IconButton, IconToneContext } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { useTapGuard } from './tapGuard';
import { Txt } from './Txt';

export interface FrameProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** True for the tabs' screens, whose bar keeps clear of the home bar for them. */
export const AboveTabBarContext = createContext(false);

/** The green header and the panel under it. The content brings its own scrolling and gutters. */
export function Frame({
  title,
  subtitle,
  onBack,
  actions,
  footer,
  children,
}: FrameProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(AboveTabBarContext);
  const keyboardShown = useKeyboardShown();
  const homeBar = aboveTabBar || keyboardShown ? 0 : insets.bottom;
  useTapGuard();
  return (
    <View className="flex-1 bg-brand" style={{ paddingTop: insets.top }}>
      <IconToneContext value="onBrand">
        <View className="min-h-16 flex-row items-center px-2 py-2">
          <View className="min-w-11 grow basis-auto flex-row">
            {onBack && <IconButton label={t('back')} icon={ChevronLeftIcon} onPress={onBack} />}
          </View>
          <View className="shrink items-center px-1">
            <Txt
              role="heading"
              variant="heading"
              tone="onBrand"
              numberOfLines={1}
              className="max-w-full"
            >
              {title}
            </Txt>
            {subtitle ? (
              <Txt variant="caption" tone="onBrand" numberOfLines={1} className="max-w-full">
                {subtitle}
              </Txt>
            ) : null}
          </View>
          <View className="min-w-11 grow basis-auto flex-row justify-end">{actions}</View>
        </View>
      </IconToneContext>
      {/* Android draws edge to edge and does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 overflow-hidden rounded-t-panel bg-panel">
          <OfflineBanner />
          <View className="flex-1" style={{ paddingBottom: footer ? 0 : homeBar }}>
            {children}
          </View>
          {footer ? (
            <View
              className="gap-3 rounded-t-panel border border-b-0 border-divider bg-card px-6 pt-4"
              style={{ paddingBottom: Math.max(homeBar, 16) }}
            >
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
