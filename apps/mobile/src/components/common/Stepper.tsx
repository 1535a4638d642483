import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { MinusIcon, PlusIcon } from 'react-native-heroicons/outline';
import { usePalette } from '@/hooks/usePalette';
import { Glyph, type IconType } from './Glyph';
import { Txt } from './Txt';

export interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

interface StepProps {
  label: string;
  icon: IconType;
  disabled: boolean;
  onPress: () => void;
}

function Step({ label, icon, disabled, onPress }: StepProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View className="h-9 w-9 items-center justify-center rounded-lg bg-divider">
        <Glyph icon={icon} color={palette.ink} size={18} />
      </View>
    </Pressable>
  );
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  disabled = false,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} className="flex-row items-center">
      <Step
        label={t('decrease', { label })}
        icon={MinusIcon}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Txt aria-live="polite" weight="bold" className="min-w-7 text-center">
        {value}
      </Txt>
      <Step
        label={t('increase', { label })}
        icon={PlusIcon}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
