import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { PlusIcon } from 'react-native-heroicons/outline';
import { Glyph } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';

interface FloatingAddProps {
  label: string;
  onPress: () => void;
}

export function FloatingAdd({ label, onPress }: FloatingAddProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-5 right-5 h-16 w-16 items-center justify-center rounded-full bg-brand active:scale-[0.96]"
      style={{ boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' }}
    >
      <Glyph icon={PlusIcon} color={palette['on-brand']} size={30} />
    </Pressable>
  );
}
