import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArrowPathIcon } from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';

interface StaleSheetProps {
  onKeepMine: () => void;
  onLoadTheirs: () => void;
  onClose: () => void;
}

export function StaleSheet({ onKeepMine, onLoadTheirs, onClose }: StaleSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Sheet visible title={t('stale.title')} icon={ArrowPathIcon} onClose={onClose}>
      <Txt tone="muted">{t('stale.message')}</Txt>
      <PillButton label={t('stale.mine')} onPress={onKeepMine} />
      <PillButton variant="outline" label={t('stale.theirs')} onPress={onLoadTheirs} />
      <PillButton variant="plain" label={t('save.keepEditing')} onPress={onClose} />
    </Sheet>
  );
}
