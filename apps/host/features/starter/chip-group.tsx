import { spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/field-frame';

interface Props {
  label: string;
  hint?: string;
  /** Shows every chip at once. Otherwise the chips form one row that scrolls sideways. */
  isWrapped?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, hint, isWrapped = false, children }: Props): ReactElement {
  return (
    <FieldFrame label={label} hint={hint}>
      {isWrapped ? (
        <View style={styles.wrappedChips}>{children}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.scrollingChips}
        >
          {children}
        </ScrollView>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The row scrolls through the screen's padding, up to its edges.
  scrollView: { marginHorizontal: -spacing.lg },
  scrollingChips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
