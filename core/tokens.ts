/** The design tokens. They feed the Paper theme, the navigation theme and the page's CSS variables. */

export const lightColors = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#D1D5DB',
  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#6B7280',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryContainer: '#ECFDF5',
  accent: '#059669',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  warningAccent: '#D97706',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  ai: '#6D28D9',
  aiContainer: '#EDE9FE',
  info: '#1D4ED8',
  infoContainer: '#DBEAFE',
  backdrop: 'rgba(3, 7, 18, 0.55)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#030712',
  surface: '#111827',
  surfaceMuted: '#1F2937',
  border: '#1F2937',
  inputBorder: '#4B5563',
  text: '#F9FAFB',
  textSecondary: '#D1D5DB',
  textMuted: '#9CA3AF',
  primary: '#34D399',
  onPrimary: '#022C22',
  primaryContainer: '#06302A',
  accent: '#34D399',
  warning: '#FCD34D',
  warningContainer: '#3B2A08',
  warningAccent: '#FBBF24',
  error: '#FCA5A5',
  errorContainer: '#3F1517',
  ai: '#C4B5FD',
  aiContainer: '#2A1B52',
  info: '#93C5FD',
  infoContainer: '#14264D',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

/** Colors that are the same in light and dark mode. */
export const fixedColors = {
  headerStart: '#065F46',
  headerMiddle: '#047857',
  headerEnd: '#059669',
  onHeader: '#FFFFFF',
  headerTile: 'rgba(2, 44, 34, 0.32)',
  headerFern: '#022C22',
  headerAccent: '#A7F3D0',
  paper: '#FFFFFF',
  ink: '#000000',
};

export const radii = { badge: 6, chip: 8, control: 10, card: 12, raisedCard: 16, sheet: 24 };

export const sizes = { screenMargin: 16, cardPadding: 12, button: 48, touchTarget: 44, column: 640 };

export const shadows = {
  card: '0 1px 2px rgba(3, 7, 18, 0.05)',
  raised: '0 6px 18px rgba(3, 7, 18, 0.12)',
};

export const MOTION_DURATION_MS = 200;

/** A color that has a matching container color. */
export type Tone = 'primary' | 'warning' | 'error' | 'ai' | 'info';

const ROTATING_TONES: Tone[] = ['info', 'ai', 'warning', 'primary'];

/** Returns the tone of an option letter or an avatar. It carries no meaning. */
export function getRotatingTone(index: number): Tone {
  return ROTATING_TONES[index % ROTATING_TONES.length];
}
