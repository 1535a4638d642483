import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Txt } from '@/components/common';
import { showToast } from '@/store/toast';

export interface CameraProps {
  onCapture: (uri: string) => void;
}

interface ViewfinderProps extends CameraProps {
  ready: boolean;
  takePhoto: () => Promise<string | undefined>;
  /** The camera's picture. */
  children: ReactNode;
}

export function Viewfinder({
  ready,
  takePhoto,
  onCapture,
  children,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation('scan');
  const [taking, setTaking] = useState(false);
  const enabled = ready && !taking;

  async function capture() {
    setTaking(true);
    const uri = await takePhoto().catch(() => undefined);
    setTaking(false);
    if (uri) onCapture(uri);
    else showToast(t('captureFailed'));
  }

  return (
    <View className="flex-1 items-center gap-4 bg-scrim p-6">
      {children}
      <View className="w-4/5 flex-1 rounded-card border-2 border-on-brand" />
      <View className="rounded-full bg-scrim px-4 py-2">
        <Txt variant="small" tone="onBrand" className="text-center">
          {t('hint')}
        </Txt>
      </View>
      <Pressable
        role="button"
        aria-label={t('capture')}
        disabled={!enabled}
        onPress={() => void capture()}
        className={`h-16 w-16 rounded-full border-4 border-on-brand bg-brand active:scale-[0.96] ${enabled ? '' : 'opacity-50'}`}
      />
    </View>
  );
}
