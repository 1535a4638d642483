import { createContext, useContext, type ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Glyph, type IconType } from './Glyph';
import { useSinglePress } from './tapGuard';

const TONES = {
  accent: { box: '', color: 'accent' },
  tinted: { box: 'bg-tint', color: 'accent' },
  muted: { box: '', color: 'muted' },
  danger: { box: '', color: 'danger' },
  onBrand: { box: '', color: 'on-brand' },
} as const;

type IconTone = keyof typeof TONES;

/** The default tone of the buttons below it. The green header sets it to white. */
export const IconToneContext = createContext<IconTone>('accent');

export interface IconButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  icon: IconType;
  onPress: () => void;
  tone?: IconTone;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone,
  disabled,
  className = '',
  ...rest
}: IconButtonProps): ReactElement {
  const inherited = useContext(IconToneContext);
  const look = TONES[tone ?? inherited];
  const palette = usePalette();
  const press = useSinglePress(onPress, label);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${look.box} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Glyph icon={icon} color={palette[look.color]} />
    </Pressable>
  );
}
