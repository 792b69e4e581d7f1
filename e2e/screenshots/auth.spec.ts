import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import { holdRequests, refuseRequests } from '../support/scenarios';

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
});

for (const { name, submitLabel, fieldLabels } of [
  { name: 'sign-in', submitLabel: 'Sign in', fieldLabels: ['E-mail', 'Password'] },
  { name: 'sign-up', submitLabel: 'Create account', fieldLabels: ['E-mail', 'Password'] },
  { name: 'reset-password', submitLabel: 'Send code', fieldLabels: ['E-mail'] },
]) {
  test(`${name} when rate-limited, submitting and offline`, async ({ phone }) => {
    await expect(phone.getField('E-mail')).toBeVisible();
    await phone.openLink(`/${name}`);
    const submitButton = phone.page.getByRole('button', { name: submitLabel, exact: true });
    await expect(submitButton).toBeVisible();
    for (const label of fieldLabels) await phone.getField(label).fill('host@example.com');
    const refusal = { status: 429, code: 'rate_limited', retryAfterSeconds: 240 } as const;
    await refuseRequests(phone, 'POST', '**/v1/auth/*', refusal);
    await submitButton.click();
    await expect(phone.getByText('Try again in 4 minutes')).toBeVisible();
    await captureScreen(phone, `auth/${name}-rate-limited`);

    const release = await holdRequests(phone, 'POST', '**/v1/auth/*');
    await submitButton.click();
    await expect(submitButton).toBeDisabled();
    await captureScreen(phone, `auth/${name}-submitting`);

    release();
    await expect(submitButton).toBeEnabled();
    await phone.setOffline(true);
    await expect(phone.getByText("You're offline.")).toBeVisible();
    await captureScreen(phone, `auth/${name}-offline`);
  });
}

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

  await phone.tap('Passwort vergessen?');
  await phone.getField('E-Mail').fill('ferienwohnung.alpengluehen.zugspitzwanderweg@example.com');
  await phone.tap('Code senden');
  await expect(phone.getField('Code')).toBeVisible();
  await captureScreen(phone, 'auth/reset-de-320');

  await phone.openLink('/sign-in');
  await phone.tap('Konto erstellen');
  await expect(phone.getByText('Mindestens 8 Zeichen.')).toBeVisible();
  await captureScreen(phone, 'auth/sign-up-de-320');
});

test('unknown link', async ({ phone }) => {
  await phone.page.goto(new URL('/no-such-page', phone.page.url()).href);
  await expect(phone.getByText('Nothing here')).toBeVisible();
  await captureScreen(phone, 'shell/not-found');
});
