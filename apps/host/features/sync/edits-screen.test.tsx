import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost, waitUntilSent } from '@/test-support/render-app';
import { buildErrorResponse, interceptOnce } from '@/test-support/test-network';

async function renderEdits(route = '/edits') {
  const host = await signUpHost();
  const property = await host.createProperty();
  const { id: checkoutId } = await property.getSection('checkout');
  const app = await renderApp({ host, route });
  await act(() => app.services.guideCache.refreshAll());
  await act(() => app.services.guideCache.refreshGuide(property.id));

  function enqueueEdit(edit) {
    return act(() => app.services.editQueue.enqueueEdit({ propertyId: property.id, ...edit }));
  }
  function editCheckout(values) {
    return enqueueEdit({ type: 'updateSection', itemId: checkoutId, values });
  }
  function editCheckoutWithRefusal(values) {
    app.network.intercept(
      interceptOnce('PATCH', async () => buildErrorResponse(413, 'request_too_large')),
    );
    return editCheckout(values);
  }
  return { ...app, property, enqueueEdit, editCheckout, editCheckoutWithRefusal };
}

async function discardCheckoutEdit() {
  await pressButton('Discard: Check-out');
  const [dialog] = await screen.findAllByLabelText('Discard this edit?');
  await userEvent.press(within(dialog).getByRole('button', { name: 'Discard' }));
}

