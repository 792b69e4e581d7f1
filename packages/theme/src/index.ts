/** Design tokens shared by the phone app and the TV. LOOK.md explains their use. */

export const colors = {
  navy: '#0D2236',
  navyDark: '#081624',
  navyRaised: '#132D47',
  tabBar: '#0A1A2E',

  /** A fill, or text on navy. Its contrast on white is 2.1:1, so light surfaces use `accentText`. */
  gold: '#D4AF37',
  goldGlow: 'rgba(212, 175, 55, 0.15)',
  accentText: '#7A5F0B',
  accentTint: '#F8F1DB',

  background: '#FBF9F5',
  card: '#FFFFFF',
  border: '#E2E8F0',
  inputBorder: '#CBD5E1',
  scrim: 'rgba(8, 22, 36, 0.6)',

  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#556578',

  textOnNavy: '#FFFFFF',
  textOnNavySecondary: 'rgba(255, 255, 255, 0.7)',
  cardOnNavy: 'rgba(255, 255, 255, 0.08)',
  borderOnNavy: 'rgba(255, 255, 255, 0.15)',
  successOnNavy: '#34D399',
  warningOnNavy: '#FBBF24',
  errorOnNavy: '#FCA5A5',
} as const;

/** Text and fill pairs for badges and notices. Each pair has a contrast of at least 4.5:1. */
export const tones = {
  neutral: { text: colors.textSecondary, fill: '#F1F5F9' },
  accent: { text: colors.accentText, fill: colors.accentTint },
  success: { text: '#047857', fill: '#E3F5EE' },
  warning: { text: '#92400E', fill: '#FEF3C7' },
  error: { text: '#B91C1C', fill: '#FDE8E8' },
  info: { text: '#1D4ED8', fill: '#E6EEFE' },
} as const;

export type Tone = keyof typeof tones;

/** Family names under which both apps load their bundled fonts. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  /** It must have no ligatures, such as one for `!=`: React Native cannot turn them off. */
  mono: 'SourceCodePro_500Medium',
} as const;

export const fontSizes = {
  xs: 11,
  sm: 13,
  md: 15,
  lg: 17,
  xl: 20,
  xl2: 24,
  xl3: 30,
  xl4: 36,
} as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xl2: 24,
  xl3: 32,
  xl4: 40,
  xl5: 48,
  xl6: 64,
} as const;

export const radii = { sm: 8, md: 12, card: 16, button: 24, full: 9999 } as const;

export const sizes = { touchTarget: 44, input: 50, primaryButton: 56 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.06)',
  raised: '0 8px 24px rgba(15, 23, 42, 0.16)',
  gold: '0 6px 18px rgba(212, 175, 55, 0.35)',
} as const;

export const motion = { fastMs: 150, normalMs: 250, slowMs: 350, pressedScale: 0.97 } as const;
