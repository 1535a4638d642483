import type { ReactElement } from 'react';
import { PlusCircleIcon } from 'react-native-heroicons/outline';
import { CheckCircleIcon } from 'react-native-heroicons/solid';
import { Glyph } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';

export function Tick({ on }: { on: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Glyph
      icon={on ? CheckCircleIcon : PlusCircleIcon}
      color={on ? palette.accent : palette.field}
      size={28}
    />
  );
}
