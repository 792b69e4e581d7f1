import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import { holdRequests, LONGEST_PROPERTY_NAME, refuseRequests } from '../support/scenarios';

const COPY_URL = '**/v1/properties/*/copy';

test('choosing what to copy', async ({ phone }) => {
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.tap('Maple Street Brownstone');
  await phone.tap('Copy from another property');
  await phone.page
    .getByRole('combobox', { name: 'Copy from' })
    .selectOption({ label: 'Casa do Farol · Lagos' });
  await phone.tap('Select all: Sections');
  await captureScreen(phone, 'copy/selection');

  await phone.tap(/^Copy \d+ items/);
  await expect(phone.getByText("Replace what's already here?")).toBeVisible();
  await captureScreen(phone, 'copy/replace');

  await phone.tap('Cancel');
  await refuseRequests(phone, 'POST', COPY_URL, { status: 409, code: 'section_limit_reached' });
  await phone.tap(/^Copy \d+ items/);
  await expect(phone.getByText("can't hold more sections")).toBeVisible();
  await captureScreen(phone, 'copy/limit');

  await holdRequests(phone, 'POST', COPY_URL);
  await phone.tap(/^Copy \d+ items/);
  await captureScreen(phone, 'copy/saving');
});

test('source without content', async ({ phone, host, property }) => {
  const source = await host.createProperty({ name: 'Casa Velha' });
  const release = await holdRequests(phone, 'GET', `**/v1/properties/${source.id}`);
  await phone.openProperty(property);
  await phone.tap('Copy from another property');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'copy/loading');

  release();
  await expect(phone.getByText('Nothing to copy')).toBeVisible();
  await captureScreen(phone, 'copy/empty');
});

test('source that fails to load', async ({ phone, host, property }) => {
  const source = await host.createProperty({ name: 'Casa Velha' });
  const failure = { status: 500, code: 'internal_error' } as const;
  await refuseRequests(phone, 'GET', `**/v1/properties/${source.id}`, failure);
  await phone.openProperty(property);
  await phone.tap('Copy from another property');
  await expect(phone.getByText("Couldn't load this")).toBeVisible();
  await captureScreen(phone, 'copy/source-error');
});

test('no other property', async ({ phone, property }) => {
  await phone.signIn(property.host.credentials);
  await phone.openLink(`/properties/${property.id}/copy`);
  await expect(phone.getByText('No other property')).toBeVisible();
  await captureScreen(phone, 'copy/no-source');

  await phone.tap('Add property');
  await expect(phone.page.getByRole('heading', { name: 'New property' })).toBeVisible();
});

test('longest names on a small German phone', async ({ createPhone, host, property }) => {
  const source = await host.createProperty({ name: LONGEST_PROPERTY_NAME });
  await source.createSection({
    title: 'Mülltrennung und Wertstoffentsorgung',
    body: 'Glas, Papier und Verpackungen kommen in die Tonnen im Hinterhof neben dem Fahrradschuppen.',
  });
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.openProperty(property);
  await phone.tap('Aus anderer Unterkunft kopieren');
  await phone.page.getByRole('checkbox').click();
  await captureScreen(phone, 'copy/selection-de-320');
});
