import type { ItemRow } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

type Kind = NonNullable<ItemRow['mark']> | 'slow';

/** The disc and two strokes. Drawn in views, since mounting an icon would slow every tap. */
const LOOKS: Record<Kind, [disc: string, first?: string, second?: string]> = {
  mine: ['bg-brand', '-mt-0.5 h-[7px] w-3 -rotate-45 border-b-2 border-l-2 border-on-brand'],
  free: [
    'border-[1.5px] border-accent',
    'h-3 w-[1.5px] bg-accent',
    '-mt-[6.75px] mb-[5.25px] h-[1.5px] w-3 bg-accent',
  ],
  taken: ['bg-divider'],
  nobody: ['border-[1.5px] border-dashed border-field'],
  slow: [''],
};

/** Says whether something is chosen, can be, or is someone else's. */
export function Mark({ kind }: { kind: Kind }): ReactElement {
  const palette = usePalette();
  const [disc, first, second] = LOOKS[kind];
  return (
    <View aria-hidden className={`h-7 w-7 items-center justify-center rounded-full ${disc}`}>
      {/* By key, since NativeWind cannot add a transform to a view that is mounted. */}
      {first && <View key={kind} className={first} />}
      {second && <View className={second} />}
      {kind === 'slow' && <ActivityIndicator color={palette.accent} />}
    </View>
  );
}
