import { radii, spacing, type Tone } from '@porchlight/theme';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { useToneColors } from './surface';
import { Text } from './text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'bulb',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  info: 'information-circle',
};

interface Props {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  /** Actions, shown in a row under the message. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, icon, children }: Props): ReactElement {
  const { text, fill } = useToneColors(tone);
  const isError = tone === 'error';

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon isInline name={icon ?? DEFAULT_ICONS[tone]} size={18} tint={text} />
      <View style={styles.body}>
        <View accessible role={isError ? 'alert' : 'status'} style={styles.texts}>
          {title !== undefined && (
            <Text variant="captionStrong" style={{ color: text }}>
              {title}
            </Text>
          )}
          <Text variant="caption" style={{ color: text }}>
            {message}
          </Text>
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  body: { flex: 1 },
  texts: { gap: spacing.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
});
