export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#C1E0EC',
  entryBackground: '#ADD8E6',
  entryPattern: 'rgba(255, 255, 255, 0.5)',
  surface: '#FFFFFF',
  /** Tracks, skeletons and neutral chips. */
  surfaceMuted: '#E6ECF0',
  /** The selected segment on a muted track. */
  surfaceRaised: '#FFFFFF',
  divider: '#E6ECF0',
  outline: '#85929D',
  backdrop: 'rgba(16, 24, 36, 0.55)',
  ripple: 'rgba(26, 38, 57, 0.12)',

  text: '#1A2639',
  textSecondary: '#5B6873',
  textSecondaryOnBackground: '#43535F',
  linkOnBackground: '#004080',

  primary: '#0066D6',
  primaryContainer: '#E6F2FF',
  /** Content on a `primary`, `success` or `error` fill. */
  onPrimary: '#FFFFFF',
  success: '#2E7D32',
  successContainer: '#EAF6EB',
  warning: '#9A5B00',
  warningAccent: '#F5A000',
  warningContainer: '#FFF3DC',
  error: '#C9281D',
  errorContainer: '#FDECEA',

  /** Toasts and the offline banner. */
  inverseSurface: '#1A2639',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#9CCDFF',
  inverseSuccess: '#7BD88F',
  inverseError: '#FF8A80',

  /** Content on banners, shortcuts, badges and avatars, whose fills are dark in both schemes. */
  onAccent: '#FFFFFF',
  bannerDrawing: 'rgba(255, 255, 255, 0.24)',
  shortcutGreen: '#2E7D32',
  shortcutOrange: '#D2400F',
  shortcutBlue: '#0066D6',
  badge: '#C9281D',
  brandGreen: '#2E9E4F',
  toggleOff: '#85929D',

  drawer: '#4C5D6B',
  /** The account block and the expanded group. */
  drawerShade: '#41505C',
  drawerActive: '#61707D',
  drawerDivider: 'rgba(255, 255, 255, 0.12)',
  drawerRipple: 'rgba(255, 255, 255, 0.14)',
  drawerText: '#FFFFFF',
  drawerTextSecondary: '#DDE4E9',
  drawerDanger: '#FFD0CC',
  drawerDotSuccess: '#7BD88F',
  drawerDotError: '#FF8A80',
  drawerDotNeutral: '#B8C2CA',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#1A1A1A',
  entryBackground: '#1A1A1A',
  entryPattern: 'rgba(255, 255, 255, 0.09)',
  surface: '#2D2D2D',
  surfaceMuted: '#404040',
  surfaceRaised: '#5E5E5E',
  divider: '#404040',
  outline: '#858C92',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  ripple: 'rgba(255, 255, 255, 0.14)',

  text: '#FFFFFF',
  textSecondary: '#B5BDC4',
  textSecondaryOnBackground: '#CCCCCC',
  linkOnBackground: '#5CADFF',

  primary: '#5CADFF',
  primaryContainer: '#1E3348',
  onPrimary: '#0B1B2E',
  success: '#6FCF7F',
  successContainer: '#22382A',
  warning: '#FFB84D',
  warningAccent: '#FFB84D',
  warningContainer: '#40331C',
  error: '#FF8077',
  errorContainer: '#442625',

  inverseSurface: '#3A4757',
  toggleOff: '#757C82',

  drawer: '#2D2D2D',
  drawerShade: '#242424',
  drawerActive: '#454545',
  drawerTextSecondary: '#B5BDC4',
  drawerDanger: '#FF8077',
};

type Gradient = readonly [string, string];

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  bannerGradients: Record<'soil' | 'hydroponic' | 'noData', Gradient>;
  seriesColors: readonly [string, string, string, string];
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'control' | 'overlay', string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: LIGHT_COLORS,
    bannerGradients: {
      soil: ['#14613A', '#288250'],
      hydroponic: ['#0B4F8A', '#147C9E'],
      noData: ['#56636D', '#6B7780'],
    },
    seriesColors: ['#0066D6', '#D2400F', '#2E7D32', '#1A2639'],
    shadows: {
      card: '0 2px 6px rgba(26, 38, 57, 0.1)',
      control: '0 1px 3px rgba(26, 38, 57, 0.22)',
      overlay: '0 8px 28px rgba(26, 38, 57, 0.28)',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: DARK_COLORS,
    bannerGradients: {
      soil: ['#114D2F', '#217044'],
      hydroponic: ['#0A4172', '#116A88'],
      noData: ['#434C54', '#59636B'],
    },
    seriesColors: ['#5CADFF', '#FF9466', '#6FCF7F', '#E6ECF0'],
    shadows: {
      card: '0 2px 6px rgba(0, 0, 0, 0.3)',
      control: '0 1px 3px rgba(0, 0, 0, 0.4)',
      overlay: '0 8px 28px rgba(0, 0, 0, 0.6)',
    },
  },
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const TONES: Record<Tone, Record<'content' | 'container' | 'accent', ColorName>> = {
  neutral: { content: 'textSecondary', container: 'surfaceMuted', accent: 'textSecondary' },
  primary: { content: 'primary', container: 'primaryContainer', accent: 'primary' },
  success: { content: 'success', container: 'successContainer', accent: 'success' },
  warning: { content: 'warning', container: 'warningContainer', accent: 'warningAccent' },
  error: { content: 'error', container: 'errorContainer', accent: 'error' },
};

export const AVATAR_COLORS = ['#0066D6', '#0F7490', '#B8430F', '#A82E63', '#2E7D32'] as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const PAGE_MARGIN = SPACING.lg;
export const RADIUS = { control: 10, row: 12, card: 16, pill: 20 } as const;
export const MIN_TOUCH_SIZE = 48;
export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;

/** Minimum window widths. */
export const BREAKPOINTS = { tablet: 768, desktop: 1024, wideDesktop: 1440 } as const;
export const MAX_WIDTH = { dialog: 420, form: 560, page: 1200 } as const;
