import { colors, radii, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FieldFrame, type FieldTexts } from '@/components/field-frame';
import { IconButton } from '@/components/icon-button';
import { IconDisc } from '@/components/icon-disc';
import { RemoteImage, type RemoteImageProps } from '@/components/remote-image';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

interface Props extends FieldTexts {
  source: RemoteImageProps['source'];
  isPreparing: boolean;
  onChoose: () => void;
  onRemove: () => void;
}

/** The form field of one optional photo: the picture, or a prompt to choose one. */
export function PhotoSlot({
  source,
  isPreparing,
  onChoose,
  onRemove,
  ...texts
}: Props): ReactElement {
  const { t } = useTranslation('photos');

  if (source && !isPreparing) {
    return (
      <FieldFrame {...texts}>
        <View>
          <Touchable aria-label={`${texts.label}: ${t('field.change')}`} onPress={onChoose}>
            <RemoteImage source={source} placeholderIcon="image-outline" style={styles.image} />
          </Touchable>
          <View style={styles.actions}>
            <IconButton variant="scrim" icon="close" label={t('field.remove')} onPress={onRemove} />
          </View>
        </View>
      </FieldFrame>
    );
  }

  const prompt = isPreparing ? t('preparing') : t('field.choose');
  return (
    <FieldFrame {...texts}>
      <Touchable
        aria-label={`${texts.label}: ${prompt}`}
        disabled={isPreparing}
        style={styles.prompt}
        onPress={onChoose}
      >
        {isPreparing ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <IconDisc name="camera-outline" />
        )}
        <Text variant="bodyStrong" color="accent" style={styles.promptLabel}>
          {prompt}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 16 / 9, borderRadius: radii.card },
  actions: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 88,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  promptLabel: { flexShrink: 1 },
});
