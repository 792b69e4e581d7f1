import { spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';

interface Props {
  icon: IconName;
  children: ReactNode;
}

/** One fact of the place card, beside its icon. */
export function FactRow({ icon, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Icon isInline name={icon} size={18} color="accent" />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  content: { flex: 1, gap: spacing.xxs },
});
