import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { resolveApiUrl } from './lib/api-url';
import { nativeAdapters } from './native-adapters';
import { Root } from './root';

const apiUrl = resolveApiUrl({
  configuredUrl: process.env.EXPO_PUBLIC_API_URL,
  bundlerHostUri: Constants.expoConfig?.hostUri,
  port: process.env.EXPO_PUBLIC_API_PORT,
});

function App(): ReactElement {
  return <Root adapters={nativeAdapters} apiUrl={apiUrl} />;
}

registerRootComponent(App);
