import { screen, userEvent } from '@testing-library/react-native';

import { renderApp, signUpHost } from '@/test-support/render-app';

import type { PropertyDriver } from '../../../../dev/api-driver';

const DAY_MS = 24 * 60 * 60 * 1000;

let property: PropertyDriver;

beforeEach(async () => {
  property = await (await signUpHost()).createProperty();
});

async function openDashboard() {
  const app = await renderApp({ host: property.host, route: `/properties/${property.id}` });
  await screen.findByText('Guest guide');
  return app;
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('the tiles', () => {
  test('summarize the guide', async () => {
    await property.updateSection('welcome', { body: 'Make yourself at home.' });
    await property.updateSection('wifi', { wifiSsid: 'CasaAzul' });
    await property.updateSection('rules', { items: ['No smoking', 'No parties'] });
    await property.updateSection('checkout', { body: 'Leave by 11:00.\nThank you!' });
    await property.createSection();
    await property.createPlace();
    await property.createPhoto();
    await property.createOccasion();
    await property.pairSimulatedKiosk('Bedroom TV');

    await openDashboard();

    const tiles = screen.getAllByRole('button', { name: /^[\w -]+, / });
    expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
      'Welcome, Visible',
      'Wi-Fi, CasaAzul',
      'House rules, 2 rules',
      'Check-out, Leave by 11:00.',
      'Custom sections, 1 section',
      'Local guide, 1 place',
      'Photos, 1 of 40',
      'Occasions, Showing now',
      'Kiosk, Bedroom TV',
      'Preview, 7 languages',
    ]);
  });

  test('say that a section is hidden', async () => {
    await property.updateSection('wifi', { wifiSsid: 'CasaAzul', visible: false });

    await openDashboard();

    expect(await findButton('Wi-Fi, Hidden')).toBeOnTheScreen();
  });

  test('name the weekday of an occasion in the coming days', async () => {
    const start = new Date(Date.now() + 3 * DAY_MS);
    const end = new Date(Date.now() + 4 * DAY_MS);
    await property.createOccasion({ startAt: start.toISOString(), endAt: end.toISOString() });

    await openDashboard();

    const weekday = start.toLocaleDateString('en', { weekday: 'long', timeZone: 'Europe/Lisbon' });
    expect(await findButton(`Occasions, Next: ${weekday}`)).toBeOnTheScreen();
  });

  test("date a distant occasion in the property's time zone", async () => {
    await property.createOccasion({
      startAt: '2099-06-30T23:30:00Z',
      endAt: '2099-07-02T00:00:00Z',
    });

    await openDashboard();

    expect(await findButton('Occasions, Jul 1, 2099')).toBeOnTheScreen();
  });

  test('show Unsynced until a queued edit is sent', async () => {
    const { id: itemId } = await property.getSection('rules');
    const app = await openDashboard();
    app.setOnline(false);
    await app.services.editQueue.enqueueEdit({
      type: 'updateSection',
      propertyId: property.id,
      itemId,
      values: { items: ['No smoking'] },
    });
    expect(await findButton('House rules, Unsynced')).toBeOnTheScreen();

    app.setOnline(true);

    expect(await findButton('House rules, 1 rule')).toBeOnTheScreen();
  });
});

describe('the kiosk badge', () => {
  test('reads Synced once the kiosk has applied the guide', async () => {
    const deviceToken = await property.pairSimulatedKiosk();
    await openDashboard();
    expect(screen.getByText('Online · Updating')).toBeOnTheScreen();

    await property.reportKioskSynced(deviceToken);

    expect(await screen.findByText('Online · Synced')).toBeOnTheScreen();
  });

  test('reads unknown while the phone is offline', async () => {
    await property.reportKioskSynced(await property.pairSimulatedKiosk());
    const app = await openDashboard();

    app.setOnline(false);

    expect(await screen.findByText('TV status unknown')).toBeOnTheScreen();
  });

  test('does not read Synced while an edit is in flight', async () => {
    await property.reportKioskSynced(await property.pairSimulatedKiosk());
    const app = await openDashboard();
    app.network.intercept((request, forward) =>
      request.method === 'PATCH' ? new Promise(() => {}) : forward(),
    );

    await app.services.editQueue.enqueueEdit({
      type: 'updateProperty',
      propertyId: property.id,
      values: { name: 'Casa Verde' },
    });

    expect(await screen.findByText('Online')).toBeOnTheScreen();
  });
});

describe('the set-up checklist', () => {
  test('opens the screen of a step', async () => {
    await openDashboard();

    await userEvent.press(await findButton('Share the Wi-Fi'));

    expect(await screen.findByLabelText('Network name')).toBeOnTheScreen();
  });

  test('counts a hidden section as done', async () => {
    await property.updateSection('wifi', { visible: false });

    await openDashboard();

    expect(screen.getByText('1 of 7 done')).toBeOnTheScreen();
  });

  test('disappears with its last step', async () => {
    await property.updateSection('wifi', { wifiSsid: 'CasaAzul' });
    for (const kind of ['welcome', 'rules', 'checkout'] as const) {
      await property.updateSection(kind, { body: 'Text' });
    }
    await property.createPlace();
    await property.createPhoto();
    await openDashboard();
    expect(screen.getByText('6 of 7 done')).toBeOnTheScreen();

    await property.pairSimulatedKiosk();

    await findButton('Kiosk, Living room TV');
    expect(screen.queryByText('Get ready for guests')).toBeNull();
  });
});

test('copying is offered once the host has another property', async () => {
  const app = await openDashboard();
  expect(screen.queryByText('Copy from another property')).toBeNull();

  await property.host.createProperty({ name: 'Casa Velha' });
  await app.services.guideCache.refreshAll();

  expect(await screen.findByText('Copy from another property')).toBeOnTheScreen();
});
