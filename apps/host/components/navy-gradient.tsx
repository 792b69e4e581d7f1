import { colors } from '@porchlight/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent with the background of the navy screens. */
export function NavyGradient(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.navy, colors.navyDark, colors.navy]}
      style={StyleSheet.absoluteFill}
    />
  );
}
