import { colors } from '@porchlight/theme';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGuideChanges } from '@/lib/guide/use-guide-changes';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

/** The stack of one property's screens, which share a single change stream. */
export function PropertyLayout(): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  useGuideChanges(propertyId);
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
