import { randomUUID } from 'node:crypto';

import { buildErrorResponse, interceptOnce, loseResponse } from '@/test-support/test-network';

import { freezeTimers, OVERLONG_TITLE, setUpPhone } from './test-support/queue-fixture';

function refuseNextUpdate(phone) {
  phone.network.intercept(
    interceptOnce('PATCH', async () => buildErrorResponse(400, 'bad_request')),
  );
}

/** Queues, offline, the create of a section that the server will refuse. */
async function enqueueInvalidSection(phone, propertyId) {
  const values = { id: randomUUID(), title: OVERLONG_TITLE, body: 'First draft' };
  phone.setOnline(false);
  await phone.editQueue.enqueueEdit({ type: 'createSection', propertyId, values });
  return values.id;
}

async function reconnectPhone(phone) {
  phone.setOnline(true);
  await phone.waitUntilSent();
}

afterEach(() => jest.useRealTimers());

test('the edits before and after a rejected edit are sent', async () => {
  const { phone, property, editCheckout } = await setUpPhone();
  phone.setOnline(false);
  await editCheckout({ visible: false });
  await editCheckout({ title: OVERLONG_TITLE });
  await editCheckout({ body: 'Leave by ten.' });

  await reconnectPhone(phone);

  expect(await property.getSection('checkout')).toMatchObject({
    visible: false,
    title: '',
    body: 'Leave by ten.',
  });
});

test('a rejected edit is kept with its error', async () => {
  const { phone, editCheckout } = await setUpPhone();

  await editCheckout({ title: OVERLONG_TITLE });
  await phone.waitUntilSent();

  expect(phone.edits).toMatchObject([
    {
      edit: { values: { title: OVERLONG_TITLE } },
      rejection: { code: 'validation_failed', fieldErrors: [{ field: 'title', code: 'too_long' }] },
    },
  ]);
});

test('a rejection survives a restart', async () => {
  const { host, phone, editCheckout } = await setUpPhone();
  await editCheckout({ title: OVERLONG_TITLE });
  await phone.waitUntilSent();

  await phone.restart(host);

  expect(phone.edits).toMatchObject([{ rejection: { code: 'validation_failed' } }]);
});

test('Retry sends a rejected edit again', async () => {
  const { phone, property, editCheckout } = await setUpPhone();
  refuseNextUpdate(phone);
  await editCheckout({ body: 'Leave by ten.' });
  await phone.waitUntilSent();

  await phone.editQueue.retryEdit(phone.edits[0].id);
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ body: 'Leave by ten.' });
});

test('Retry does not undo a later saved edit of the same field', async () => {
  const { phone, property, editCheckout } = await setUpPhone();
  refuseNextUpdate(phone);
  await editCheckout({ body: 'Old' });
  await editCheckout({ body: 'New' });
  await phone.waitUntilSent();

  await phone.editQueue.retryEdit(phone.edits[0].id);
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ body: 'New' });
  expect(phone.edits).toMatchObject([
    { edit: { values: { body: 'Old' } }, rejection: { code: 'superseded' } },
  ]);
});

test('Retry does not undo a later edit of the same field whose response was lost', async () => {
  const { phone, property, editCheckout } = await setUpPhone();
  refuseNextUpdate(phone);
  await editCheckout({ body: 'Old' });
  await phone.waitUntilSent();
  phone.network.intercept(interceptOnce('PATCH', loseResponse));
  await editCheckout({ body: 'New' });
  await phone.waitUntilSendFails();

  await phone.editQueue.retryEdit(phone.edits[0].id);
  await reconnectPhone(phone);

  expect(await property.getSection('checkout')).toMatchObject({ body: 'New' });
});

test('a retried edit is sent before the edits that were made after it', async () => {
  const { phone, editCheckout } = await setUpPhone();
  refuseNextUpdate(phone);
  await editCheckout({ body: 'Earlier' });
  await phone.waitUntilSent();
  phone.setOnline(false);
  await editCheckout({ title: 'Later' });
  const sentBodies = [];
  phone.network.intercept(async (request, forward) => {
    if (request.method === 'PATCH') sentBodies.push(await request.json());
    return forward();
  });

  await phone.editQueue.retryEdit(phone.edits[0].id);
  await reconnectPhone(phone);

  expect(sentBodies).toEqual([{ body: 'Earlier' }, { title: 'Later' }]);
});

