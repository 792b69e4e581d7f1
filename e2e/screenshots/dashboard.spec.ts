import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import { LONGEST_PROPERTY_NAME } from '../support/scenarios';

test('complete dashboard', async ({ phone, sampleProperty }) => {
  // The sample kiosk sends no heartbeat, so it goes offline soon after the server starts.
  await sampleProperty.setKioskLastSeen(0);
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
