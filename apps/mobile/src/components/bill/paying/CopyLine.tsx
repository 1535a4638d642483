import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { DocumentDuplicateIcon } from 'react-native-heroicons/outline';
import { IconButton } from '@/components/common';
import { useHandOff } from '@/hooks/bill/useHandOff';

interface CopyLineProps {
  text: string;
  label: string;
  /** The confirmation. */
  copied: string;
  children: ReactNode;
}

export function CopyLine({ text, label, copied, children }: CopyLineProps): ReactElement {
  const { copy } = useHandOff();
  return (
    <View className="flex-row items-center gap-3">
      <View className="min-w-0 flex-1">{children}</View>
      <IconButton
        tone="tinted"
        icon={DocumentDuplicateIcon}
        label={label}
        onPress={() => void copy(text, copied)}
      />
    </View>
  );
}
