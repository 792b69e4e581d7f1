import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { routingQueue } from 'expo-router/build/global-state/routingQueue';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { useEffect, useState } from 'react';

import type { HostDriver } from '../../../dev/api-driver';
import { AppProviders } from '../app-providers';
import type { DeviceAdapters } from '../lib/device-adapters/types';
import { isWaiting } from '../lib/edit-queue/edit';
import type { Services } from '../lib/services/create-services';
import { useServices } from '../lib/services/services-context';
import { createTestAdapters } from './test-adapters';
import { APP_API_URL, TestNetwork } from './test-network';

export { signUpHost } from './test-network';

const routes = getMockContext('apps/host/app');

interface RenderAppOptions {
  /** The host to sign in. Without one, the app starts signed out. */
  host?: HostDriver;
  route?: string;
  adapters?: Partial<DeviceAdapters>;
  /** Pass one to intercept the app's first requests. */
  network?: TestNetwork;
}

let renderedApp: { services: Services; network: TestNetwork } | null = null;

// Unmounting ends neither the requests in flight nor the prefetch of guides. They would navigate
// the next test's app, join its `network.requests`, and keep the Jest worker alive.
afterEach(async () => {
  renderedApp?.network.setConnected(false);
  renderedApp?.services.guideCache.clear();
  renderedApp = null;
  await AsyncStorage.clear();
});

/** Mounts the routes once the host is signed in, so that the first route is not redirected. */
function SignedInRoutes({
  host,
  route,
  onReady,
}: RenderAppOptions & { onReady: (services: Services) => void }) {
  const services = useServices();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.resolve(host && services.session.signIn(host.credentials)).then(() =>
      setIsReady(true),
    );
  }, [host, services]);
  useEffect(() => {
    if (isReady) onReady(services);
  }, [isReady, onReady, services]);
  return isReady && <ExpoRoot context={routes} location={route} />;
}

/** Renders the real app against the test server. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { host, route = '/', network = new TestNetwork() } = options;
  const adapters = { ...createTestAdapters(), ...options.adapters };
  const handleReady = jest.fn<void, [Services]>();
  globalThis.fetch = network.fetch;
  // The queue is global, so an action that the previous app did not run would run in this one.
  routingQueue.queue = [];

  render(
    <AppProviders adapters={adapters} apiUrl={APP_API_URL}>
      <SignedInRoutes host={host} route={route} onReady={handleReady} />
    </AppProviders>,
  );
  // Responses of a real server arrive at any time, so React cannot expect them inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await waitFor(() => expect(handleReady).toHaveBeenCalled());
  const [services] = handleReady.mock.calls[0];
  renderedApp = { services, network };

  /** Switches airplane mode off or on. */
  function setOnline(isConnected: boolean) {
    network.setConnected(isConnected);
    const [notifyListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    act(() => notifyListener({ isConnected } as NetInfoState));
  }

  return { services, adapters, network, setOnline };
}

/** Waits until the server has answered every edit in the rendered app's queue. */
export async function waitUntilSent() {
  const { store } = renderedApp!.services.editQueue;
  await waitFor(() => expect(store.getState().edits.filter(isWaiting)).toEqual([]));
}
