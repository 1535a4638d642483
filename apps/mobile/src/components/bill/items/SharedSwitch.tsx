import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { UsersIcon } from 'react-native-heroicons/outline';
import { UsersIcon as SolidUsersIcon } from 'react-native-heroicons/solid';
import { Glyph } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';

interface SharedSwitchProps {
  label: string;
  on: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** Every row has one, so it is a faint icon until the item is shared. */
export function SharedSwitch({ label, on, disabled, onPress }: SharedSwitchProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Glyph
        icon={on ? SolidUsersIcon : UsersIcon}
        size={20}
        color={on ? palette.accent : palette.hint}
      />
    </Pressable>
  );
}
