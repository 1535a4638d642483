import type { ItemRow } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Txt } from '@/components/common';
import { ChoicePill } from './ChoicePill';
import { CountStepper } from './CountStepper';

interface UnitsBandProps {
  units: NonNullable<ItemRow['units']>;
  held: boolean;
  onClaim: () => void;
}

/** The foot of a line of several. It is as high with its hint as with its controls. */
export function UnitsBand({ units, held, onClaim }: UnitsBandProps): ReactElement {
  const { hint, controls } = units;
  if (!controls) {
    return (
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={held}
        onPress={onClaim}
        className="mx-3 min-h-12 justify-center pb-1 pl-10"
      >
        <Txt variant="caption" tone="muted" numberOfLines={2}>
          {hint}
        </Txt>
      </Pressable>
    );
  }
  return (
    <View className="mx-3 min-h-12 flex-row items-center gap-1.5 pb-1">
      <View className="-ml-0.5">
        <CountStepper stepper={controls.stepper} held={held} />
      </View>
      <ChoicePill choice={controls.all} held={held} />
      <ChoicePill choice={controls.shared} held={held} />
    </View>
  );
}
