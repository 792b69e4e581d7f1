import { DEMO_CREDENTIALS, issuePairCode, sendControlRequest } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import { holdRequests, LONGEST_PROPERTY_NAME, refuseRequests } from '../support/scenarios';

const KIOSK_URL = '**/v1/properties/*/kiosk';

test('pairing', async ({ phone, property, server }) => {
  const { pairCode } = await issuePairCode(server.url);
  await sendControlRequest(server.url, 'POST', `/dev/pair-codes/${pairCode}/age`, { seconds: 601 });
  await phone.openProperty(property);
  await phone.tap('Kiosk');
  await phone.getField('Pair code').fill('K7');
  await captureScreen(phone, 'pairing/typing');

  await phone.getField('Pair code').fill('K7MP4X');
  await phone.tap('Pair TV');
  await expect(phone.getByText('Code not found')).toBeVisible();
  await captureScreen(phone, 'pairing/not-found');

  await phone.getField('Pair code').fill(pairCode);
  await phone.tap('Pair TV');
  await expect(phone.getByText('Code expired')).toBeVisible();
  await captureScreen(phone, 'pairing/expired');

  await refuseRequests(phone, 'PUT', KIOSK_URL, {
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 240,
  });
  await phone.tap('Pair TV');
  await expect(phone.getByText('Try again in 4 minutes')).toBeVisible();
  await captureScreen(phone, 'pairing/rate-limited');

  await holdRequests(phone, 'PUT', KIOSK_URL);
  await phone.tap('Pair TV');
  await captureScreen(phone, 'pairing/saving');
});

test('paired kiosk', async ({ phone, property }) => {
  const coverPhotoId = await property.createPhoto({ picture: 'cliff-house' });
  await property.host.api.PATCH('/v1/properties/{propertyId}', {
    params: property.params,
    body: { coverPhotoId },
  });
  await property.reportKioskSynced(await property.pairSimulatedKiosk());
  await phone.openProperty(property);
  await phone.tap('Kiosk');
  await expect(phone.getByText('Last seen')).toBeVisible();
  await captureScreen(phone, 'pairing/kiosk-synced');

  await phone.tap('Unpair');
  await expect(phone.getByText('Unpair this TV?')).toBeVisible();
  await captureScreen(phone, 'pairing/unpair');

  const dialog = phone.page.getByRole('dialog');
  await refuseRequests(phone, 'DELETE', KIOSK_URL, { status: 500, code: 'internal_error' });
  await dialog.getByRole('button', { name: 'Unpair' }).click();
  await expect(dialog.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'pairing/unpair-error');
});

test('offline kiosk', async ({ phone }) => {
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.tap('Altbau am Kanal');
  await phone.tap('Kiosk');
  await expect(phone.getByText("The TV isn't responding")).toBeVisible();
  await captureScreen(phone, 'pairing/kiosk-offline');

  await phone.tap('Pair a different TV');
  await expect(phone.getField('Pair code')).toBeVisible();
  await captureScreen(phone, 'pairing/replace');
});

test('longest names on a small German phone', async ({ createPhone, host }) => {
  const property = await host.createProperty({ name: LONGEST_PROPERTY_NAME });
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.openProperty(property);
  await phone.tap('Fernseher');
  await phone.getField('Kopplungscode').fill('WMWMWM');
  await phone.tap('Koppeln');
  await expect(phone.getByText('Code nicht gefunden')).toBeVisible();
  await captureScreen(phone, 'pairing/not-found-de-320');

  await property.pairSimulatedKiosk('Wohnzimmerfernseher im Dachgeschoss neben der Terrassentür');
  await expect(phone.getByText('Zuletzt gesehen')).toBeVisible();
  await captureScreen(phone, 'pairing/kiosk-de-320');
});
