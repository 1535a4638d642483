import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { XMarkIcon } from 'react-native-heroicons/outline';
import { IconButton, PillButton, Txt } from '@/components/common';

interface InlineNoticeProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
  onDismiss?: () => void;
  className?: string;
}

export function InlineNotice(props: InlineNoticeProps): ReactElement {
  const { message, actionLabel, onAction, onDismiss, className = '' } = props;
  const { t } = useTranslation('editor');
  return (
    <View className={`flex-row items-center rounded-card bg-tint pl-4 pr-1 ${className}`}>
      <Txt role="status" variant="small" numberOfLines={4} className="flex-1 py-2">
        {message}
      </Txt>
      <PillButton variant="plain" label={actionLabel} onPress={onAction} />
      {onDismiss && (
        <IconButton label={t('items.dismiss')} icon={XMarkIcon} tone="muted" onPress={onDismiss} />
      )}
    </View>
  );
}
