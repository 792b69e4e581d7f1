import { createCredentials, getSamplePicturePath } from '../dev/api-driver';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a fresh account sees the empty prompt', async ({ phone }) => {
  const { email, password } = createCredentials();

  await phone.tap('Create an account');
  await phone.getField('E-mail').fill(email);
  await phone.getField('Password').fill(password);
  await phone.tap('Create account');

  await expect(phone.page.getByRole('heading', { name: 'Add your first property' })).toBeVisible();
});

test('acceptance check 2: a new property shows its kiosk as Online after pairing', async ({
  phone,
  host,
  tv,
}) => {
  await tv.launch();
  await phone.signIn(host.credentials);
  await phone.tap('Add a property');
  await phone.getField('Name').fill('Casa Nova');
  await phone.tap('City');
  await phone.getField('Search for a city').fill('lagos');
  await phone.tap(/^Lagos.*Portugal/);
  await phone.tap('Save');

  await phone.tap('Kiosk');
  await phone.getField('Pair code').fill(await tv.readPairCode());
  await phone.tap('Pair TV');

  await expect(phone.getByText('Online · Synced')).toBeVisible();
  await expect(tv.page.getByText('Casa Nova').first()).toBeVisible();
});

test('acceptance check 12: deleting a property unpairs its kiosk and removes its data', async ({
  phone,
  host,
  property,
  tv,
}) => {
  await property.updateSection('wifi', { wifiSsid: 'CasaAzul', wifiPassword: 'sardinha-27' });
  await tv.pairWith(property);
  await expect(tv.page.getByText('sardinha-27')).toBeVisible();
  await phone.openProperty(property);

  await phone.tap('Edit property');
  await phone.tap('Delete property');
  await phone.getField("Type the property's name to confirm").fill(property.name);
  await phone.tap(/^Delete$/);

  await expect(phone.getByText('Add your first property')).toBeVisible();
  await expect(tv.pairCode).toBeVisible();
  await expect(tv.page.getByText('sardinha-27')).toBeHidden();
  await expect(property.getGuide()).rejects.toMatchObject({ status: 404 });
  expect((await host.api.GET('/v1/properties')).data).toEqual([]);
});

test('a photo chosen while creating a property becomes its cover', async ({ phone, host }) => {
  await phone.signIn(host.credentials);
  await phone.tap('Add a property');
  await phone.getField('Name').fill('Casa Nova');
  await phone.tap('City');
  await phone.getField('Search for a city').fill('berlin');
  await phone.tap(/^Berlin/);

  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Cover photo');
  await phone.tap('Choose from library');
  await (await fileChooser).setFiles(getSamplePicturePath('altbau'));
  await expect(phone.page.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await phone.tap('Save');

  await expect(phone.page.getByRole('button', { name: 'Photos, 1 of 40' })).toBeVisible();
  const property = await host.findProperty('Casa Nova');
  await expect.poll(async () => (await property.getGuide()).property.coverPhotoId).not.toBeNull();
});

test('markup and placeholders in a name are shown as typed', async ({ phone, property, tv }) => {
  const name = '<script>alert(1)</script> {{name}} $t(pair.title)';
  await tv.pairWith(property);
  await phone.openProperty(property);

  await phone.tap('Edit property');
  await phone.getField('Name').fill(name);
  await phone.tap('Save');

  await expect(phone.page.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect(tv.page.getByText(name).first()).toBeVisible();
  await phone.tap('Kiosk');
  await phone.tap('Pair a different TV');
  await expect(phone.getByText(`Open Porchlight on the TV at ${name}. It shows`)).toBeVisible();
});
