export type ColorScheme = 'light' | 'dark';

/** The colours that an icon, tile, banner or card can be tinted with. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'listening' | 'textSecondary';

const lightColors = {
  screen: '#FFFFFF',
  card: '#F8FAFC',
  /** Sheets, dialogs and toasts. */
  overlay: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  /** Primary text and icons. */
  primary: '#1D4ED8',
  /** A primary background, under `onFill`. */
  primaryFill: '#1D4ED8',
  primarySoft: '#EFF6FF',
  success: '#047857',
  warning: '#92400E',
  error: '#B91C1C',
  errorFill: '#B91C1C',
  listening: '#6D28D9',
  listeningFill: '#6D28D9',
  onFill: '#FFFFFF',
  /** The background of a search match. */
  highlight: '#FDE68A',
  /** The background of a page image. */
  paper: '#FFFFFF',
  scrim: '#0F172A80',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  screen: '#0F172A',
  card: '#1E293B',
  overlay: '#162033',
  border: '#334155',
  text: '#F8FAFC',
  textSecondary: '#9FAEC2',
  primary: '#60A5FA',
  primaryFill: '#2563EB',
  primarySoft: '#172554',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#F87171',
  errorFill: '#DC2626',
  listening: '#A78BFA',
  listeningFill: '#7C3AED',
  onFill: '#FFFFFF',
  highlight: '#713F12',
  paper: '#FFFFFF',
  scrim: '#020617B3',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Returns `hexColor` (`#RRGGBB`) with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** The text colours of the light scheme are too dark to dilute: they would give grey and brown. */
const TINT_HUES: Record<Tone, string> = {
  primary: '#3B82F6',
  success: '#10B981',
  warning: '#F59E0B',
  error: '#EF4444',
  listening: '#8B5CF6',
  textSecondary: '#7C8BA1',
};

/** Returns a translucent background or border for content of `tone`, in either scheme. */
export function getTint(tone: Tone, opacity: number): string {
  return applyOpacity(TINT_HUES[tone], opacity);
}
