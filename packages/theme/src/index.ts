import colors from './palettes.json';

export type ColorName = keyof typeof colors.light;
export type Palette = Record<ColorName, string>;

/** Hex values, for whatever cannot take a class name: icons, spinners, navigation bars. */
export const palettes: Record<'light' | 'dark', Palette> = colors;
