import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const WEIGHTS = {
  regular: 'font-poppins',
  medium: 'font-poppins-medium',
  bold: 'font-poppins-bold',
} as const;

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  onBrand: 'text-on-brand',
} as const;

const VARIANTS = {
  amount: { size: 'text-amount', weight: 'bold', tone: 'ink' },
  title: { size: 'text-title', weight: 'bold', tone: 'ink' },
  heading: { size: 'text-heading', weight: 'bold', tone: 'ink' },
  body: { size: 'text-body', weight: 'regular', tone: 'ink' },
  small: { size: 'text-small', weight: 'regular', tone: 'ink' },
  caption: { size: 'text-caption', weight: 'regular', tone: 'ink' },
  section: { size: 'text-caption uppercase tracking-widest', weight: 'bold', tone: 'muted' },
} as const;

export interface TxtProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: keyof typeof TONES;
  weight?: keyof typeof WEIGHTS;
  className?: string;
}

export function Txt({
  variant = 'body',
  tone,
  weight,
  className = '',
  ...rest
}: TxtProps): ReactElement {
  const look = VARIANTS[variant];
  return (
    <Text
      className={`${look.size} ${WEIGHTS[weight ?? look.weight]} ${TONES[tone ?? look.tone]} ${className}`}
      {...rest}
    />
  );
}
