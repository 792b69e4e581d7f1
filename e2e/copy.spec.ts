import { expect, test } from './support/fixtures';

test('copied sections and places reach the TV, without the Wi-Fi', async ({
  phone,
  host,
  property,
  tv,
}) => {
  const source = await host.createProperty({ name: 'Casa Velha' });
  await source.updateSection('wifi', { wifiSsid: 'CasaVelha', wifiPassword: 'sardinha-27' });
  await source.updateSection('rules', { items: ['No smoking indoors'] });
  await source.createPlace({ name: 'Secret cove' });
  await tv.pairWith(property);
  await phone.openProperty(property);

  await phone.tap('Copy from another property');
  await phone.tap('Select all: Sections');
  await phone.tap('Select all: Places');
  await phone.tap('Copy 2 items');

  await expect(phone.page.getByRole('button', { name: 'Local guide, 1 place' })).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Wi-Fi, Not set up' })).toBeVisible();
  await tv.page.getByRole('button', { name: 'House rules' }).click();
  await expect(tv.page.getByText('No smoking indoors')).toBeVisible();
});