test('says that everything is synced when the queue is empty', async () => {
  await renderEdits();

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('lists a waiting edit with its property and text', async () => {
  const { setOnline, editCheckout } = await renderEdits();
  setOnline(false);

  await editCheckout({ body: 'Leave by ten.' });

  expect(await screen.findByText('Check-out')).toBeOnTheScreen();
  expect(screen.getByText('Casa Azul')).toBeOnTheScreen();
  expect(screen.getByText('Leave by ten.')).toBeOnTheScreen();
});

test('removes a waiting edit from the list once it is sent', async () => {
  const { setOnline, editCheckout } = await renderEdits();
  setOnline(false);
  await editCheckout({ body: 'Leave by ten.' });
  await screen.findByText('Leave by ten.');

  setOnline(true);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('the banner leads to a rejected edit and its reason', async () => {
  const { editCheckoutWithRefusal } = await renderEdits('/');
  await editCheckoutWithRefusal({ body: 'Leave by ten.' });

  await pressButton(/1 edit couldn't be saved/);

  expect(await screen.findByText('This is too large to save.')).toBeOnTheScreen();
});

test('Retry sends a rejected edit', async () => {
  const { property, editCheckoutWithRefusal } = await renderEdits();
  await editCheckoutWithRefusal({ body: 'Leave by ten.' });

  await pressButton('Retry: Check-out');

  await screen.findByText('Everything is synced');
  expect(await property.getSection('checkout')).toMatchObject({ body: 'Leave by ten.' });
});

test('a superseded edit keeps its text but offers no Retry', async () => {
  const { editCheckout, editCheckoutWithRefusal } = await renderEdits();
  await editCheckoutWithRefusal({ body: 'Leave by ten.' });

  await editCheckout({ body: 'Leave by eleven.' });

  await screen.findByText('A newer change replaced this one.');
  expect(screen.getByText('Leave by ten.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Retry/ })).not.toBeOnTheScreen();
});

test('Edit opens the rejected text, and saving replaces the rejected edit', async () => {
  const { services, property, editCheckoutWithRefusal } = await renderEdits();
  await editCheckoutWithRefusal({ body: 'Leave by ten.' });
  await screen.findByText('This is too large to save.');

  await pressButton('Edit: Check-out');
  await screen.findByDisplayValue('Leave by ten.');
  await pressButton('Save');

  await waitFor(() => expect(services.editQueue.store.getState().edits).toEqual([]));
  expect(await property.getSection('checkout')).toMatchObject({ body: 'Leave by ten.' });
});

const TYPED_TEXT = 'Typed in the cellar';
const EDIT_BUILDERS = {
  property: async () => ({ type: 'updateProperty', values: { name: TYPED_TEXT } }),
  'new section': async () => ({
    type: 'createSection',
    values: { id: randomUUID(), title: TYPED_TEXT },
  }),
  'new place': async () => ({
    type: 'createPlace',
    values: {
      id: randomUUID(),
      name: 'Cove',
      category: 'park',
      lat: 37,
      lng: -8,
      hostNote: TYPED_TEXT,
    },
  }),
  'new occasion': async () => ({
    type: 'createOccasion',
    values: {
      id: randomUUID(),
      type: 'birthday',
      title: TYPED_TEXT,
      startAt: '2099-05-01T10:00:00Z',
      endAt: '2099-05-02T10:00:00Z',
    },
  }),
  caption: async (property) => ({
    type: 'updatePhoto',
    itemId: await property.createPhoto(),
    values: { caption: TYPED_TEXT },
  }),
  translation: async (property) => ({
    type: 'setTranslation',
    itemId: await property.createSection(),
    lang: 'de',
    values: { title: TYPED_TEXT },
  }),
};

test.each(Object.keys(EDIT_BUILDERS))('Edit opens the text of a rejected %s', async (kind) => {
  const { services, network, property, enqueueEdit } = await renderEdits();
  const edit = await EDIT_BUILDERS[kind](property);
  network.intercept(async (request, forward) =>
    request.method === 'GET' ? forward() : buildErrorResponse(413, 'request_too_large'),
  );
  await act(() => services.guideCache.refreshGuide(property.id));
  await enqueueEdit(edit);
  await screen.findByText('This is too large to save.');

  await pressButton(/^Edit:/);

  expect(await screen.findByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
});

test('an edit that is discarded after a confirmation is not sent on reconnect', async () => {
  const { setOnline, property, editCheckout } = await renderEdits();
  setOnline(false);
  await editCheckout({ body: 'Leave by ten.' });

  await discardCheckoutEdit();

  await screen.findByText('Everything is synced');
  setOnline(true);
  await editCheckout({ title: 'Leaving' });
  await waitUntilSent();
  expect(await property.getSection('checkout')).toMatchObject({ title: 'Leaving', body: '' });
});

test('Send now says so when the server still cannot be reached', async () => {
  const { setOnline, editCheckout } = await renderEdits();
  setOnline(false);
  await editCheckout({ body: 'Leave by ten.' });

  await pressButton('Send now');

  expect(await screen.findByText(/Can't reach Porchlight/)).toBeOnTheScreen();
});

test('warns that discarding a new item also discards its later edits', async () => {
  const { setOnline, enqueueEdit } = await renderEdits();
  const id = randomUUID();
  setOnline(false);
  await enqueueEdit({ type: 'createSection', values: { id, title: 'Pool' } });
  await enqueueEdit({ type: 'updateSection', itemId: id, values: { body: 'Open all day.' } });

  await userEvent.press((await screen.findAllByRole('button', { name: /^Discard:/ }))[0]);

  expect(await screen.findByText(/later changes to this item are removed too/)).toBeOnTheScreen();
});

test('explains that a failing server is being retried', async () => {
  const { network, editCheckout } = await renderEdits();
  network.intercept(async () => buildErrorResponse(503, 'service_unavailable'));

  await editCheckout({ body: 'Leave by ten.' });

  expect(await screen.findByText(/we keep trying/)).toBeOnTheScreen();
});

describe('an edit that blocks the queue', () => {
  /** Queues an edit that has failed three times with a 5xx, and then a valid edit. */
  async function renderBlockedQueue(route?: string) {
    const app = await renderEdits(route);
    const { editQueue } = app.services;
    app.network.intercept(async (request, forward) =>
      (await request.text()).includes('Failing text')
        ? buildErrorResponse(500, 'internal_error')
        : forward(),
    );
    await app.editCheckout({ body: 'Failing text' });
    await app.enqueueEdit({ type: 'updateProperty', values: { name: 'Casa Verde' } });
    for (const count of [1, 2]) {
      await waitFor(() =>
        expect(editQueue.store.getState().failureCount).toBeGreaterThanOrEqual(count),
      );
      await act(() => editQueue.sendNow());
    }
    return app;
  }

  test('has a banner that leads to its explanation', async () => {
    await renderBlockedQueue('/');

    await pressButton(/An edit can't be sent right now/);

    expect(await screen.findByText(/keeps failing. Any later edits wait/)).toBeOnTheScreen();
  });

  test('can be discarded, which sends the later edit', async () => {
    const { property } = await renderBlockedQueue();
    await screen.findByText(/keeps failing/);

    await discardCheckoutEdit();

    await screen.findByText('Everything is synced');
    expect((await property.getGuide()).property.name).toBe('Casa Verde');
  });
});

test('names a deleted item by the name that it had', async () => {
  const { services, property, setOnline, enqueueEdit } = await renderEdits();
  const itemId = await property.createPlace({ name: 'Secret cove' });
  await act(() => services.guideCache.refreshGuide(property.id));
  setOnline(false);

  await enqueueEdit({ type: 'deletePlace', itemId });

  expect(await screen.findByText('Secret cove')).toBeOnTheScreen();
  expect(screen.getByText(/^Deleted/)).toBeOnTheScreen();
});

test('shows markup and placeholders in a title as typed', async () => {
  const { setOnline, enqueueEdit } = await renderEdits();
  const title = '<script> {{name}} $t(title)';
  setOnline(false);

  await enqueueEdit({ type: 'createSection', values: { id: randomUUID(), title } });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('renders only the first cards of a long queue', async () => {
  const { services, property, setOnline } = await renderEdits();
  const edit = { type: 'updateProperty', propertyId: property.id, values: { name: 'Casa' } };
  setOnline(false);

  await act(() =>
    Promise.all(Array.from({ length: 200 }, () => services.editQueue.enqueueEdit(edit))),
  );

  expect((await screen.findAllByText('Property details')).length).toBeLessThan(50);
});

test('the home screen says when the stored edits could not be loaded', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('I/O error'));

  await renderApp({ host: await signUpHost() });

  expect(
    await screen.findByRole('button', { name: /couldn't read your waiting edits/ }),
  ).toBeVisible();
});
