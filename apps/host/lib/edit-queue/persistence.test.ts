import { randomUUID } from 'node:crypto';

import { holdResponse } from '@/test-support/test-network';

import { EditStorageError } from './edit-storage';
import { setUpPhone } from './test-support/queue-fixture';

test('waiting edits are sent in order after a restart', async () => {
  const { host, phone, property, editCheckout } = await setUpPhone();
  phone.setOnline(false);
  for (let index = 1; index <= 12; index += 1) {
    await editCheckout({ body: `Draft ${index}` });
  }
  const reversedKeys = (await phone.storage.getAllKeys()).reverse();
  jest.spyOn(phone.storage, 'getAllKeys').mockResolvedValue(reversedKeys);

  phone.network.setConnected(true);
  await phone.restart(host);
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ body: 'Draft 12' });
});

test('an edit that was applied just before the app was killed is not applied twice', async () => {
  const { host, phone, property, editCheckout } = await setUpPhone();
  const response = holdResponse(phone.network, 'PATCH');
  await editCheckout({ body: 'From this phone' });
  await response.handled;
  phone.kill();
  await property.updateSection('checkout', { body: 'From another phone' });

  await phone.restart(host);
  await phone.waitUntilSent();

  expect(phone.writeRequests).toHaveLength(2);
  expect(await property.getSection('checkout')).toMatchObject({ body: 'From another phone' });
});

test('an entry with formatVersion 1 is read and sent', async () => {
  const { host, phone, property, propertyId } = await setUpPhone();
  const { id: itemId } = await property.getSection('checkout');
  const { uid } = phone.services.session.store.getState().host;
  const entry = {
    formatVersion: 1,
    id: randomUUID(),
    sequence: 7,
    createdAt: '2027-05-01T10:00:00.000Z',
    edit: { type: 'updateSection', propertyId, itemId, values: { body: 'Leave by ten.' } },
    rejection: null,
  };
  phone.storage.values.set(`editQueue/${uid}/${entry.id}`, JSON.stringify(entry));

  await phone.restart(host);
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ body: 'Leave by ten.' });
});

test('a failed storage write is reported, and nothing is queued or sent', async () => {
  const { phone, editCheckout } = await setUpPhone();
  jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(editCheckout({ body: 'Leave by ten.' })).rejects.toThrow(EditStorageError);

  expect(phone.edits).toEqual([]);
  expect(phone.writeRequests).toEqual([]);
});

test('a photo that cannot be queued leaves no file', async () => {
  const { phone, enqueueSamplePhoto } = await setUpPhone();
  jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(enqueueSamplePhoto()).rejects.toThrow(EditStorageError);

  expect(phone.photoStorage.files.size).toBe(0);
});

test('an edit stays queued until its removal from storage succeeds', async () => {
  const { phone, editCheckout } = await setUpPhone();
  jest.spyOn(phone.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));
  await editCheckout({ body: 'Leave by ten.' });
  await phone.waitUntilSendFails();
  expect(phone.edits).toMatchObject([{ rejection: null }]);

  await phone.editQueue.sendNow();
  await phone.waitUntilSent();

  expect(phone.storage.values.size).toBe(0);
});

test("a queued photo's bytes are not in key-value storage", async () => {
  const { phone, enqueueSamplePhoto } = await setUpPhone();
  phone.setOnline(false);

  await enqueueSamplePhoto();

  expect([...phone.storage.values.values()].join('').length).toBeLessThan(500);
});

test.each([
  ['damaged', '{"formatVersion":1,"id":'],
  ['newer-format', '{"formatVersion":2,"edit":{"type":"updateSection"}}'],
])('a %s entry is counted and left untouched', async (_name, json) => {
  const { host, phone, editCheckout } = await setUpPhone();
  const key = `editQueue/${phone.services.session.store.getState().host.uid}/unreadable`;
  phone.storage.values.set(key, json);

  await phone.restart(host);
  await editCheckout({ body: 'Leave by ten.' });
  await phone.waitUntilSent();

  expect(phone.editQueue.store.getState().unreadableCount).toBe(1);
  expect([...phone.storage.values]).toEqual([[key, json]]);
});

test('a queue that failed to load is loaded before the next edit joins it', async () => {
  const { host, phone, property, editCheckout } = await setUpPhone();
  phone.setOnline(false);
  await editCheckout({ title: 'Leaving', body: 'Old' });
  jest.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
  phone.network.setConnected(true);
  await phone.restart(host);
  expect(phone.editQueue.store.getState().hasLoadFailed).toBe(true);

  await editCheckout({ body: 'New' });
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ title: 'Leaving', body: 'New' });
});
