import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';

test('preview of a complete guide', async ({ phone }) => {
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.tap('Casa do Farol');
  await phone.tap('Preview,');
  await phone.page.getByRole('radio', { name: /^Nederlands/ }).click();
  await captureScreen(phone, 'preview/home');

  await phone.tap('Full screen');
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await captureScreen(phone, 'preview/full-screen');

  await phone.tap('Leave full screen');
  await phone.tap('Show as of');
  await expect(phone.getByText('Pick a date and time')).toBeVisible();
  await captureScreen(phone, 'preview/as-of');

  await phone.page.getByRole('dialog').getByRole('radio').last().click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await captureScreen(phone, 'preview/occasion');
});

test('preview of a draft', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('House rules,');
  await phone.tap('Preview');
  await expect(phone.getByText('This section is still empty')).toBeVisible();
  await captureScreen(phone, 'preview/empty');

  await phone.tap('Back');
  await phone.tap('No smoking');
  await phone.tap('Quiet nights');
  await phone.setOffline(true);
  await phone.tap('Preview');
  await expect(phone.getByText('This is your draft')).toBeVisible();
  await captureScreen(phone, 'preview/draft-offline');
});

test('preview of an unsaved property name', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Edit property');
  await phone.getField('Name').fill('Casa Amarela');
  await phone.tap('Preview');
  await expect(phone.page.getByRole('region').getByText('Casa Amarela')).toBeVisible();
  await captureScreen(phone, 'preview/property-draft');
});

test('preview in German', async ({ createPhone }) => {
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.tap('Casa do Farol');
  await phone.tap('Vorschau,');
  await phone.page.getByRole('radio', { name: /^Deutsch/ }).click();
  await captureScreen(phone, 'preview/home-de-320');
});
