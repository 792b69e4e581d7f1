import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SourceCodePro_500Medium } from '@expo-google-fonts/source-code-pro/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from '@porchlight/theme';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { usePreferences } from '@/lib/preferences';

const FONT_SOURCES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  [fonts.mono]: SourceCodePro_500Medium,
  ...Ionicons.font,
};

/** Loads the fonts and the stored preferences. If either fails, the app starts with defaults. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [arePreferencesRead, setArePreferencesRead] = useState(false);

  useEffect(() => {
    void Promise.resolve(usePreferences.persist.rehydrate()).finally(() =>
      setArePreferencesRead(true),
    );
  }, []);

  return arePreferencesRead && (areFontsLoaded || fontError !== null);
}
