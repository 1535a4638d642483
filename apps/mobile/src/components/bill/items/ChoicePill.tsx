import type { Choice } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { guardTaps, Txt } from '@/components/common';
import { useTable } from '@/hooks/bill/useTable';

/** A small pill inside a full-size touch target. One that can be chosen is filled only while it is. */
export function ChoicePill({ choice, held }: { choice: Choice; held: boolean }): ReactElement {
  const { tap } = useTable();
  const { label, command, chosen } = choice;
  const disabled = held || !command;
  const filled = chosen !== false;
  return (
    <Pressable
      role="button"
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      disabled={disabled}
      onPress={() => {
        guardTaps();
        tap(command);
      }}
      className={`min-h-11 min-w-11 shrink justify-center ${chosen === undefined ? '' : 'grow'} active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-10 justify-center border ${chosen === undefined ? 'rounded-full' : 'rounded-xl'} px-3 max-[349px]:px-2 ${filled ? 'border-brand bg-brand' : 'border-divider bg-card'}`}
      >
        <Txt
          variant="caption"
          weight="medium"
          tone={filled ? 'onBrand' : 'accent'}
          numberOfLines={2}
          className="text-center"
        >
          {label}
        </Txt>
      </View>
    </Pressable>
  );
}
