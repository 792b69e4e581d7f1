import { colors, radii } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../content/date-format';
import { useGuideContext } from '../guide-context';
import { getLabel } from '../i18n/labels';
import { canvas, tvColors } from '../tv-tokens';
import { PillButton } from './tv-button';
import { TvText } from './tv-text';

type HeaderProps = {
  /** Shows a Back button. */
  onBack?: () => void;
  /** Shown beside the clock. */
  children?: ReactNode;
};

/** The property's name and local time. */
export function Header({ onBack, children }: HeaderProps): ReactElement {
  const { guide, language, now } = useGuideContext();
  const { name, timeZone } = guide.property;

  return (
    <View style={styles.header}>
      {onBack && (
        <PillButton
          label={getLabel('navigation.back', language)}
          icon="arrow-back"
          hitSlop={64}
          onPress={onBack}
        />
      )}
      <View style={[styles.pill, styles.name]}>
        <TvText variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </TvText>
      </View>
      <View style={styles.spacer} />
      {children}
      <View style={styles.pill}>
        <TvText variant="caption" color={colors.textOnNavySecondary}>
          {formatDate(now, language, {
            weekday: 'short',
            day: 'numeric',
            month: 'short',
            timeZone,
          })}
        </TvText>
        <TvText variant="label" style={styles.time}>
          {formatDate(now, language, { hour: '2-digit', minute: '2-digit', timeZone })}
        </TvText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: canvas.marginY,
    left: canvas.marginX,
    right: canvas.marginX,
    flexDirection: 'row',
    gap: 16,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    height: 64,
    paddingHorizontal: 28,
    borderRadius: radii.full,
    backgroundColor: tvColors.glass,
  },
  name: { flexShrink: 1 },
  spacer: { flexGrow: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
