import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PillButton, Txt } from '@/components/common';
import { useErrorText } from '@/hooks/useErrorText';
import { isWorthRetrying } from '@/signIn/failure';

interface ErrorLineProps {
  error: Error | null;
  /** Offered only where it can work. */
  onRetry?: () => void;
}

/** Goes under the button whose action failed. */
export function ErrorLine({ error, onRetry }: ErrorLineProps): ReactElement | null {
  const { t } = useTranslation();
  const text = useErrorText(error);
  if (!error || !text) return null;
  return (
    <View className="flex-row items-center gap-2 px-2">
      <Txt role="alert" variant="small" tone="danger" className="flex-1">
        {text}
      </Txt>
      {onRetry && isWorthRetrying(error) && (
        <PillButton variant="plain" label={t('retry')} onPress={onRetry} />
      )}
    </View>
  );
}
