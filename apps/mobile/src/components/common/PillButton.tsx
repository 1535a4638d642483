import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Glyph, type IconType } from './Glyph';
import { useSinglePress } from './tapGuard';
import { Txt } from './Txt';

const VARIANTS = {
  primary: { box: 'min-h-14 bg-brand px-6', tone: 'onBrand', color: 'on-brand' },
  outline: { box: 'min-h-14 border border-field bg-card px-5', tone: 'accent', color: 'accent' },
  danger: { box: 'min-h-14 border border-danger bg-card px-5', tone: 'danger', color: 'danger' },
  plain: { box: 'min-h-11 px-3', tone: 'accent', color: 'accent' },
} as const;

export interface PillButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  loading?: boolean;
  icon?: IconType;
  className?: string;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  loading = false,
  disabled,
  icon,
  className = '',
  ...rest
}: PillButtonProps): ReactElement {
  const look = VARIANTS[variant];
  const color = usePalette()[look.color];
  const inactive = Boolean(disabled) || loading;
  const press = useSinglePress(onPress, label);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={inactive}
      onPress={press}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full py-2 active:scale-[0.96] ${look.box} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...rest}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {!loading && icon && <Glyph icon={icon} color={color} size={20} />}
      <Txt weight="bold" tone={look.tone} className="shrink text-center">
        {label}
      </Txt>
    </Pressable>
  );
}
