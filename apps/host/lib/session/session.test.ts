import {
  buildErrorResponse,
  holdResponse,
  interceptOnce,
  signUpHost,
} from '@/test-support/test-network';

import { OVERLONG_TITLE, setUpPhone } from '../edit-queue/test-support/queue-fixture';
import { expireSession } from './session-store';

/** Leaves one waiting edit on a phone whose session ended with a 401. */
async function setUpExpiredSession() {
  const fixture = await setUpPhone();
  const { phone, editCheckout } = fixture;
  phone.network.intercept(
    interceptOnce('PATCH', async () => buildErrorResponse(401, 'invalid_token')),
  );
  await editCheckout({ body: 'Leave by ten.' });
  await phone.waitUntilSendFails();
  return { ...fixture, session: phone.services.session };
}

test('a 401 ends the session and keeps the edit waiting', async () => {
  const { phone, session } = await setUpExpiredSession();

  expect(session.store.getState()).toMatchObject({ status: 'expired', token: null });
  expect(phone.edits).toMatchObject([{ rejection: null }]);
});

test('the queue resumes when the same host signs in after a 401', async () => {
  const { host, phone, property, session } = await setUpExpiredSession();

  await session.signIn(host.credentials);
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ body: 'Leave by ten.' });
});

test("another account neither sees nor sends the first host's edits", async () => {
  const { phone, propertyId, session } = await setUpExpiredSession();

  await session.signIn((await signUpHost()).credentials);
  await phone.editQueue.sendNow();

  expect(phone.edits).toEqual([]);
  expect(phone.getGuide(propertyId)).toBeUndefined();
  expect(phone.writeRequests).toHaveLength(1);
  expect(phone.storage.values.size).toBe(1);
});

test('a late 401 for an earlier token does not end the session', async () => {
  const { store } = (await setUpPhone()).phone.services.session;

  expireSession(store, 'earlier-token');

  expect(store.getState().status).toBe('signedIn');
});

test('signing out clears the guide and image caches', async () => {
  const { phone, propertyId } = await setUpPhone();

  await phone.services.session.signOut();

  expect(phone.getGuide(propertyId)).toBeUndefined();
  expect(phone.clearImageCache).toHaveBeenCalled();
});

test('a response that arrives after sign-out is not cached', async () => {
  const { phone, propertyId } = await setUpPhone();
  const response = holdResponse(phone.network, 'POST');
  const retry = phone.services.properties.retryTranslations(propertyId);
  await response.handled;

  await phone.services.session.signOut();
  response.release();
  await retry;

  expect(phone.getGuide(propertyId)).toBeUndefined();
});

test("signing out keeps the edits for the host's next sign-in", async () => {
  const { host, phone, property, editCheckout } = await setUpPhone();
  phone.setOnline(false);
  await editCheckout({ body: 'Leave by ten.' });

  await phone.services.session.signOut();
  phone.setOnline(true);
  await phone.services.session.signIn(host.credentials);
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ body: 'Leave by ten.' });
});

test('deleting the account removes its edits and photo files', async () => {
  const { host, phone, editCheckout, enqueueSamplePhoto } = await setUpPhone();
  await editCheckout({ title: OVERLONG_TITLE });
  await phone.waitUntilSent();
  phone.network.intercept(
    interceptOnce('POST', async () => buildErrorResponse(409, 'photo_limit_reached')),
  );
  await enqueueSamplePhoto();
  await phone.waitUntilSent();
  expect(phone.photoStorage.files.size).toBe(1);

  await phone.services.session.deleteAccount(host.credentials.password);

  expect(phone.storage.values.size).toBe(0);
  expect(phone.photoStorage.files.size).toBe(0);
});
