import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import {
  holdRequests,
  LONGEST_PROPERTY_NAME,
  markSampleKioskOnline,
  refuseRequests,
} from '../support/scenarios';

const GUIDE_URL = '**/v1/properties/*';

test('complete dashboard', async ({ phone, server }) => {
  await markSampleKioskOnline(server.url);
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.tap('Casa do Farol');
  await expect(phone.getByText('Guest guide')).toBeVisible();
  await captureScreen(phone, 'dashboard/complete');
});

test('set-up checklist', async ({ phone, host, property }) => {
  await host.createProperty({ name: 'Casa Velha' });
  await phone.openProperty(property);
  await expect(phone.getByText('0 of 7 done')).toBeVisible();
  await captureScreen(phone, 'dashboard/new');

  await property.updateSection('wifi', { wifiSsid: 'CasaAzul' });
  await property.reportKioskSynced(await property.pairSimulatedKiosk());
  await expect(phone.getByText('Online · Synced')).toBeVisible();
  await phone.tap('Show all steps');
  await captureScreen(phone, 'dashboard/checklist');
});

test('loading dashboard', async ({ phone, property }) => {
  await holdRequests(phone, 'GET', GUIDE_URL);
  await phone.openProperty(property);
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'dashboard/loading');
});

test('dashboard that fails to load', async ({ phone, property }) => {
  await refuseRequests(phone, 'GET', GUIDE_URL, { status: 500, code: 'internal_error' });
  await phone.openProperty(property);
  await expect(phone.getByText('Retry')).toBeVisible();
  await captureScreen(phone, 'dashboard/error');
});

test('unsynced and rejected tile', async ({ phone }) => {
  await refuseRequests(phone, 'PATCH', '**/sections/*', { status: 422, code: 'validation_failed' });
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.tap('Casa do Farol');
  await phone.tap('Check-out');
  await phone.setOffline(true);
  await phone.getField('Title').fill('Before you go');
  await phone.tap('Save');
  await expect(phone.getByText('reaches the TV')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getByText('Unsynced')).toBeVisible();
  await captureScreen(phone, 'dashboard/unsynced');

  await phone.setOffline(false);
  await expect(phone.getByText('Not saved')).toBeVisible();
  await captureScreen(phone, 'dashboard/rejected');
});

for (const language of ['de', 'nl', 'pt']) {
  test(`narrowest two-column dashboard in ${language}`, async ({ createPhone }) => {
    const phone = await createPhone({ viewport: { width: 360, height: 800 }, locale: language });
    await phone.signIn(DEMO_CREDENTIALS);
    await phone.tap('Casa do Farol');
    await expect(phone.getByText('CasaDoFarol')).toBeVisible();
    await captureScreen(phone, `dashboard/complete-${language}-360`);
  });
}

test('longest name on a small German phone', async ({ createPhone, host }) => {
  const property = await host.createProperty({
    name: LONGEST_PROPERTY_NAME,
    city: 'Garmisch-Partenkirchen',
    country: 'Deutschland',
  });
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.openProperty(property);
  await expect(phone.getByText('Erste Schritte')).toBeVisible();
  await captureScreen(phone, 'dashboard/new-de-320');

  await phone.getByText('Vorschau').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'dashboard/tiles-de-320');
});
