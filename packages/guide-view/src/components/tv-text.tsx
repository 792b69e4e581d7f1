import { colors, fonts } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

type TvTextProps = TextProps & { variant?: keyof typeof variants; color?: string };

/** Canvas text. It ignores the phone's font scale, so Preview breaks lines where the TV does. */
export function TvText({
  variant = 'body',
  color = colors.textOnNavy,
  style,
  ...props
}: TvTextProps): ReactElement {
  return <Text allowFontScaling={false} style={[variants[variant], { color }, style]} {...props} />;
}

const variants = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 100, lineHeight: 114, letterSpacing: -2.5 },
  title: { fontFamily: fonts.bold, fontSize: 72, lineHeight: 86, letterSpacing: -1.5 },
  titleSmall: { fontFamily: fonts.bold, fontSize: 54, lineHeight: 66, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.semibold, fontSize: 38, lineHeight: 48, letterSpacing: -0.4 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 44, lineHeight: 62, letterSpacing: -0.4 },
  body: { fontFamily: fonts.regular, fontSize: 34, lineHeight: 50 },
  label: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 36 },
  caption: { fontFamily: fonts.regular, fontSize: 28, lineHeight: 40 },
  codeSmall: { fontFamily: fonts.mono, fontSize: 28, lineHeight: 38 },
  code: { fontFamily: fonts.mono, fontSize: 36, lineHeight: 46 },
  codeLarge: { fontFamily: fonts.mono, fontSize: 50, lineHeight: 66 },
});
