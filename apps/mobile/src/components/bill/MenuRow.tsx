import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph, Txt, useSinglePress, type IconType } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';

interface MenuRowProps {
  label: string;
  hint?: string;
  icon: IconType;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

export function MenuRow({
  label,
  hint,
  icon,
  onPress,
  danger,
  disabled,
}: MenuRowProps): ReactElement {
  const palette = usePalette();
  const press = useSinglePress(onPress, label);
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={press}
      className={`min-h-12 flex-row items-center gap-4 py-1 active:opacity-60 ${disabled ? 'opacity-50' : ''}`}
    >
      <Glyph icon={icon} color={danger ? palette.danger : palette.accent} />
      <View className="flex-1">
        <Txt weight="medium" tone={danger ? 'danger' : 'ink'}>
          {label}
        </Txt>
        {hint ? (
          <Txt variant="caption" tone="muted">
            {hint}
          </Txt>
        ) : null}
      </View>
    </Pressable>
  );
}
