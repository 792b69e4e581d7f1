import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SourceCodePro_500Medium } from '@expo-google-fonts/source-code-pro/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from '@porchlight/theme';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { ErrorBoundary } from './components/error-boundary';
import { ScreenFrame } from './components/screen-frame';
import { useKioskStore } from './lib/kiosk-store';
import { GuideScreen } from './screens/guide-screen';
import { MessageScreen } from './screens/message-screen';
import { PairingScreen } from './screens/pairing-screen';

export function Root(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.semibold]: Inter_600SemiBold,
    [fonts.bold]: Inter_700Bold,
    [fonts.mono]: SourceCodePro_500Medium,
    ...Ionicons.font,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ScreenFrame>
      <ErrorBoundary fallback={<MessageScreen kind="error" />}>
        <CurrentScreen />
      </ErrorBoundary>
    </ScreenFrame>
  );
}

function CurrentScreen() {
  const pairingStatus = useKioskStore((state) => state.pairingStatus);
  const session = useKioskStore((state) => state.session);
  const guide = useKioskStore((state) => state.guide);

  if (pairingStatus) return <PairingScreen {...pairingStatus} />;
  if (!session) return null;
  return guide ? <GuideScreen guide={guide} session={session} /> : <MessageScreen kind="loading" />;
}
