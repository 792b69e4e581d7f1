import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { HeadlessPhone } from '@/test-support/headless-phone';
import { holdResponse, interceptOnce, loseResponse, signUpHost } from '@/test-support/test-network';

import { setUpPhone } from '../edit-queue/test-support/queue-fixture';

function renameProperty(phone, propertyId, name) {
  return phone.editQueue.enqueueEdit({ type: 'updateProperty', propertyId, values: { name } });
}

function listPropertyNames({ services: { queryClient, guideCache } }) {
  return queryClient.getQueryData(guideCache.propertiesQuery.queryKey).map(({ name }) => name);
}

test('every guide is prefetched after sign-in', async () => {
  const host = await signUpHost();
  const names = ['A', 'B', 'C', 'D', 'E'];
  const properties = await Promise.all(names.map((name) => host.createProperty({ name })));

  const phone = await HeadlessPhone.signIn(host);

  await waitFor(() =>
    expect(properties.map(({ id }) => phone.getGuide(id)?.property.name)).toEqual(names),
  );
});

test('reconnecting fetches what another phone changed meanwhile', async () => {
  const { phone, property } = await setUpPhone();
  phone.setOnline(false);
  await property.createPlace({ name: 'Cove' });

  phone.setOnline(true);

  await waitFor(() => expect(phone.getGuide(property.id).places).toMatchObject([{ name: 'Cove' }]));
});

test('the app follows a restored backup with a lower contentVersion', async () => {
  const { phone, property, propertyId } = await setUpPhone();
  const backup = await property.getGuide();
  await renameProperty(phone, propertyId, 'After the backup');
  await phone.waitUntilSent();

  phone.network.intercept(async () => Response.json(backup));
  await phone.services.guideCache.refreshGuide(propertyId);

  expect(phone.getGuide(propertyId)).toEqual(backup);
});

test("a late read does not replace a later write's guide", async () => {
  const { phone, propertyId } = await setUpPhone();
  const read = holdResponse(phone.network, 'GET');
  const refresh = phone.services.guideCache.refreshGuide(propertyId);
  await read.handled;
  await renameProperty(phone, propertyId, 'Renamed');
  await phone.waitUntilSent();

  read.release();
  await refresh;

  expect(phone.getGuide(propertyId).property.name).toBe('Renamed');
});

test('a write is not hidden by a later read that the server handled first', async () => {
  const { phone, propertyId } = await setUpPhone();
  phone.network.intercept(
    interceptOnce('PATCH', async (_request, forward) => {
      await phone.services.guideCache.refreshGuide(propertyId);
      return forward();
    }),
  );

  await renameProperty(phone, propertyId, 'Renamed');
  await phone.waitUntilSent();

  expect(phone.getGuide(propertyId).property.name).toBe('Renamed');
});

test('a refresh during an earlier read fetches again', async () => {
  const { phone, property, propertyId } = await setUpPhone();
  const read = holdResponse(phone.network, 'GET');
  void phone.services.guideCache.refreshGuide(propertyId);
  await read.handled;
  await property.createPlace({ name: 'Cove' });

  const refresh = phone.services.guideCache.refreshGuide(propertyId);
  read.release();
  await refresh;

  expect(phone.getGuide(propertyId).places).toMatchObject([{ name: 'Cove' }]);
});

test('a late properties list does not undo a rename', async () => {
  const { phone, propertyId } = await setUpPhone();
  const listRead = holdResponse(phone.network, 'GET');
  const refresh = phone.services.guideCache.refreshAll();
  await listRead.handled;
  await renameProperty(phone, propertyId, 'Renamed');
  await phone.waitUntilSent();

  listRead.release();
  await refresh;

  expect(listPropertyNames(phone)).toEqual(['Renamed']);
});

test('a deleted property leaves the list at once', async () => {
  const { phone, propertyId } = await setUpPhone();

  await phone.services.properties.deleteProperty(propertyId);

  expect(listPropertyNames(phone)).toEqual([]);
});

test('repeating a create whose response was lost gives one property with the latest values', async () => {
  const phone = await HeadlessPhone.signIn(await signUpHost());
  const { createProperty } = phone.services.properties;
  const location = { city: 'Lagos', lat: 37.1, lng: -8.7, timeZone: 'Europe/Lisbon' };
  const values = { id: randomUUID(), sourceLang: 'en', ...location } as const;
  phone.network.intercept(interceptOnce('POST', loseResponse));
  await expect(createProperty({ ...values, name: 'First attempt' })).rejects.toThrow();

  await createProperty({ ...values, name: 'Second attempt' });

  expect(listPropertyNames(phone)).toEqual(['Second attempt']);
});

test('repeating a copy whose response was lost copies once', async () => {
  const { host, phone, propertyId } = await setUpPhone();
  const source = await host.createProperty({ name: 'Source' });
  const request = { sourcePropertyId: source.id, placeIds: [await source.createPlace()] };
  phone.network.intercept(interceptOnce('POST', loseResponse));
  await expect(phone.services.properties.copyContent(propertyId, request)).rejects.toThrow();

  const guide = await phone.services.properties.copyContent(propertyId, request);

  expect(guide.places).toHaveLength(1);
});
