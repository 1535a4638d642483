import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignalSlashIcon } from 'react-native-heroicons/outline';
import { usePalette } from '@/hooks/usePalette';
import { useConnection } from '@/store/connection';
import { Glyph } from './Glyph';
import { Txt } from './Txt';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const offline = useConnection((state) => state.offline);
  if (!offline) return null;
  return (
    <View className="flex-row items-center justify-center gap-2 bg-warning-tint px-6 py-2">
      <Glyph icon={SignalSlashIcon} color={palette.warning} size={18} />
      <Txt role="alert" variant="small" weight="medium" tone="warning" className="shrink">
        {t('offline')}
      </Txt>
    </View>
  );
}
