import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DocumentDuplicateIcon } from 'react-native-heroicons/outline';
import { IconButton, Txt } from '@/components/common';
import { useHandOff } from '@/hooks/bill/useHandOff';

export function PayTo({ handle }: { handle: string }): ReactElement {
  const { t } = useTranslation('bill');
  const { copy } = useHandOff();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Txt variant="section">{t('breakdown.payTo')}</Txt>
        <Txt selectable variant="heading">
          {handle}
        </Txt>
      </View>
      <IconButton
        tone="tinted"
        icon={DocumentDuplicateIcon}
        label={t('breakdown.copyHandle')}
        onPress={() => void copy(handle, t('breakdown.handleCopied'))}
      />
    </View>
  );
}
