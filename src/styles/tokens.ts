export const FONT_FAMILIES = { regular: 'K2D_400Regular', semiBold: 'K2D_600SemiBold' } as const;

export const SPACING = { gutter: 16, cardPadding: 18, gap: 14, small: 8, tiny: 4 } as const;

export const RADII = { input: 12, card: 20, listCard: 28, panel: 32, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Content stays this wide, centred, on tablets. */
export const MAX_CONTENT_WIDTH = 680;

export const LIGHT_COLORS = {
  background: '#F0F0F0',
  surface: '#FFFFFF',
  surfaceInset: '#F5F6F8',
  textPrimary: '#111111',
  textSecondary: '#666666',
  border: '#DADCE0',
  divider: '#ECEDF0',
  /** For graphics only: it lacks the contrast for text. */
  accent: '#4287F5',
  accentText: '#1B62D6',
  accentFill: '#1B62D6',
  accentTint: '#EAF1FD',
  onAccent: '#FFFFFF',
  accentGradientStart: '#5A9FFF',
  accentGradientEnd: '#4287F5',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  debtFirst: '#4287F5',
  hybrid: '#12A08F',
  investFirst: '#F26200',
  /** Text on a strategy colour. */
  onStrategy: '#111111',
  thumb: '#FFFFFF',
  inverseSurface: '#232323',
  onInverseSurface: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorName, string> = {
  background: '#1A1A1A',
  surface: '#232323',
  surfaceInset: '#2C2C2C',
  textPrimary: '#FFFFFF',
  textSecondary: '#A1A1A6',
  border: '#47474A',
  divider: '#323234',
  accent: '#FF6800',
  accentText: '#FF8A3D',
  accentFill: '#FF6800',
  accentTint: '#37291F',
  onAccent: '#111111',
  accentGradientStart: '#FF8C00',
  accentGradientEnd: '#FF6800',
  danger: '#FF7B72',
  onDanger: '#111111',
  debtFirst: '#5A9FFF',
  hybrid: '#2DC9B4',
  investFirst: '#FF7A1F',
  onStrategy: '#111111',
  thumb: '#FFFFFF',
  inverseSurface: '#3D3D40',
  onInverseSurface: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Below this window height, decorations shrink or are hidden. */
export const SHORT_WINDOW_HEIGHT = 700;
