import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

/** A Heroicon, passed as the component itself: `icon={PlusIcon}`. */
export type IconType = ComponentType<{ size?: number; color?: string }>;

interface GlyphProps {
  icon: IconType;
  color: string;
  size?: number;
}

/** An icon that screen readers skip, because the control around it carries the label. */
export function Glyph({ icon: Icon, color, size = 24 }: GlyphProps): ReactElement {
  return (
    <View aria-hidden>
      <Icon size={size} color={color} />
    </View>
  );
}
