import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DocumentMagnifyingGlassIcon } from 'react-native-heroicons/outline';
import { Txt } from '@/components/common';
import { IconBadge } from '@/components/common/IconBadge';

export function ReadingProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation('scan');
  const percent = Math.round(10 + 90 * progress);
  return (
    <View className="flex-1 items-center justify-center gap-3 px-10">
      <IconBadge icon={DocumentMagnifyingGlassIcon} size={80} />
      <Txt variant="heading">{t('reading')}</Txt>
      <View
        role="progressbar"
        aria-label={t('reading')}
        aria-valuenow={percent}
        className="h-2 w-full overflow-hidden rounded-full bg-tint"
      >
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Txt variant="small" tone="muted">
        {t('onDevice')}
      </Txt>
    </View>
  );
}
