import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PillButton, Txt } from '@/components/common';

interface InlineNoticeProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
  className?: string;
}

export function InlineNotice(props: InlineNoticeProps): ReactElement {
  const { message, actionLabel, onAction, className = '' } = props;
  return (
    <View className={`flex-row items-center rounded-card bg-tint pl-4 pr-1 ${className}`}>
      <Txt role="status" variant="small" numberOfLines={3} className="flex-1 py-2">
        {message}
      </Txt>
      <PillButton variant="plain" label={actionLabel} onPress={onAction} />
    </View>
  );
}