test('a corrected edit replaces the rejected one', async () => {
  const { phone, editCheckout, buildCheckoutEdit } = await setUpPhone();
  await editCheckout({ title: OVERLONG_TITLE });
  await phone.waitUntilSent();
  const replacesEditId = phone.edits[0].id;
  freezeTimers();

  const outcome = await phone.editQueue.submitEdit(buildCheckoutEdit({ title: 'Leaving' }), {
    replacesEditId,
  });

  expect(outcome).toBe('saved');
  expect(phone.edits).toEqual([]);
});

test('a correction that is refused too stays in the queue with its new text', async () => {
  const { phone, editCheckout, buildCheckoutEdit } = await setUpPhone();
  await editCheckout({ title: OVERLONG_TITLE });
  await phone.waitUntilSent();
  const correction = buildCheckoutEdit({ title: `${OVERLONG_TITLE}!` });
  freezeTimers();

  const outcome = phone.editQueue.submitEdit(correction, { replacesEditId: phone.edits[0].id });

  await expect(outcome).rejects.toMatchObject({ status: 422 });
  expect(phone.edits).toMatchObject([
    { edit: correction, rejection: { code: 'validation_failed' } },
  ]);
});

test('a rejected create merges the text of its queued updates', async () => {
  const { phone, propertyId } = await setUpPhone();
  const itemId = await enqueueInvalidSection(phone, propertyId);
  await phone.editQueue.enqueueEdit({
    type: 'updateSection',
    propertyId,
    itemId,
    values: { body: 'Second draft' },
  });

  await reconnectPhone(phone);

  expect(phone.edits).toMatchObject([
    { edit: { type: 'createSection', values: { title: OVERLONG_TITLE, body: 'Second draft' } } },
  ]);
});

test('a rejected create disappears if the host has since deleted its item', async () => {
  const { phone, propertyId } = await setUpPhone();
  const itemId = await enqueueInvalidSection(phone, propertyId);
  await phone.editQueue.enqueueEdit({ type: 'deleteSection', propertyId, itemId });

  await reconnectPhone(phone);

  expect(phone.edits).toEqual([]);
});

test('discarding a create discards the other edits of its item', async () => {
  const { phone, propertyId, editCheckout } = await setUpPhone();
  const itemId = await enqueueInvalidSection(phone, propertyId);
  await phone.editQueue.enqueueEdit({
    type: 'setTranslation',
    propertyId,
    itemId,
    lang: 'de',
    values: { body: 'Entwurf' },
  });
  await editCheckout({ body: 'Unrelated' });

  await phone.editQueue.discardEdit(phone.edits[0].id);

  expect(phone.edits).toMatchObject([{ edit: { values: { body: 'Unrelated' } } }]);
});

test('an upload whose file is missing is rejected instead of blocking the queue', async () => {
  const { phone, enqueueSamplePhoto, editCheckout } = await setUpPhone();
  phone.setOnline(false);
  await enqueueSamplePhoto();
  await editCheckout({ body: 'Leave by ten.' });
  phone.photoStorage.files.clear();

  await reconnectPhone(phone);

  expect(phone.edits).toMatchObject([{ rejection: { code: 'photo_file_unreadable' } }]);
});

test('the text of an edit is kept when another phone deleted its property', async () => {
  const { host, phone, property, editCheckout } = await setUpPhone();
  phone.setOnline(false);
  await editCheckout({ body: 'Leave by ten.' });
  await host.api.DELETE('/v1/properties/{propertyId}', { params: property.params });

  await reconnectPhone(phone);

  expect(phone.edits).toMatchObject([
    { edit: { values: { body: 'Leave by ten.' } }, rejection: { code: 'not_found' } },
  ]);
});

test('deleting a property on this phone discards its edits', async () => {
  const { phone, propertyId, editCheckout } = await setUpPhone();
  await editCheckout({ title: OVERLONG_TITLE });
  await phone.waitUntilSent();

  await phone.services.properties.deleteProperty(propertyId);

  expect(phone.storage.values.size).toBe(0);
});
