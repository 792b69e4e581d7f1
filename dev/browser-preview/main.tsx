import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { resolveApiUrl } from '@/lib/api-url';
import { Root } from '@/root';

import { browserAdapters } from './stand-ins';

const API_URL_STORAGE_KEY = 'porchlight:preview-api-url';

// The router drops `?api=` from the address, so the tab remembers it for a reload.
const requestedApiUrl = new URLSearchParams(location.search).get('api');
if (requestedApiUrl) sessionStorage.setItem(API_URL_STORAGE_KEY, requestedApiUrl);

const apiUrl = resolveApiUrl({
  configuredUrl: sessionStorage.getItem(API_URL_STORAGE_KEY) ?? undefined,
  bundlerHostUri: location.host,
  port: process.env.EXPO_PUBLIC_API_PORT,
});

function App(): ReactElement {
  return <Root adapters={browserAdapters} apiUrl={apiUrl} />;
}

registerRootComponent(App);
