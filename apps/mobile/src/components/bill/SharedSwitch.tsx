import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { UsersIcon } from 'react-native-heroicons/outline';
import { UsersIcon as SolidUsersIcon } from 'react-native-heroicons/solid';
import { Glyph, Txt } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';
import { billText as t } from '@/i18n';

interface SharedSwitchProps {
  name: string;
  on: boolean;
  disabled: boolean;
  onPress: () => void;
}

/**
 * Every row has one, so it is a faint icon until the item is shared.
 * A narrow phone leaves the word out, to keep its room for the names.
 */
export function SharedSwitch({ name, on, disabled, onPress }: SharedSwitchProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="switch"
      aria-label={t('item.sharedLabel', { name })}
      aria-checked={on}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-1.5 px-3 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      {on && (
        <Txt variant="caption" weight="medium" tone="accent" className="max-[349px]:hidden">
          {t('item.shared')}
        </Txt>
      )}
      <Glyph
        icon={on ? SolidUsersIcon : UsersIcon}
        size={20}
        color={on ? palette.accent : palette.hint}
      />
    </Pressable>
  );
}
