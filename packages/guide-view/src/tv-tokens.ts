import { colors } from '@porchlight/theme';

/** Sizes in canvas pixels. The margins are the 5% overscan plus room for the burn-in shift. */
export const canvas = { width: 1920, height: 1080, marginX: 104, marginY: 62 } as const;

export const CONTENT_WIDTH = canvas.width - 2 * canvas.marginX;

/** The y coordinate at which a page's content starts, below the header. */
export const CONTENT_TOP = 164;

export const tvRadii = { tile: 28, card: 36 } as const;

/** Returns the six-digit hexadecimal `color` with `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}

/** The least opacity of a dark scrim that keeps white text at 4.5:1 over a white photo. */
export const TEXT_SCRIM_OPACITY = 0.66;

export const tvColors = {
  /** A surface that keeps white, secondary and gold text at 4.5:1 over a white photo. */
  glass: applyOpacity(colors.navyDark, 0.84),
  goldLight: '#F4DC8A',
} as const;
