import { colors } from '@porchlight/theme';
import { router, Stack, useLocalSearchParams, useUnstableGlobalHref } from 'expo-router';
import type { ReactElement } from 'react';

import { useGuideChanges } from '@/lib/guide/use-guide-changes';
import { useSession } from '@/lib/session/use-session';
import { useSessionRecovery } from '@/lib/session/use-session-recovery';

const NAVY_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.navy } };
const LIGHT_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

export function RootLayout(): ReactElement {
  const isSignedIn = useSession().status === 'signedIn';
  return (
    <Stack screenOptions={{ ...NAVY_OPTIONS, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(host)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export function AuthLayout(): ReactElement {
  return (
    <Stack screenOptions={NAVY_OPTIONS}>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}

export function HostLayout(): ReactElement {
  const href = useUnstableGlobalHref();
  useSessionRecovery('route', {
    takeSnapshot: () => href,
    restoreSnapshot: (interruptedHref) => router.navigate(interruptedHref),
  });
  return (
    <Stack screenOptions={LIGHT_OPTIONS}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

/** The stack of one property's screens, which share a single change stream. */
export function PropertyLayout(): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  useGuideChanges(propertyId);
  return <Stack screenOptions={LIGHT_OPTIONS} />;
}
