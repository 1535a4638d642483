import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph, Txt, type IconType } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';

interface TogglePillProps {
  /** For screen readers: names what the switch belongs to, which `text` leaves to its place. */
  label: string;
  text: string;
  icon?: IconType;
  on: boolean;
  disabled: boolean;
  onChange: (on: boolean) => void;
}

/** A switch small enough to repeat on every row, inside a full-size touch target. */
export function TogglePill({
  label,
  text,
  icon,
  on,
  disabled,
  onChange,
}: TogglePillProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className={`min-h-11 justify-center active:opacity-60 ${disabled ? 'opacity-50' : ''}`}
    >
      <View
        className={`flex-row items-center gap-1 rounded-full border px-2.5 py-1 ${on ? 'border-brand bg-brand' : 'border-field/60'}`}
      >
        {icon && <Glyph icon={icon} size={14} color={on ? palette['on-brand'] : palette.muted} />}
        <Txt variant="caption" weight="medium" tone={on ? 'onBrand' : 'muted'}>
          {text}
        </Txt>
      </View>
    </Pressable>
  );
}
