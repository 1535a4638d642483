import { useNavigation } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Frame, Spinner } from '@/components/common';
import { LoadFailed } from '@/components/global/LoadFailed';
import { useConnection } from '@/store/connection';
import { isOutdated } from '@/web/release';
import type { LaterScreens } from './later';

// Not React.lazy, which never retries, and suspends even for a chunk that has arrived.
const useLater = create<{ screens?: LaterScreens; failed: boolean }>(() => ({ failed: false }));

export async function loadLaterScreens(): Promise<void> {
  useLater.setState({ failed: false });
  await import('./laterScreens').then(
    (screens) => useLater.setState({ screens }),
    () => useLater.setState({ failed: true }),
  );
}

function Arriving(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failed = useLater((state) => state.failed);
  const offline = useConnection((state) => state.offline);
  useEffect(() => {
    void loadLaterScreens();
  }, [offline]);
  // A release has replaced the chunk. No form has loaded yet, so a reload loses nothing.
  useEffect(() => {
    if (failed) void isOutdated().then((outdated) => outdated && location.reload());
  }, [failed]);

  return (
    <Frame title={t('appName')} onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {failed ? <LoadFailed onRetry={loadLaterScreens} /> : <Spinner />}
    </Frame>
  );
}

export function later(name: keyof LaterScreens): ComponentType {
  return function LaterScreen(props) {
    const Screen = useLater(({ screens }) => screens?.[name] as ComponentType | undefined);
    return Screen ? <Screen {...props} /> : <Arriving />;
  };
}
