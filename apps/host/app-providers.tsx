import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FlashMessageHost } from '@/components/flash-message-host';
import { DeviceAdaptersProvider, type DeviceAdapters } from '@/lib/device-adapters';
import { useLanguageSync } from '@/lib/i18n';
import { ServicesProvider } from '@/lib/services/services-provider';

export interface AppConfiguration {
  adapters: DeviceAdapters;
  apiUrl: string;
}

interface Props extends AppConfiguration {
  children: ReactNode;
}

/** Everything that screens expect above them, other than the router. */
export function AppProviders({ adapters, apiUrl, children }: Props): ReactElement {
  useLanguageSync();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceAdaptersProvider value={adapters}>
            <ServicesProvider apiUrl={apiUrl} photoStorage={adapters.photoStorage}>
              {children}
            </ServicesProvider>
          </DeviceAdaptersProvider>
          <FlashMessageHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
