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

const HEADING_VARIANTS: readonly Variant[] = ['display', 'title', 'heading'];

export const MAX_FONT_SCALE = 2;
/** Headings start large, so a lower cap keeps a long word on one line at 320 points. */
const MAX_HEADING_FONT_SCALE = 1.5;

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
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[variants[variant], { color: palette[color], textAlign: align }, style]}
    />
  );
}
