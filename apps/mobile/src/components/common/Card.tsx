import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export interface CardProps extends ViewProps {
  /** Turn off for a divided list whose rows bring their own padding. */
  padded?: boolean;
  className?: string;
}

const FAINT_SHADOW = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.06)' };

export function Card({ padded = true, className = '', style, ...rest }: CardProps): ReactElement {
  return (
    <View
      className={`rounded-card border border-divider bg-card ${padded ? 'p-4' : ''} ${className}`}
      style={[FAINT_SHADOW, style]}
      {...rest}
    />
  );
}
