import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Txt } from '@/components/common';
import { showToast } from '@/store/toast';

export function Viewfinder({ onCapture }: { onCapture: (uri: string) => void }): ReactElement {
  const { t } = useTranslation('scan');
  const camera = useRef<CameraView>(null);
  const focused = useIsFocused();
  const [ready, setReady] = useState(false);

  async function capture() {
    setReady(false);
    const photo = await camera.current?.takePictureAsync().catch(() => undefined);
    setReady(true);
    if (photo) onCapture(photo.uri);
    else showToast(t('captureFailed'));
  }

  return (
    <View className="flex-1 items-center gap-4 bg-scrim p-6">
      {focused && (
        <CameraView
          ref={camera}
          facing="back"
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setReady(true)}
        />
      )}
      <View className="w-4/5 flex-1 rounded-card border-2 border-on-brand" />
      <View className="rounded-full bg-scrim px-4 py-2">
        <Txt variant="small" tone="onBrand">
          {t('hint')}
        </Txt>
      </View>
      <Pressable
        role="button"
        aria-label={t('capture')}
        disabled={!ready}
        onPress={() => void capture()}
        className={`h-16 w-16 rounded-full border-4 border-on-brand bg-brand active:scale-[0.96] ${ready ? '' : 'opacity-50'}`}
      />
    </View>
  );
}
