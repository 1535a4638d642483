import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

const FILLS = {
  accent: 'bg-tint',
  warning: 'bg-warning-tint',
} as const;

export interface StatusChipProps {
  tone: keyof typeof FILLS;
  label: string;
  className?: string;
}

export function StatusChip({ tone, label, className = '' }: StatusChipProps): ReactElement {
  return (
    <View className={`shrink flex-row ${className}`}>
      <View className={`shrink rounded-card px-2.5 py-1 ${FILLS[tone]}`}>
        <Txt variant="caption" weight="medium" tone={tone}>
          {label}
        </Txt>
      </View>
    </View>
  );
}
