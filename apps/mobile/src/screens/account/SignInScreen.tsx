import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReceiptArt } from '@/components/account/ReceiptArt';
import { SignInChoices } from '@/components/account/SignInChoices';
import { Txt } from '@/components/common';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';

/** On a shorter screen the picture would push every way in below the fold. */
const HEIGHT_FOR_ART = 700;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardShown = useKeyboardShown();

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-panel"
        style={{ paddingTop: insets.top, paddingBottom: keyboardShown ? 0 : insets.bottom }}
      >
        <OfflineBanner />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-6 px-6 py-8"
        >
          <Txt role="heading" aria-label={t('appName')} variant="title" className="text-center">
            {t('signIn.wordmarkStart')}
            <Txt variant="title" tone="accent">
              {t('signIn.wordmarkEnd')}
            </Txt>
          </Txt>
          {!keyboardShown && (
            <View className="grow justify-center gap-2">
              {height >= HEIGHT_FOR_ART && <ReceiptArt />}
              <Txt variant="title" className="mt-4 text-center">
                {t('signIn.headline')}
              </Txt>
              <Txt tone="muted" className="text-center">
                {t('signIn.pitch')}
              </Txt>
            </View>
          )}
          <SignInChoices />
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
