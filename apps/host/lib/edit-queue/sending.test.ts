import { randomUUID } from 'node:crypto';

import {
  buildErrorResponse,
  holdResponse,
  interceptOnce,
  loseResponse,
} from '@/test-support/test-network';

import { freezeTimers, setUpPhone } from './test-support/queue-fixture';

afterEach(() => jest.useRealTimers());

test('an edit made offline is in the guide at once', async () => {
  const { phone, propertyId, editCheckout } = await setUpPhone();
  phone.setOnline(false);

  await editCheckout({ body: 'Leave by ten.' });

  expect(phone.getGuide(propertyId).sections.map(({ body }) => body)).toContain('Leave by ten.');
});

test('an edit made offline is sent on reconnect', async () => {
  const { phone, property, editCheckout } = await setUpPhone();
  phone.setOnline(false);
  await editCheckout({ body: 'Leave by ten.' });

  phone.setOnline(true);
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ body: 'Leave by ten.' });
});

test('an edit made online overwrites an earlier queued edit of the same field', async () => {
  const { phone, property, editCheckout } = await setUpPhone();
  phone.setOnline(false);
  await editCheckout({ body: 'Queued' });

  phone.setOnline(true);
  await editCheckout({ body: 'Live' });
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ body: 'Live' });
});

test('only one request is in flight', async () => {
  const { phone, editCheckout } = await setUpPhone();
  const firstResponse = holdResponse(phone.network, 'PATCH');

  await editCheckout({ body: 'First' });
  await editCheckout({ body: 'Second' });
  await firstResponse.handled;

  expect(phone.writeRequests).toHaveLength(1);
});

test('a create whose response is lost gives one record and one version increment', async () => {
  const { phone, property, propertyId } = await setUpPhone();
  const { contentVersion } = (await property.getGuide()).property;
  const values = { id: randomUUID(), name: 'Cove', category: 'park', lat: 37, lng: -8 } as const;
  phone.network.intercept(interceptOnce('POST', loseResponse));

  await phone.editQueue.enqueueEdit({ type: 'createPlace', propertyId, values });
  await phone.waitUntilSendFails();
  await phone.editQueue.sendNow();
  await phone.waitUntilSent();

  const guide = await property.getGuide();
  expect(guide.places).toHaveLength(1);
  expect(guide.property.contentVersion).toBe(contentVersion + 1);
  expect(phone.edits).toEqual([]);
});

test('a reorder that lacks an item from another phone puts that item last', async () => {
  const { phone, property, propertyId } = await setUpPhone();
  const [firstId, secondId] = [await property.createPlace(), await property.createPlace()];
  phone.setOnline(false);
  await phone.editQueue.enqueueEdit({
    type: 'reorderPlaces',
    propertyId,
    orderedIds: [secondId, firstId],
  });
  const unlistedId = await property.createPlace();

  phone.setOnline(true);
  await phone.waitUntilSent();

  expect(phone.getGuide(propertyId).places.map(({ id }) => id)).toEqual([
    secondId,
    firstId,
    unlistedId,
  ]);
});

test('a 5xx is retried after the backoff', async () => {
  const { phone, property, editCheckout } = await setUpPhone();
  phone.network.intercept(
    interceptOnce('PATCH', async () => buildErrorResponse(500, 'internal_error')),
  );
  freezeTimers();
  await editCheckout({ body: 'Leave by ten.' });
  await phone.waitUntilSendFails();

  await jest.advanceTimersByTimeAsync(1_000);
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ body: 'Leave by ten.' });
});

test('a 429 is retried after its Retry-After', async () => {
  const { phone, editCheckout } = await setUpPhone();
  const headers = { 'Retry-After': '60' };
  phone.network.intercept(async () => buildErrorResponse(429, 'rate_limited', { headers }));
  freezeTimers();
  await editCheckout({ body: 'Leave by ten.' });
  await phone.waitUntilSendFails();

  await jest.advanceTimersByTimeAsync(59_000);
  expect(phone.writeRequests).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(phone.writeRequests).toHaveLength(2);
});

test("a captive portal's page leaves the edit waiting and the phone offline", async () => {
  const { phone, editCheckout } = await setUpPhone();
  phone.network.intercept(async () => new Response('<h1>Hotel Wi-Fi</h1>'));

  await editCheckout({ body: 'Leave by ten.' });
  await phone.waitUntilSendFails();

  expect(phone.edits).toMatchObject([{ rejection: null }]);
  expect(phone.services.connectivity.store.getState().isOnline).toBe(false);
});

test('a queued photo is uploaded and its file is deleted', async () => {
  const { phone, property, enqueueSamplePhoto } = await setUpPhone();

  const photoId = await enqueueSamplePhoto();
  await phone.waitUntilSent();

  expect((await property.getGuide()).photos).toMatchObject([{ id: photoId, caption: 'Kitchen' }]);
  expect(phone.photoStorage.files.size).toBe(0);
});

test('deleting an item that another phone already deleted succeeds', async () => {
  const { phone, propertyId } = await setUpPhone();

  await phone.editQueue.enqueueEdit({ type: 'deletePlace', propertyId, itemId: randomUUID() });
  await phone.waitUntilSent();

  expect(phone.edits).toEqual([]);
});

describe('submitEdit', () => {
  test('reports an accepted edit as saved', async () => {
    const { phone, buildCheckoutEdit } = await setUpPhone();
    freezeTimers();

    expect(await phone.editQueue.submitEdit(buildCheckoutEdit({ body: 'Bye' }))).toBe('saved');
  });

  test('reports an offline edit as queued', async () => {
    const { phone, buildCheckoutEdit } = await setUpPhone();
    phone.setOnline(false);

    expect(await phone.editQueue.submitEdit(buildCheckoutEdit({ body: 'Bye' }))).toBe('queued');
  });

  test('reports an edit as queued when the server is slow', async () => {
    const { phone, buildCheckoutEdit } = await setUpPhone();
    phone.network.intercept(() => new Promise(() => {}));
    freezeTimers();

    const outcome = phone.editQueue.submitEdit(buildCheckoutEdit({ body: 'Bye' }));
    await jest.advanceTimersByTimeAsync(2_000);

    expect(await outcome).toBe('queued');
  });

  test('throws a refusal to the editor and keeps nothing in the queue', async () => {
    const { phone, buildCheckoutEdit } = await setUpPhone();
    freezeTimers();

    const outcome = phone.editQueue.submitEdit(buildCheckoutEdit({ wifiSsid: 'Casa' }));

    await expect(outcome).rejects.toMatchObject({ fieldErrors: [{ field: 'wifiSsid' }] });
    expect(phone.edits).toEqual([]);
  });
});
