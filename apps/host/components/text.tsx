import { fonts, fontSizes } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { usePalette, type TextColor } from './surface';

const variants = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: fontSizes.xl3, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: fontSizes.xl2, lineHeight: 30, letterSpacing: -0.4 },
  heading: {
    fontFamily: fonts.semibold,
    fontSize: fontSizes.lg,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: fontSizes.md, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: fontSizes.md, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: fontSizes.sm, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: fontSizes.sm, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: fontSizes.sm, lineHeight: 18 },
  mono: { fontFamily: fonts.mono, fontSize: fontSizes.md, lineHeight: 22 },
});

type Variant = keyof typeof variants;

export const MAX_FONT_SCALE = 2;
/** For text with little room: a badge, or a bar that never scrolls out of the way. */
export const MAX_COMPACT_FONT_SCALE = 1.5;

/** Each cap keeps a long word on one line at 320 points, and the heading larger than body text. */
const MAX_HEADING_FONT_SCALES: Partial<Record<Variant, number>> = {
  display: 1.5,
  title: 1.5,
  heading: 1.8,
};

interface Props extends TextProps {
  variant?: Variant;
  color?: TextColor;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const isHeading = variant in MAX_HEADING_FONT_SCALES;
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[variants[variant], { color: palette[color], textAlign: align }, style]}
    />
  );
}
