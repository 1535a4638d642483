import { initials } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

// Spelled out, since Tailwind keeps only the class names that it finds in the source.
const FILLS = [
  'bg-avatar-0',
  'bg-avatar-1',
  'bg-avatar-2',
  'bg-avatar-3',
  'bg-avatar-4',
  'bg-avatar-5',
  'bg-avatar-6',
  'bg-avatar-7',
];

export interface AvatarProps {
  name: string;
  colorIndex: number;
  size?: number;
}

/** Decorative: the person's name always stands beside it or in its control's label. */
export function Avatar({ name, colorIndex, size = 40 }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${FILLS[colorIndex % FILLS.length]}`}
      style={{ width: size, height: size }}
    >
      <Text
        allowFontScaling={false}
        className="font-poppins-bold text-on-brand"
        style={{ fontSize: Math.round(size * 0.4), includeFontPadding: false }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}
