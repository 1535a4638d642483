import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';

const LINES = [
  { y: 70, width: 44, diner: 'avatar-1', x: 40, dinerY: 58 },
  { y: 100, width: 32, diner: 'avatar-2', x: 262, dinerY: 92 },
  { y: 130, width: 40, diner: 'avatar-3', x: 48, dinerY: 160 },
] as const;

const PAPER =
  'M98 18h104a8 8 0 0 1 8 8v178l-10-8-10 8-10-8-10 8-10-8-10 8-10-8-10 8-10-8-10 8-10-8-10 8V26a8 8 0 0 1 8-8z';

/** A receipt whose lines are each tied to the diner who claimed them. */
export function ReceiptArt(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="h-56 w-full">
      <Svg width="100%" height="100%" viewBox="0 0 300 224">
        <Circle cx={150} cy={112} r={108} fill={palette.tint} />
        <Path
          d={PAPER}
          fill={palette.card}
          stroke={palette.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Rect x={124} y={34} width={52} height={8} rx={4} fill={palette.accent} />
        {LINES.map(({ y, width, diner, x, dinerY }) => (
          <G key={y}>
            <Path
              d={`M${x} ${dinerY}Q${x} ${y} ${x < 150 ? 102 : 200} ${y}`}
              fill="none"
              stroke={palette.accent}
              strokeWidth={2}
              strokeDasharray="1 6"
              strokeLinecap="round"
            />
            <Circle cx={111} cy={y} r={9} fill={palette[diner]} />
            <Path
              d={`M107 ${y}l3 3 5-6`}
              fill="none"
              stroke={palette['on-brand']}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Rect x={126} y={y - 3} width={width} height={6} rx={3} fill={palette.divider} />
            <Rect x={178} y={y - 3} width={20} height={6} rx={3} fill={palette.field} />
            <Circle cx={x} cy={dinerY} r={22} fill={palette[diner]} />
            <Circle cx={x} cy={dinerY - 6} r={6} fill={palette['on-brand']} />
            <Path d={`M${x - 11} ${dinerY + 12}a11 10 0 0 1 22 0z`} fill={palette['on-brand']} />
          </G>
        ))}
        <Path d="M102 154h96" stroke={palette.field} strokeWidth={1.5} strokeDasharray="4 4" />
        <Rect x={102} y={168} width={30} height={8} rx={4} fill={palette.field} />
        <Rect x={162} y={167} width={36} height={10} rx={5} fill={palette.accent} />
      </Svg>
    </View>
  );
}
