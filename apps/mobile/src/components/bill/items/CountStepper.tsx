import type { Choice, Stepper } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MinusIcon, PlusIcon } from 'react-native-heroicons/outline';
import { Glyph, Txt, type IconType } from '@/components/common';
import { useTable } from '@/hooks/bill/useTable';
import { usePalette } from '@/hooks/usePalette';

function Step({
  choice,
  icon,
  held,
}: {
  choice: Choice;
  icon: IconType;
  held: boolean;
}): ReactElement {
  const { tap } = useTable();
  const palette = usePalette();
  const disabled = held || !choice.command;
  return (
    <Pressable
      role="button"
      aria-label={choice.label}
      disabled={disabled}
      onPress={() => tap(choice.command)}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View className="h-10 w-10 items-center justify-center rounded-xl border border-divider bg-card">
        <Glyph icon={icon} color={palette.ink} size={18} />
      </View>
    </Pressable>
  );
}

/** Quick taps on it all count, so it has no guard against a double tap. */
export function CountStepper({ stepper, held }: { stepper: Stepper; held: boolean }): ReactElement {
  return (
    <View role="group" aria-label={stepper.label} className="flex-row items-center">
      <Step choice={stepper.less} icon={MinusIcon} held={held} />
      <Txt aria-live="polite" weight="bold" className="min-w-5 text-center">
        {stepper.value ?? '–'}
      </Txt>
      <Step choice={stepper.more} icon={PlusIcon} held={held} />
    </View>
  );
}
