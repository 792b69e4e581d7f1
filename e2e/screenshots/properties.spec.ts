import { DEMO_CREDENTIALS, sendControlRequest } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { holdRequests, LONGEST_PROPERTY_NAME, refuseRequests } from '../support/scenarios';
import { SMALL_GERMAN_PHONE } from '../support/phone';

const PROPERTIES_URL = '**/v1/properties';
const PROPERTY_URL = '**/v1/properties/*';

test('property list', async ({ phone, sampleProperty }) => {
  // The sample kiosk sends no heartbeat, so it goes offline soon after the server starts.
  await sampleProperty.setKioskLastSeen(0);
  const release = await holdRequests(phone, 'GET', PROPERTIES_URL);
  await phone.signIn(DEMO_CREDENTIALS);
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'properties/list-loading');

  release();
  await expect(phone.getByText('Casa do Farol')).toBeVisible();
  await captureScreen(phone, 'properties/list');
});

test('empty property list', async ({ phone, host }) => {
  const restore = await refuseRequests(phone, 'GET', PROPERTIES_URL, {
    status: 500,
    code: 'internal_error',
  });
  await phone.signIn(host.credentials);
  await expect(phone.getByText("Couldn't load properties")).toBeVisible();
  await captureScreen(phone, 'properties/list-error');

  await restore();
  await phone.tap('Retry');
  await expect(phone.getByText('Add your first property')).toBeVisible();
  await captureScreen(phone, 'properties/list-empty');

  await phone.setOffline(true);
  await expect(phone.getByText("You're offline")).toBeVisible();
  await captureScreen(phone, 'properties/list-offline');

  await phone.tap('Add a property');
  await expect(phone.getByText('Adding a property needs')).toBeVisible();
  await captureScreen(phone, 'properties/new-offline');
  await phone.tap('City');
  await expect(phone.getByText('City search needs')).toBeVisible();
  await captureScreen(phone, 'properties/city-offline');
});

test('property list at its limit', async ({ phone, host }) => {
  for (let number = 1; number <= 200; number += 1) {
    await host.createProperty({ name: `Marina flat ${number}` });
  }
  await phone.signIn(host.credentials);
  await expect(phone.getByText('You have 200 properties')).toBeVisible();
  await captureScreen(phone, 'properties/list-limit');

  await phone.getField('Search properties').fill('chalet');
  await expect(phone.getByText('No property found')).toBeVisible();
  await captureScreen(phone, 'properties/list-no-match');
});

test('new property', async ({ phone, host, server }) => {
  await phone.signIn(host.credentials);
  await phone.tap('Add a property');
  await expect(phone.getField('Name')).toBeVisible();
  await captureScreen(phone, 'properties/new');

  await phone.tap('Save');
  await expect(phone.getByText('Choose the city where')).toBeVisible();
  await captureScreen(phone, 'properties/new-invalid');

  await phone.getField('Name').fill('Casa Nova');
  await phone.tap('City');
  await expect(phone.getByText('Where is your property?')).toBeVisible();
  await captureScreen(phone, 'properties/city-idle');

  await phone.getField('Search for a city').fill('Atlantis');
  await expect(phone.getByText('No city found')).toBeVisible();
  await captureScreen(phone, 'properties/city-no-match');

  await sendControlRequest(server.url, 'PUT', '/dev/place-provider', { isFailing: true });
  await phone.getField('Search for a city').fill('Lagos');
  await expect(phone.getByText("Couldn't search for cities")).toBeVisible();
  await captureScreen(phone, 'properties/city-error');

  await sendControlRequest(server.url, 'PUT', '/dev/place-provider', {});
  await phone.tap('Retry');
  await expect(phone.getByText('OpenStreetMap')).toBeVisible();
  await captureScreen(phone, 'properties/city-results');

  await phone.tap(/^Lagos.*Portugal/);
  await phone.tap('Time zone');
  await expect(phone.getField('Search time zones')).toBeVisible();
  await captureScreen(phone, 'properties/time-zones');

  await phone.tap('Close');
  await refuseRequests(phone, 'POST', PROPERTIES_URL, { status: 500, code: 'internal_error' });
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'properties/new-error');

  await holdRequests(phone, 'POST', PROPERTIES_URL);
  await phone.tap('Save');
  await captureScreen(phone, 'properties/new-saving');
});

test('property editor', async ({ phone }) => {
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.tap('Casa do Farol');
  await phone.tap('Edit property');
  await expect(phone.getField('Name')).toBeVisible();
  await captureScreen(phone, 'properties/edit');

  await phone.getField('Coordinates').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'properties/edit-pin');

  await phone.tap('Move the pin');
  await expect(phone.getByText('Tap the map where your property is.')).toBeVisible();
  await captureScreen(phone, 'properties/pin-sheet');
  await phone.tap('Done');

  await phone.tap('Delete property');
  await phone.getField("Type the property's name to confirm").fill('Casa do');
  await captureScreen(phone, 'properties/delete');

  await phone.tap('Cancel');
  await phone.page.getByRole('combobox', { name: 'Guide language' }).selectOption('pt');
  await phone.tap('Save');
  await expect(phone.getByText('Change the guide language?')).toBeVisible();
  await captureScreen(phone, 'properties/language-change');
});

test('unsynced and rejected property edit', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Edit property');
  await phone.setOffline(true);
  await phone.getField('Name').fill('Casa Amarela');
  await phone.tap('Save');
  await expect(phone.getByText('Guest guide')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getByText('Unsynced')).toBeVisible();
  await captureScreen(phone, 'properties/list-unsynced');

  await refuseRequests(phone, 'PATCH', PROPERTY_URL, { status: 422, code: 'validation_failed' });
  await phone.setOffline(false);
  await expect(phone.getByText('Not saved')).toBeVisible();
  await captureScreen(phone, 'properties/list-rejected');
});

test('longest name on a small German phone', async ({ createPhone, host }) => {
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.signIn(host.credentials);
  await expect(phone.getByText('Leg deine erste Unterkunft an')).toBeVisible();
  await captureScreen(phone, 'properties/list-empty-de-320');

  const property = await host.createProperty({
    name: LONGEST_PROPERTY_NAME,
    city: 'Garmisch-Partenkirchen',
    country: 'Deutschland',
    timeZone: 'Europe/Berlin',
    sourceLang: 'de',
  });
  await phone.launch();
  await phone.signIn(host.credentials);
  await expect(phone.getByText(property.name)).toBeVisible();
  await captureScreen(phone, 'properties/list-de-320');

  await phone.tap(property.name);
  await phone.tap('Unterkunft bearbeiten');
  await expect(phone.getField('Name')).toBeVisible();
  await captureScreen(phone, 'properties/edit-de-320');

  await phone.tap('Unterkunft löschen');
  await expect(phone.getByText('Diese Unterkunft löschen?')).toBeVisible();
  await captureScreen(phone, 'properties/delete-de-320');
});
