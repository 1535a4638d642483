import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ExclamationTriangleIcon, PhotoIcon } from 'react-native-heroicons/outline';
import { Frame, PillButton, StateNotice } from '@/components/common';
import { Camera } from '@/components/scan/Camera';
import { ReadingProgress } from '@/components/scan/ReadingProgress';
import { ScanProblem } from '@/components/scan/ScanProblem';
import { useScan } from '@/hooks/scan/useScan';
import type { SignedInProps } from '@/navigation/types';
import { canRecognize } from '@/scan/recognizeReceipt';
import { showToast } from '@/store/toast';

export function ScanScreen({ navigation, route }: SignedInProps<'Scan'>): ReactElement {
  const { t } = useTranslation('scan');
  const { shareCode } = route.params;
  const toEditor = () => navigation.popTo('EditItems', { shareCode });
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.popTo('Tabs'));
  const { state, read, restart } = useScan(shareCode, toEditor);

  if (!canRecognize()) {
    return (
      <Frame title={t('heading')} onBack={goBack}>
        <StateNotice
          icon={ExclamationTriangleIcon}
          title={t('unsupported')}
          message={t('unsupportedMessage')}
          actionLabel={t('manual')}
          onAction={toEditor}
        />
      </Frame>
    );
  }

  async function choosePhoto() {
    const picked = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(() => null);
    if (!picked) showToast(t('notAPhoto'));
    else if (picked.assets?.[0]) read(picked.assets[0].uri);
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
    <Frame title={t('heading')} onBack={goBack} footer={footer}>
      <ScrollView contentContainerClassName="grow">
        {state.step === 'aiming' ? (
          <Camera onCapture={read} />
        ) : state.step === 'reading' ? (
          <ReadingProgress progress={state.progress} />
        ) : (
          <ScanProblem state={state} onRetake={restart} />
        )}
      </ScrollView>
    </Frame>
  );
}
