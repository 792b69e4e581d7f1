import type { GuideViewHandle } from '@porchlight/guide-view';
import { colors, radii, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';

const KEYS = [
  { key: 'back', icon: 'arrow-undo-outline' },
  { key: 'left', icon: 'chevron-back' },
  { key: 'up', icon: 'chevron-up' },
  { key: 'down', icon: 'chevron-down' },
  { key: 'right', icon: 'chevron-forward' },
] as const;

/** The keys of the TV's remote control. The scaled-down guide's own targets are small. */
export function RemoteControl({
  onKeyPress,
}: {
  onKeyPress: GuideViewHandle['pressKey'];
}): ReactElement {
  const { t } = useTranslation('preview');
  return (
    <View role="toolbar" aria-label={t('remote.label')} style={styles.remote}>
      {KEYS.map(({ key, icon }) => (
        <IconButton
          key={key}
          icon={icon}
          label={t(`remote.${key}`)}
          onPress={() => onKeyPress(key)}
        />
      ))}
      <Button variant="text" label={t('remote.select')} onPress={() => onKeyPress('select')} />
    </View>
  );
}

const styles = StyleSheet.create({
  remote: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderOnNavy,
    backgroundColor: colors.cardOnNavy,
  },
});
