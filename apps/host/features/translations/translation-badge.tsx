import type { HostGuide } from '@porchlight/api-client';
import { sizes } from '@porchlight/theme';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Touchable } from '@/components/touchable';
import { useIsOnline } from '@/lib/connectivity/use-is-online';

import { summarizeTranslations } from './translation-summary';

const BADGE_HEIGHT = 26;
const TOUCH_PADDING = (sizes.touchTarget - BADGE_HEIGHT) / 2;

/** Sums up a property's translations, and opens the list of those that need a decision. */
export function TranslationBadge({ guide }: { guide: HostGuide }): ReactElement | null {
  const { t } = useTranslation('translations');
  const isOnline = useIsOnline();
  const { totalCount, pendingCount, failedCount, sourceChangedCount } =
    summarizeTranslations(guide);
  if (totalCount === 0) return null;

  function getBadgeProps(): Pick<ComponentProps<typeof Badge>, 'tone' | 'label'> {
    const reviewCount = failedCount + sourceChangedCount;
    if (reviewCount > 0) {
      return { tone: 'warning', label: t('badge.toCheck', { count: reviewCount }) };
    }
    if (pendingCount > 0) {
      return { tone: 'neutral', label: t(isOnline ? 'badge.translating' : 'badge.waiting') };
    }
    return { tone: 'success', label: t('badge.translated') };
  }

  return (
    <Touchable
      onPress={() => router.push(`/properties/${guide.property.id}/translations`)}
      style={styles.touchTarget}
    >
      <Badge icon="language" {...getBadgeProps()} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends above and below the badge without moving its neighbours.
  touchTarget: { maxWidth: '100%', marginVertical: -TOUCH_PADDING, paddingVertical: TOUCH_PADDING },
});
