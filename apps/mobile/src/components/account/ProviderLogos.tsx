// The providers' marks keep their own colours, whatever the theme.
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';

interface LogoProps {
  size?: number;
}

const GOOGLE_ARCS = [
  ['#EA4335', 'M3.7 7.7A9.4 9.4 0 0 1 18.4 5.1'],
  ['#FBBC05', 'M3.7 16.3A9.4 9.4 0 0 1 3.7 7.7'],
  ['#34A853', 'M18.1 19.2A9.4 9.4 0 0 1 3.7 16.3'],
  ['#4285F4', 'M12 12.2H21.4A9.4 9.4 0 0 1 18.1 19.2'],
] as const;

export function GoogleLogo({ size }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" strokeWidth={4.4}>
      {GOOGLE_ARCS.map(([color, arc]) => (
        <Path key={color} d={arc} stroke={color} />
      ))}
    </Svg>
  );
}

export function AppleLogo({ size }: LogoProps): ReactElement {
  const { ink } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill={ink}>
      <Path d="M12.2 7C10.8 7 9.8 6 8 6C5 6 2.5 8.5 2.5 12.8C2.5 17.5 5.8 23.5 8.5 23.5C10 23.5 10.6 22.6 12.3 22.6C14 22.6 14.5 23.5 16 23.5C18.3 23.5 20.5 19.8 21.4 17.4A5.2 5.2 0 0 1 20.8 8.3C19.7 6.8 18.2 6 16.5 6C14.6 6 13.5 7 12.2 7Z" />
      <Path d="M12 5.6C11.8 3 13.9 0.5 16.6 0.3C16.9 3 14.6 5.7 12 5.6Z" />
    </Svg>
  );
}

const MICROSOFT_SQUARES = ['#F25022', '#7FBA00', '#00A4EF', '#FFB900'];

export function MicrosoftLogo({ size }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 23 23">
      {MICROSOFT_SQUARES.map((color, place) => (
        <Rect
          key={color}
          x={place % 2 ? 12 : 1}
          y={place < 2 ? 1 : 12}
          width={10}
          height={10}
          fill={color}
        />
      ))}
    </Svg>
  );
}
