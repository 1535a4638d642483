import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '@/components/common';

interface AmountLineProps {
  label: string;
  detail?: string | null;
  amount: string;
  strong?: boolean;
}

export function AmountLine({ label, detail, amount, strong }: AmountLineProps): ReactElement {
  return (
    <View
      accessible
      aria-label={[label, amount, detail].filter(Boolean).join(', ')}
      role="group"
      className="flex-row gap-3 py-2"
    >
      <View className="flex-1">
        <Txt variant={strong ? 'body' : 'small'} weight={strong ? 'bold' : 'medium'}>
          {label}
        </Txt>
        {detail ? (
          <Txt variant="caption" tone="muted">
            {detail}
          </Txt>
        ) : null}
      </View>
      <Txt variant={strong ? 'body' : 'small'} weight="bold">
        {amount}
      </Txt>
    </View>
  );
}
