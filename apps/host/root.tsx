import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { AppProviders, type AppConfiguration } from '@/app-providers';
import { useIsAppReady } from '@/features/shell/use-is-app-ready';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

export function Root(configuration: AppConfiguration): ReactElement | null {
  const isReady = useIsAppReady();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders {...configuration}>
      <StatusBar style="light" />
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
