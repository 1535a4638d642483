import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ExclamationTriangleIcon } from 'react-native-heroicons/outline';
import { StateNotice } from '@/components/common';
import type { ScanState } from '@/hooks/scan/useScan';
import { errorText } from '@/i18n';

const IN_BROWSER = Platform.OS === 'web';

const UNREADABLE = {
  format: ['notAPhoto', 'notAPhotoMessage'],
  script: ['unreadable', IN_BROWSER ? 'scriptInBrowser' : 'scriptOnPhone'],
  noItems: ['unreadable', 'unreadableMessage'],
} as const;

interface ScanProblemProps {
  state: Exclude<ScanState, { step: 'aiming' | 'reading' }>;
  onRetake: () => void;
}

/** Says why a scan stopped, and offers the step that can help. */
export function ScanProblem({ state, onRetake }: ScanProblemProps): ReactElement {
  const { t } = useTranslation('scan');
  if (state.step === 'unreadable') {
    const [title, message] = UNREADABLE[state.cause];
    return (
      <StateNotice
        icon={ExclamationTriangleIcon}
        title={t(title)}
        message={t(message)}
        actionLabel={t('retake')}
        onAction={onRetake}
      />
    );
  }
  const unsaved = state.step === 'unsaved';
  return (
    <StateNotice
      icon={ExclamationTriangleIcon}
      title={t(unsaved ? 'unsaved' : 'failed')}
      message={
        unsaved ? errorText(state.error) : t(IN_BROWSER ? 'failedInBrowser' : 'failedOnPhone')
      }
      actionLabel={t('retry')}
      onAction={state.retry}
    />
  );
}
