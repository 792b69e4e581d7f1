import { screen, userEvent } from '@testing-library/react-native';

import { cancelDialog } from '@/test-support/cancel-dialog';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { buildErrorResponse } from '@/test-support/test-network';

import type { PropertyDriver } from '../../../../dev/api-driver';

let source: PropertyDriver;
let target: PropertyDriver;

beforeEach(async () => {
  const host = await signUpHost();
  source = await host.createProperty({ name: 'Casa Velha' });
  target = await host.createProperty({ name: 'Casa Nova' });
  await source.updateSection('rules', { items: ['No smoking'] });
});

function openCopy() {
  return renderApp({ host: target.host, route: `/properties/${target.id}/copy` });
}

async function selectItem(name: RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

test('copies only the selected items', async () => {
  await source.createPlace({ name: 'Secret cove' });
  await source.createPlace({ name: 'Old mill', lat: 37.2 });
  await openCopy();
  await selectItem(/Old mill/);

  await pressButton('Copy 1 item');

  await screen.findByText('Guest guide');
  expect((await target.getGuide()).places.map((place) => place.name)).toEqual(['Old mill']);
  expect((await target.getSection('rules')).items).toEqual([]);
});

test('offers neither Wi-Fi, occasions nor empty sections', async () => {
  await source.updateSection('wifi', { wifiSsid: 'CasaVelha', body: 'The router is upstairs.' });
  await source.createOccasion();

  await openCopy();

  expect(await screen.findByRole('checkbox')).toHaveTextContent(/House rules/);
  expect(screen.getByText('Wi-Fi and occasions are never copied')).toBeOnTheScreen();
});

test('says what becomes of Wi-Fi details in a copied text', async () => {
  await openCopy();

  expect(await screen.findByText(/Wi-Fi name or password in a text becomes “…”/)).toBeOnTheScreen();
});

test('selects a whole group at once', async () => {
  await source.createSection({ body: 'Park in the lane.' });
  await source.createPlace();
  await openCopy();

  await pressButton('Select all: Sections');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  expect(screen.getByRole('checkbox', { name: /Secret cove/ })).not.toBeChecked();
});

describe('when the target already has the section', () => {
  let app: Awaited<ReturnType<typeof openCopy>>;

  beforeEach(async () => {
    await target.updateSection('rules', { items: ['No pets'] });
    app = await openCopy();
    await selectItem(/House rules/);
  });

  test('marks it as a replacement in the list', () => {
    expect(screen.getByRole('checkbox')).toHaveTextContent(/Replaces the one already here/);
  });

  test('replaces it after a confirmation', async () => {
    await pressButton('Copy 1 item');
    await pressButton('Replace');

    await screen.findByText('Guest guide');
    expect((await target.getSection('rules')).items).toEqual(['No smoking']);
  });

  test('keeps it when the confirmation is cancelled', async () => {
    await pressButton('Copy 1 item');
    await cancelDialog();

    // The first request is the one that the server answers with the need for a confirmation.
    expect(app.network.requests.filter((request) => request.endsWith('/copy'))).toHaveLength(1);
    expect((await target.getSection('rules')).items).toEqual(['No pets']);
  });
});

test('keeps the selection when the server refuses the copy', async () => {
  const app = await openCopy();
  await selectItem(/House rules/);
  app.network.intercept(async (request, forward) =>
    request.url.endsWith('/copy') ? buildErrorResponse(409, 'section_limit_reached') : forward(),
  );

  await pressButton('Copy 1 item');

  expect(await screen.findByText(/can't hold more sections/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('is disabled offline', async () => {
  const app = await openCopy();
  await selectItem(/House rules/);

  app.setOnline(false);

  expect(await screen.findByText('Copying needs an internet connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy 1 item' })).toBeDisabled();
});

test.each(['source', 'target'] as const)(
  'is disabled while the %s has an unsent edit',
  async (role) => {
    const app = await openCopy();
    await selectItem(/House rules/);
    app.network.intercept(async (request, forward) =>
      request.method === 'PATCH' ? buildErrorResponse(422, 'validation_failed') : forward(),
    );

    await app.services.editQueue.enqueueEdit({
      type: 'updateProperty',
      propertyId: { source, target }[role].id,
      values: { name: 'Casa Verde' },
    });

    expect(await screen.findByText(/edits that haven't been sent/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy 1 item' })).toBeDisabled();
  },
);
