import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExclamationTriangleIcon, PhotoIcon } from 'react-native-heroicons/outline';
import { Frame, PillButton, StateNotice } from '@/components/common';
import { CameraGate } from '@/components/scan/CameraGate';
import { ReadingProgress } from '@/components/scan/ReadingProgress';
import { Viewfinder } from '@/components/scan/Viewfinder';
import { useScan } from '@/hooks/scan/useScan';
import type { SignedInProps } from '@/navigation/types';
import { showToast } from '@/store/toast';

export function ScanScreen({ navigation, route }: SignedInProps<'Scan'>): ReactElement {
  const { t } = useTranslation('scan');
  const { shareCode } = route.params;
  const toEditor = () => navigation.replace('EditItems', { shareCode });
  const { state, read, restart } = useScan(shareCode, toEditor);

  async function choosePhoto() {
    try {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      if (assets?.[0]) read(assets[0].uri);
    } catch {
      showToast(t('notAPhoto'));
    }
  }

  const footer =
    state.step === 'reading' ? (
      <PillButton variant="outline" label={t('cancel')} onPress={restart} />
    ) : (
      <>
        <PillButton
          variant="outline"
          icon={PhotoIcon}
          label={t('choose')}
          onPress={() => void choosePhoto()}
        />
        <PillButton variant="plain" label={t('manual')} onPress={toEditor} />
      </>
    );

  return (
    <Frame title={t('heading')} onBack={() => navigation.popTo('Tabs')} footer={footer}>
      {state.step === 'aiming' && (
        <CameraGate>
          <Viewfinder onCapture={read} />
        </CameraGate>
      )}
      {state.step === 'reading' && <ReadingProgress progress={state.progress} />}
      {state.step === 'unreadable' && (
        <StateNotice
          icon={ExclamationTriangleIcon}
          title={t('unreadable')}
          message={t('unreadableMessage')}
          actionLabel={t('retake')}
          onAction={restart}
        />
      )}
      {state.step === 'failed' && (
        <StateNotice
          icon={ExclamationTriangleIcon}
          title={t('failed')}
          message={t('failedMessage')}
          actionLabel={t('retry')}
          onAction={() => read(state.uri)}
        />
      )}
    </Frame>
  );
}
