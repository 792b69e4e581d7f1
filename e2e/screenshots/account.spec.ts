import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import { holdRequests } from '../support/scenarios';

test('account', async ({ phone }) => {
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.openTab('Account');
  await expect(phone.getByText('Everything is synced')).toBeVisible();
  await captureScreen(phone, 'account/account');

  await phone.tap('App language');
  await expect(phone.getByText('Same as phone')).toBeVisible();
  await captureScreen(phone, 'account/language');
  await phone.tap('Close');

  await phone.tap('Delete account');
  await phone.getField('Your password').fill('not-the-password');
  await phone.tap('Delete for good');
  await expect(phone.getByText('That password is wrong.')).toBeVisible();
  await captureScreen(phone, 'account/delete-wrong-password');

  await holdRequests(phone, 'POST', '**/v1/account/delete');
  await phone.tap('Delete for good');
  await expect(phone.page.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  await captureScreen(phone, 'account/deleting');
});

test('account with an unsynced edit', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Check-out');
  await phone.getField('Message').fill('Please leave by 11:00.');
  await phone.tap('Back');
  await expect(phone.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(phone, 'shell/unsaved-changes');

  await phone.tap('Keep editing');
  await phone.setOffline(true);
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.openTab('Account');
  await expect(phone.getByText('Saved on this phone')).toBeHidden();
  await captureScreen(phone, 'account/offline');

  await phone.tap('Sign out');
  await expect(phone.getByText('Sign out with unsynced edits?')).toBeVisible();
  await captureScreen(phone, 'account/sign-out-unsynced');
});

test('account in German at 320 points', async ({ createPhone, host }) => {
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.signIn(host.credentials);
  await phone.openTab('Konto');
  await expect(phone.getByText('Alles ist gesendet')).toBeVisible();
  await captureScreen(phone, 'account/account-de-320');

  await phone.tap('Konto löschen');
  await expect(phone.getField('Dein Passwort')).toBeVisible();
  await captureScreen(phone, 'account/delete-de-320');
});
