import type { HostGuide, PlaceSuggestion } from '@porchlight/api-client';
import { CATEGORY_ICONS } from '@porchlight/guide-view';
import { colors, sizes, spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { IconDisc } from '@/components/icon-disc';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useHasLargeText } from '@/components/use-scaled-width';

import { showDuplicateMessage } from './duplicate-message';
import { selectPlaceReference } from './place-queries';
import { PlaceSummary } from './place-summary';
import { hasProviderPlace } from './place-values';
import { useQuickAdd } from './use-quick-add';

interface Props {
  guide: HostGuide;
  suggestion: PlaceSuggestion;
}

export function SuggestionRow({ guide, suggestion }: Props): ReactElement {
  const { t } = useTranslation('places');
  const { property } = guide;
  const { providerPlaceId, name, address, category } = suggestion;
  const { addPlace, isAdding } = useQuickAdd(property.id, suggestion);
  const isInGuide = hasProviderPlace(guide, providerPlaceId);
  const hasLargeText = useHasLargeText();

  function openCard(): void {
    Keyboard.dismiss();
    router.push({
      pathname: `/properties/${property.id}/places/new`,
      params: selectPlaceReference(suggestion),
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        disabled={isAdding}
        style={styles.button}
        onPress={isInGuide ? showDuplicateMessage : openCard}
      >
        {!hasLargeText && (
          <IconDisc
            name={isInGuide ? 'checkmark' : CATEGORY_ICONS[category]}
            tone={isInGuide ? 'success' : 'accent'}
          />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <PlaceSummary place={suggestion} origin={property} />
          {isInGuide ? (
            <Text variant="captionStrong" color="success">
              {t('search.inGuide')}
            </Text>
          ) : (
            address !== '' && (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {address}
              </Text>
            )
          )}
        </View>
      </Touchable>
      {!isInGuide && (
        <View style={styles.action}>
          {isAdding ? (
            <ActivityIndicator aria-label={t('search.adding')} color={colors.accentText} />
          ) : (
            <IconButton
              icon="add-circle-outline"
              color="accent"
              label={t('search.quickAdd', { name })}
              onPress={addPlace}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  action: { width: sizes.touchTarget },
});
