import { radii, spacing, tones, type Tone } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { MAX_COMPACT_FONT_SCALE, Text } from './text';

interface Props {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function Badge({ tone, icon, label }: Props): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon isInline name={icon} size={14} tint={text} />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.label, { color: text }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
