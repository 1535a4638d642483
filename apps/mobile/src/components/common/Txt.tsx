import type { ReactElement, ReactNode } from 'react';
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
  section: { size: 'text-caption uppercase', weight: 'bold', tone: 'muted' },
} as const;

export interface TxtProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: keyof typeof TONES;
  weight?: keyof typeof WEIGHTS;
  className?: string;
}

/** Text takes the direction of its first letter. A name or amount set into English must not decide it. */
function leftToRight(text: ReactNode): ReactNode {
  return typeof text === 'string' && /[\u2068\u200f]/.test(text) ? `\u200e${text}` : text;
}

/** Capitals are spaced out. A script without them, such as Devanagari, would fall apart. */
const trackingOf = (text: ReactNode): string =>
  typeof text === 'string' && text.toUpperCase() === text.toLowerCase() ? '' : 'tracking-widest';

export function Txt({
  variant = 'body',
  tone,
  weight,
  className = '',
  children,
  ...rest
}: TxtProps): ReactElement {
  const look = VARIANTS[variant];
  const tracking = variant === 'section' ? trackingOf(children) : '';
  return (
    <Text
      className={`${look.size} ${tracking} ${WEIGHTS[weight ?? look.weight]} ${TONES[tone ?? look.tone]} ${className}`}
      {...rest}
    >
      {leftToRight(children)}
    </Text>
  );
}
