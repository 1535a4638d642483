import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform } from 'react-native';
import { CameraIcon } from 'react-native-heroicons/outline';
import { Spinner, StateNotice } from '@/components/common';

/** Asks for the camera, and shows its child once that is allowed. */
export function CameraGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation('scan');
  const [permission, , recheck] = useCameraPermissions({ request: true, get: false });
  useEffect(() => {
    const onReturn = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recheck();
    });
    return () => onReturn.remove();
  }, [recheck]);

  if (!permission) return <Spinner />;
  if (permission.granted) return children;
  // A page cannot open the browser's settings.
  if (Platform.OS === 'web')
    return <StateNotice icon={CameraIcon} title={t('denied')} message={t('deniedInBrowser')} />;
  return (
    <StateNotice
      icon={CameraIcon}
      title={t('denied')}
      message={t('deniedMessage')}
      actionLabel={t('openSettings')}
      onAction={() => void Linking.openSettings()}
    />
  );
}
