import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Glyph, type IconType } from './Glyph';

interface IconBadgeProps {
  icon: IconType;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, size = 48 }: IconBadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      className="items-center justify-center rounded-full bg-tint"
      style={{ width: size, height: size }}
    >
      <Glyph icon={icon} color={palette.accent} size={size / 2} />
    </View>
  );
}
