import { sendControlRequest } from '../dev/api-driver';
import { expect, test } from './support/fixtures';

/** The limit that the specification sets for all languages to be translated. */
const TRANSLATION_TIMEOUT_MS = 30_000;

test('acceptance check 4: a saved text is translated into six languages, and Preview shows the Dutch one', async ({
  phone,
  property,
}) => {
  await phone.openProperty(property);
  await phone.tap('Check-out,');

  await phone.getField('Message').fill('Please leave the keys on the table.');
  await phone.tap('Save');

  await expect(phone.page.getByRole('tab', { name: /: Translated$/ })).toHaveCount(6, {
    timeout: TRANSLATION_TIMEOUT_MS,
  });
  await phone.tap('Preview');
  await phone.page.getByRole('radio', { name: 'Nederlands: Translated' }).click();
  await expect(phone.page.getByRole('region', { name: 'TV screen' })).toContainText(
    '[nl] Please leave the keys on the table.',
  );
});

test('acceptance check 5: a manual German text survives a source edit and shows "Source changed"', async ({
  phone,
  property,
}) => {
  await property.updateSection('checkout', { body: 'Please leave the keys on the table.' });
  await phone.openProperty(property);
  await phone.tap('Check-out,');
  await phone.page.getByRole('tab', { name: 'German: Translated' }).click();
  await phone.tap('Edit');
  await phone.getField('Text').fill('Bitte legt die Schlüssel auf den Tisch.');
  await phone.tap('Save');
  await expect(phone.page.getByRole('tab', { name: 'German: Your text' })).toBeVisible();

  await phone.getField('Message').fill('Please put the keys in the box.');
  await phone.tap('Save');

  await expect(phone.page.getByRole('tab', { name: /: Translated$/ })).toHaveCount(5);
  const germanPanel = phone.page.getByRole('group', { name: 'Deutsch' });
  await expect(germanPanel).toContainText('Source changed');
  await expect(germanPanel).toContainText('Bitte legt die Schlüssel auf den Tisch.');
  await expect
    .poll(async () => (await property.getSection('checkout')).translations.de)
    .toMatchObject({ state: 'manual', isSourceChanged: true });
});

test('Retry translates an entry that failed', async ({ phone, property, server }) => {
  const failure = { failure: 'permanent', failingLangs: ['pt'] };
  await sendControlRequest(server.url, 'PUT', '/dev/translator', failure);
  await phone.openProperty(property);
  await phone.tap('Check-out,');
  await phone.getField('Message').fill('Please close the windows.');
  await phone.tap('Save');
  await phone.page.getByRole('tab', { name: 'Portuguese: Failed' }).click();
  await sendControlRequest(server.url, 'PUT', '/dev/translator', {});

  await phone.tap('Retry');

  await expect(phone.page.getByRole('tab', { name: 'Portuguese: Translated' })).toBeVisible();
  await expect(phone.getByText('[pt] Please close the windows.')).toBeVisible();
});

test('the TV shows the source text after a time changed under a manual text, until the host keeps it', async ({
  phone,
  property,
  tv,
}) => {
  const { id } = await property.getSection('welcome');
  await property.updateSection('welcome', { body: 'Breakfast is at 10:00.' });
  await property.setTranslation(id, 'de', { body: 'Frühstück gibt es am Vormittag.' });
  await property.updateSection('welcome', { body: 'Breakfast is at 11:00.' });
  await tv.pairWith(property);
  await tv.page.getByRole('button', { name: 'English' }).click();
  await tv.page.getByRole('button', { name: 'Deutsch' }).click();
  await expect(tv.page.getByText('Breakfast is at 11:00.')).toBeVisible();
  await phone.openProperty(property);
  await phone.tap('1 translation to check');

  await phone.tap('Keep mine');

  await expect(tv.page.getByText('Frühstück gibt es am Vormittag.')).toBeVisible();
});
