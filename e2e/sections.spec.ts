import { expect, test } from './support/fixtures';

/** The limit that the specification sets for a save to reach the TV. */
const LIVE_SYNC_TIMEOUT_MS = 5000;

test('acceptance check 3: a new Wi-Fi password reaches the TV, and the status reads Synced', async ({
  phone,
  property,
  tv,
}) => {
  await property.updateSection('wifi', { wifiSsid: 'CasaAzul', wifiPassword: 'old-password' });
  await tv.pairWith(property);
  await expect(tv.page.getByText('old-password')).toBeVisible();
  await phone.openProperty(property);
  await phone.tap('Wi-Fi,');

  await phone.getField('Password').fill('tide;pool:9');
  await phone.tap('Save');

  await expect(tv.page.getByText('tide;pool:9')).toBeVisible({ timeout: LIVE_SYNC_TIMEOUT_MS });
  await phone.tap('Back');
  await expect(phone.getByText('Online · Synced')).toBeVisible();
});

test('dragging a house rule changes the saved order', async ({ phone, property }) => {
  await property.updateSection('rules', { items: ['No smoking', 'No parties', 'Shoes off'] });
  await phone.openProperty(property);
  await phone.tap('House rules,');

  await phone.dragRow('No smoking', 'Shoes off');
  await expect(phone.page.getByRole('button', { name: 'Rule 3: No smoking' })).toBeVisible();
  await phone.tap('Save');

  await expect
    .poll(async () => (await property.getSection('rules')).items)
    .toEqual(['No parties', 'Shoes off', 'No smoking']);
});

test('dragging a custom section reorders the menu of the TV', async ({ phone, property, tv }) => {
  await property.createSection({ title: 'Parking', body: 'Behind the house.' });
  await property.createSection({ title: 'Heating', body: 'In the hall.' });
  await tv.pairWith(property);
  await phone.openProperty(property);
  await phone.tap('Custom sections,');

  await phone.dragRow('Heating', 'Parking');

  await expect(tv.page.getByRole('button', { name: /Parking|Heating/ })).toContainText([
    'Heating',
    'Parking',
  ]);
});
