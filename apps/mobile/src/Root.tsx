import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreDashboard } from '@/api/persistence';
import { keepQueriesFresh, queryClient } from '@/api/queryClient';
import { watchReachability } from '@/api/reachability';
import { TapShield } from '@/components/common/TapShield';
import { CrashBoundary } from '@/components/global/CrashBoundary';
import { ToastLayer } from '@/components/global/ToastLayer';
import { useFontsReady } from '@/config/fonts';
import { LocaleContext, usableLocale } from '@/hooks/useLocale';
import '@/i18n';
import { useLanguageReady } from '@/i18n/useLanguageReady';
import { steerSignIns } from '@/navigation/linking';
import { Navigation } from '@/navigation/Navigation';
import { restoreSession } from '@/store/session';
import { Upkeep } from '@/web/Upkeep';

void SplashScreen.preventAutoHideAsync();

export function Root(): ReactElement | null {
  const fontsReady = useFontsReady();
  const deviceLocales = useLocales();
  const locale = usableLocale(deviceLocales);
  const languageReady = useLanguageReady(deviceLocales);
  const [restored, setRestored] = useState(false);
  const ready = restored && fontsReady && languageReady;

  useEffect(() => {
    void restoreSession()
      .then(restoreDashboard)
      .then(() => setRestored(true));
  }, []);
  useEffect(() => steerSignIns(), []);
  useEffect(() => watchReachability(), []);
  useEffect(() => keepQueriesFresh(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <TapShield>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <View className="flex-1 bg-page">
            <View className="w-full max-w-[560px] flex-1 self-center">
              <CrashBoundary>
                <LocaleContext value={locale}>
                  <Navigation />
                </LocaleContext>
              </CrashBoundary>
              <ToastLayer />
              <Upkeep />
            </View>
          </View>
        </QueryClientProvider>
      </SafeAreaProvider>
    </TapShield>
  );
}
