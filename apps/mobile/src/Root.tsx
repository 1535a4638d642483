import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreDashboard } from '@/api/persistence';
import { keepQueriesFresh, queryClient } from '@/api/queryClient';
import { watchReachability } from '@/api/reachability';
import { TapShield } from '@/components/common/TapShield';
import { CrashBoundary } from '@/components/global/CrashBoundary';
import { LoadFailed } from '@/components/global/LoadFailed';
import { ToastLayer } from '@/components/global/ToastLayer';
import { useFontsReady } from '@/config/fonts';
import { reportError } from '@/config/reportError';
import { LocaleContext, usableLocale } from '@/hooks/useLocale';
import '@/i18n';
import { useLanguageReady } from '@/i18n/useLanguageReady';
import { steerSignIns } from '@/navigation/linking';
import { restoreSession } from '@/store/session';
import { Upkeep } from '@/web/Upkeep';

void SplashScreen.preventAutoHideAsync();

// In a browser the first screens are a chunk, which arrives while the rest starts and asks for the bills.
const starting = Promise.all([
  import('@/navigation/Navigation').catch((error: unknown) => {
    reportError(error);
    return { Navigation: LoadFailed };
  }),
  restoreSession().then(restoreDashboard),
]);
// Before the first answer can come, since that may end the session.
steerSignIns();
watchReachability();
keepQueriesFresh();

export function Root(): ReactElement | null {
  const fontsReady = useFontsReady();
  const deviceLocales = useLocales();
  const locale = usableLocale(deviceLocales);
  const languageReady = useLanguageReady(deviceLocales);
  const [screens, setScreens] = useState<{ Navigation: ComponentType }>();
  const ready = screens !== undefined && fontsReady && languageReady;

  useEffect(() => {
    void starting.then(([loaded]) => setScreens(loaded));
  }, []);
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
                  <screens.Navigation />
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
