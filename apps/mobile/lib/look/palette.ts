/** Every text colour reaches 4.5:1 on a card and on its own 10% tint. */
const light = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  foreground: '#000000',
  muted: '#F4F4F5',
  'muted-foreground': '#56565D',
  border: '#E4E4E7',
  outline: '#8C8C99',
  primary: '#117D39',
  'primary-foreground': '#FFFFFF',
  danger: '#D51212',
  'danger-fill': '#D51212',
  'danger-foreground': '#FAFAFA',
  warning: '#976106',
  'warning-fill': '#F59E0B',
  info: '#0B62F1',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  background: '#0C0A09',
  card: '#1C1917',
  foreground: '#F2F2F2',
  muted: '#262626',
  'muted-foreground': '#A1A1AA',
  border: '#3A3A3F',
  outline: '#6F6F77',
  primary: '#22C55E',
  'primary-foreground': '#052E16',
  danger: '#DC6666',
  'danger-fill': '#7F1D1D',
  'danger-foreground': '#FEF2F2',
  warning: '#F59E0B',
  'warning-fill': '#F59E0B',
  info: '#4488F6',
};

export const PALETTES = { light, dark };
export type ThemeName = keyof typeof PALETTES;
