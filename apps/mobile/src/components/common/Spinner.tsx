import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label={t('loading')} size="large" color={palette.accent} />
    </View>
  );
}
