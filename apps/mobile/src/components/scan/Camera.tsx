import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, StyleSheet } from 'react-native';
import { CameraIcon } from 'react-native-heroicons/outline';
import { Spinner, StateNotice } from '@/components/common';
import { Viewfinder, type CameraProps } from './Viewfinder';

/** Asks for the phone's camera, and shows it once that is allowed. */
export function Camera({ onCapture }: CameraProps): ReactElement {
  const { t } = useTranslation('scan');
  const [permission, , recheck] = useCameraPermissions({ request: true, get: false });
  const camera = useRef<CameraView>(null);
  const focused = useIsFocused();
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  // The answer may have changed in Settings.
  useEffect(() => {
    const onReturn = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recheck();
    });
    return () => onReturn.remove();
  }, [recheck]);

  if (!permission) return <Spinner />;
  if (!permission.granted) {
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
  if (status === 'failed') {
    return (
      <StateNotice
        icon={CameraIcon}
        title={t('noCamera')}
        message={t('cameraUnavailable')}
        actionLabel={t('retry')}
        onAction={() => setStatus('starting')}
      />
    );
  }
  return (
    <Viewfinder
      ready={status === 'ready'}
      takePhoto={async () => (await camera.current?.takePictureAsync())?.uri}
      onCapture={onCapture}
    >
      {focused && (
        <CameraView
          ref={camera}
          facing="back"
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setStatus('ready')}
          onMountError={() => setStatus('failed')}
        />
      )}
    </Viewfinder>
  );
}
