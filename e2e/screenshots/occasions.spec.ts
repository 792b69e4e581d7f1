import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import { pickDateTime } from '../support/scenarios';

const LONGEST_TITLE =
  'Herzlichen Glückwunsch zum fünfundzwanzigsten Hochzeitstag, Annemarie und Lukas!';

test('occasion list and editor', async ({ phone }) => {
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.tap('Casa do Farol');
  await phone.tap('Occasions');
  await expect(phone.getByText('Upcoming')).toBeVisible();
  await captureScreen(phone, 'occasions/list');

  await phone.tap('Happy birthday');
  await expect(phone.getField('Title')).toBeVisible();
  await captureScreen(phone, 'occasions/editor');

  await phone.tap('Photo (optional)');
  await expect(phone.getByText("This property's photos")).toBeVisible();
  await captureScreen(phone, 'occasions/photo-choice');
});

test('new occasion', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Occasions');
  await expect(phone.getByText('Surprise your guests')).toBeVisible();
  await captureScreen(phone, 'occasions/empty');

  await property.createOccasion({ title: 'Festival week', endAt: '2031-01-01T00:00:00Z' });
  await phone.tap('Add an occasion');
  await expect(phone.getByText('Overlaps 1 other occasion')).toBeVisible();
  await captureScreen(phone, 'occasions/new');

  await phone.tap('Birthday wishes');
  await pickDateTime(phone, 'Start', '2030-03-31T01:30');
  await pickDateTime(phone, 'End', '2030-10-27T01:30');
  await phone.tap('Save');
  await expect(phone.getByText("This time doesn't exist")).toBeVisible();
  await captureScreen(phone, 'occasions/new-invalid');
});

test('occasions at their limit, in German', async ({ createPhone, property }) => {
  for (let count = 0; count < 200; count += 1) {
    await property.createOccasion({ type: 'anniversary', title: LONGEST_TITLE });
  }
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.openProperty(property);
  await phone.tap('Anlässe');
  await expect(phone.getByText('Mehr als 200 Anlässe')).toBeVisible();
  await captureScreen(phone, 'occasions/limit-de-320');

  await phone.page.getByRole('button', { name: LONGEST_TITLE }).first().click();
  await expect(phone.getField('Titel')).toBeVisible();
  await captureScreen(phone, 'occasions/editor-de-320');
});
