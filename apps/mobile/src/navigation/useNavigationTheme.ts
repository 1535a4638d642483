import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import type { FontFamily } from '@/config/fonts';
import { usePalette } from '@/hooks/usePalette';

const face = (fontFamily: FontFamily) => ({ fontFamily, fontWeight: 'normal' }) as const;

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  const dark = useColorScheme() === 'dark';
  return useMemo(
    () => ({
      dark,
      colors: {
        primary: palette.accent,
        background: palette.panel,
        card: palette.card,
        text: palette.ink,
        border: palette.divider,
        notification: palette.danger,
      },
      fonts: {
        regular: face('Poppins_400Regular'),
        medium: face('Poppins_500Medium'),
        bold: face('Poppins_700Bold'),
        heavy: face('Poppins_700Bold'),
      },
    }),
    [dark, palette],
  );
}
