import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';

test('sign-in', async ({ phone }) => {
  await expect(phone.getByText('Your guest guide, on their TV.')).toBeVisible();
  await captureScreen(phone, 'auth/sign-in');

  await phone.tap('Sign in');
  await expect(phone.getByText("This can't be empty.")).toHaveCount(2);
  await captureScreen(phone, 'auth/sign-in-empty-fields');

  await phone.getField('E-mail').fill('nobody@example.com');
  await phone.getField('Password').fill('not-the-password');
  await phone.tap('Sign in');
  await expect(phone.getByText('The e-mail address or the password is wrong.')).toBeVisible();
  await captureScreen(phone, 'auth/sign-in-refused');

  await phone.setOffline(true);
  await expect(phone.getByText("You're offline.")).toBeVisible();
  await captureScreen(phone, 'auth/sign-in-offline');
});

test('sign-in after the session ended', async ({ phone, host, property }) => {
  await phone.openProperty(property);
  await host.revokeSessions();
  await expect(phone.getByText('Your session has ended')).toBeVisible();
  await captureScreen(phone, 'auth/sign-in-session-ended');
});

test('create account', async ({ phone }) => {
  await phone.tap('Create an account');
  await expect(phone.getByText('At least 8 characters.')).toBeVisible();
  await captureScreen(phone, 'auth/sign-up');

  await phone.getField('E-mail').fill(DEMO_CREDENTIALS.email);
  await phone.getField('Password').fill('a-long-password');
  await phone.tap('Show characters');
  await phone.tap('Create account');
  await expect(phone.getByText('There is already an account')).toBeVisible();
  await captureScreen(phone, 'auth/sign-up-email-taken');
});

test('reset password', async ({ phone, host }) => {
  await phone.getField('E-mail').fill(host.credentials.email);
  await phone.tap('Forgot password?');
  await expect(phone.getByText('Reset password')).toBeVisible();
  await captureScreen(phone, 'auth/reset-email');

  await phone.tap('Send code');
  await phone.getField('Code').fill('12345678');
  await phone.getField('New password').fill('a-new-password');
  await phone.tap('Save and sign in');
  await expect(phone.getByText('This code is wrong or has expired.')).toBeVisible();
  await captureScreen(phone, 'auth/reset-wrong-code');
});

test('signed-out screens in German at 320 points', async ({ createPhone }) => {
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await expect(phone.getByText('Passwort vergessen?')).toBeVisible();
  await captureScreen(phone, 'auth/sign-in-de-320');

  await phone.tap('Konto erstellen');
  await expect(phone.getByText('Mindestens 8 Zeichen.')).toBeVisible();
  await captureScreen(phone, 'auth/sign-up-de-320');
});

test('unknown link', async ({ phone }) => {
  await phone.page.goto(new URL('/no-such-page', phone.page.url()).href);
  await expect(phone.getByText('Nothing here')).toBeVisible();
  await captureScreen(phone, 'shell/not-found');
});
