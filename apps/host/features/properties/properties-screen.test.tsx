import { screen } from '@testing-library/react-native';

import { enterText } from '@/test-support/enter-text';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { buildErrorResponse, TestNetwork } from '@/test-support/test-network';

test('prompts a new host to add a property', async () => {
  await renderApp({ host: await signUpHost() });

  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});

test('shows a property without a kiosk as not paired', async () => {
  const host = await signUpHost();
  await host.createProperty();
  await renderApp({ host });

  expect(await screen.findByRole('button', { name: /Casa Azul/ })).toHaveTextContent(/Not paired/);
});

test('shows a synced kiosk as online, with its last sync', async () => {
  const host = await signUpHost();
  const property = await host.createProperty();
  await property.reportKioskSynced(await property.pairSimulatedKiosk());
  await renderApp({ host });

  expect(await screen.findByText('Lagos · Synced just now')).toBeOnTheScreen();
  expect(screen.getByText('Online')).toBeOnTheScreen();
});

test('marks a property with a queued edit as unsynced', async () => {
  const host = await signUpHost();
  const property = await host.createProperty();
  const app = await renderApp({ host });
  await screen.findByText('Casa Azul');

  app.setOnline(false);
  await app.services.editQueue.enqueueEdit({
    type: 'updateProperty',
    propertyId: property.id,
    values: { name: 'Casa Verde' },
  });

  expect(await screen.findByRole('button', { name: /Casa Verde/ })).toHaveTextContent(/Unsynced/);
});

test('loads on Retry after a failure', async () => {
  const network = new TestNetwork();
  network.intercept(async (request, forward) =>
    request.url.endsWith('/v1/properties') ? buildErrorResponse(500, 'internal_error') : forward(),
  );
  await renderApp({ host: await signUpHost(), network });
  await screen.findByText("Couldn't load properties");

  network.intercept(null);
  await pressButton('Retry');

  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});

describe('with 200 properties', () => {
  let host: Awaited<ReturnType<typeof signUpHost>>;
  beforeAll(async () => {
    host = await signUpHost();
    for (let flatNumber = 1; flatNumber <= 200; flatNumber += 1) {
      await host.createProperty({ name: `Flat ${flatNumber}` });
    }
  });

  test('explains the limit and disables adding', async () => {
    await renderApp({ host });

    expect(await screen.findByText(/You have 200 properties/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add property' })).toBeDisabled();
  });

  test('renders only the first cards', async () => {
    await renderApp({ host });

    expect((await screen.findAllByText(/^Flat \d+$/)).length).toBeLessThan(20);
  });

  test('finds a property by name', async () => {
    await renderApp({ host });

    await enterText('Search properties', 'flat 187');

    expect(await screen.findByText(/^Flat \d+$/)).toHaveTextContent('Flat 187');
  });
});
