import { spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';
import { useHasLargeText } from './use-scaled-width';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Truncates the subtitle. By default it wraps. */
  subtitleLineCount?: number;
  icon?: IconName;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

interface Props extends RowContentProps {
  /** Marks a disabled row by colour, because dimming would hide the subtitle that explains it. */
  isMuted?: boolean;
}

/** The layout that `ListRow`, `ChoiceRow` and `SwitchRow` share. */
export function RowContent({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  trailing,
  isDestructive = false,
  isMuted = false,
}: Props): ReactElement {
  const hasLargeText = useHasLargeText();
  const tone = isDestructive ? 'error' : 'accent';
  const titleColor = isDestructive ? 'error' : 'primary';
  return (
    <View style={styles.row}>
      {icon && !hasLargeText && <IconDisc name={icon} tone={isMuted ? 'neutral' : tone} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isMuted ? 'muted' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
