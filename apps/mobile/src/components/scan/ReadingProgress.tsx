import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DocumentMagnifyingGlassIcon } from 'react-native-heroicons/outline';
import { Txt } from '@/components/common';
import { IconBadge } from '@/components/common/IconBadge';
import type { ScanProgress } from '@/scan/types';

/** Finding the lines takes about a third of a scan, and reading them the rest. */
function percentOf(progress: ScanProgress): number {
  if (progress.stage === 'downloading') return progress.percent;
  if (progress.stage === 'searching') return 10;
  if (progress.stage === 'saving') return 100;
  return Math.round(30 + (70 * progress.done) / progress.total);
}

export function ReadingProgress({ progress }: { progress: ScanProgress }): ReactElement {
  const { t } = useTranslation('scan');
  const percent = percentOf(progress);
  const title = t(progress.stage === 'downloading' ? 'downloading' : 'reading');
  const detail =
    progress.stage === 'downloading'
      ? t('downloaded', { percent })
      : progress.stage === 'reading'
        ? t('linesRead', { done: progress.done, total: progress.total })
        : t(progress.stage);
  return (
    <View className="flex-1 items-center justify-center gap-3 px-10">
      <IconBadge icon={DocumentMagnifyingGlassIcon} size={80} />
      <Txt variant="heading" className="text-center">
        {title}
      </Txt>
      <View
        role="progressbar"
        aria-label={title}
        aria-valuenow={percent}
        className="h-2 w-full overflow-hidden rounded-full bg-tint"
      >
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Txt variant="small" className="text-center">
        {detail}
      </Txt>
      <Txt variant="small" tone="muted" className="text-center">
        {t('onDevice')}
      </Txt>
    </View>
  );
}
