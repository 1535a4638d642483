import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExclamationTriangleIcon } from 'react-native-heroicons/outline';
import { StateNotice } from '@/components/common';

/** Stands in for screens whose chunk did not arrive. */
export function LoadFailed({
  onRetry = reloadAppAsync,
}: {
  onRetry?: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StateNotice
      icon={ExclamationTriangleIcon}
      title={t('screenFailed.title')}
      message={t('screenFailed.message')}
      actionLabel={t('retry')}
      onAction={() => void onRetry()}
    />
  );
}
