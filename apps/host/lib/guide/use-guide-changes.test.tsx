import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp, signUpHost } from '@/test-support/render-app';
import { TestNetwork, buildErrorResponse } from '@/test-support/test-network';

async function renderDashboard(network = new TestNetwork()) {
  const host = await signUpHost();
  const property = await host.createProperty();
  await renderApp({ host, network, route: `/properties/${property.id}` });
  await screen.findByText('Local guide');
  const countStreams = () => network.requests.filter((path) => path.endsWith('/changes')).length;
  return { host, property, countStreams };
}

function interceptStream(respond) {
  const network = new TestNetwork();
  network.intercept((request, forward) =>
    request.url.endsWith('/changes') ? respond() : forward(),
  );
  return network;
}

/** The refetch that follows the stream's first connection could deliver the first change. */
async function createFirstPlace(property) {
  await property.createPlace();
  await screen.findByText('1 place');
}

afterEach(() => focusManager.setFocused(undefined));

test('a change from another phone appears without a refresh', async () => {
  const { property } = await renderDashboard();
  await createFirstPlace(property);

  await property.createPlace();

  expect(await screen.findByText('2 places')).toBeOnTheScreen();
});

test('changes still arrive while a proxy drops the stream', async () => {
  const { property } = await renderDashboard(
    interceptStream(async () => new Response('Bad Gateway', { status: 502 })),
  );
  await createFirstPlace(property);

  await property.createPlace();

  expect(await screen.findByText('2 places')).toBeOnTheScreen();
});

test('returning from the background opens a new stream and fetches the missed changes', async () => {
  const { property, countStreams } = await renderDashboard();
  await waitFor(() => expect(countStreams()).toBe(1));
  act(() => focusManager.setFocused(false));
  await property.createPlace();

  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('1 place')).toBeOnTheScreen();
  expect(countStreams()).toBe(2);
});

test('a 401 on the stream returns to Sign-in', async () => {
  let resolveStreamResponse;
  const streamResponse = new Promise((resolve) => (resolveStreamResponse = resolve));
  await renderDashboard(interceptStream(() => streamResponse));

  resolveStreamResponse(buildErrorResponse(401, 'invalid_token'));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a property that another phone deletes leaves the screen', async () => {
  const { host, property } = await renderDashboard();

  await host.api.DELETE('/v1/properties/{propertyId}', { params: property.params });

  await waitFor(() => expect(screen.queryByText('Local guide')).not.toBeOnTheScreen());
});
