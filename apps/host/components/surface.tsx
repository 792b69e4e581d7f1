import { colors, tones, type Tone } from '@porchlight/theme';
import { createContext, useContext } from 'react';

/** The background that a component is drawn on. */
export type Surface = 'light' | 'navy';

const LIGHT_PALETTE = {
  primary: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  accent: colors.accentText,
  success: tones.success.text,
  warning: tones.warning.text,
  error: tones.error.text,
  info: tones.info.text,
  card: colors.card,
  border: colors.border,
  inputBorder: colors.inputBorder,
  focusBorder: colors.navy,
};

type Palette = Record<keyof typeof LIGHT_PALETTE, string>;

export type TextColor = Exclude<keyof Palette, 'card' | 'border' | 'inputBorder' | 'focusBorder'>;

const NAVY_PALETTE: Palette = {
  primary: colors.textOnNavy,
  secondary: colors.textOnNavySecondary,
  muted: colors.textOnNavySecondary,
  accent: colors.gold,
  success: colors.successOnNavy,
  warning: colors.warningOnNavy,
  error: colors.errorOnNavy,
  info: colors.textOnNavy,
  card: colors.cardOnNavy,
  border: colors.borderOnNavy,
  inputBorder: colors.borderOnNavy,
  focusBorder: colors.gold,
};

const SurfaceContext = createContext<Surface>('light');

export const SurfaceProvider = SurfaceContext.Provider;

/** Returns a status's text and fill. On navy, the pale fills of `tones` would glare. */
export function useToneColors(tone: Tone): { text: string; fill: string } {
  if (useContext(SurfaceContext) === 'light') return tones[tone];
  return { text: NAVY_PALETTE[tone === 'neutral' ? 'primary' : tone], fill: colors.navyDark };
}

/** Returns the colours that are legible on the nearest `SurfaceProvider`'s background. */
export function usePalette(): Palette {
  return useContext(SurfaceContext) === 'navy' ? NAVY_PALETTE : LIGHT_PALETTE;
}
