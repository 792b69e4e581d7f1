import { createCredentials } from '../dev/api-driver';
import { expect, test } from './support/fixtures';

test('a restart asks for the password again and remembers the address', async ({ phone, host }) => {
  await phone.signIn(host.credentials);

  await phone.launch();

  await expect(phone.getField('E-mail')).toHaveValue(host.credentials.email);
  await expect(phone.getField('Password')).toBeEmpty();
});

test('the chosen language survives a restart', async ({ phone, host }) => {
  await phone.signIn(host.credentials);
  await phone.openTab('Account');
  await phone.tap('App language');
  await phone.page.getByRole('radio', { name: 'Nederlands' }).click();
  await expect(phone.getByText('Uitloggen')).toBeVisible();

  await phone.launch();

  await expect(phone.getField('Wachtwoord')).toBeVisible();
});

test("the reset mail is in the app's language", async ({ createPhone, host }) => {
  const phone = await createPhone({ locale: 'it-IT' });
  await phone.getField('E-mail').fill(host.credentials.email);

  await phone.tap('Password dimenticata?');
  await phone.tap('Invia codice');

  expect((await host.waitForResetMail()).language).toBe('it');
});

test('a password reset ends the session on another phone, which keeps its unsaved text', async ({
  phone,
  createPhone,
  host,
  property,
}) => {
  const newCredentials = { ...host.credentials, password: 'a-new-password' };
  await phone.openProperty(property);
  await phone.tap('Check-out');
  await phone.getField('Message').fill('Please leave by 11:00.');

  const otherPhone = await createPhone();
  await otherPhone.getField('E-mail').fill(newCredentials.email);
  await otherPhone.tap('Forgot password?');
  await otherPhone.tap('Send code');
  await otherPhone.getField('Code').fill((await host.waitForResetMail()).code);
  await otherPhone.getField('New password').fill(newCredentials.password);
  await otherPhone.tap('Save and sign in');

  await expect(phone.getByText('Your session has ended')).toBeVisible();
  await phone.signIn(newCredentials);
  await expect(phone.getField('Message')).toHaveValue('Please leave by 11:00.');
});

test('deleting a new account returns to an empty Sign-in screen', async ({ phone }) => {
  const { email, password } = createCredentials();
  await phone.tap('Create an account');
  await phone.getField('E-mail').fill(email);
  await phone.getField('Password').fill(password);
  await phone.tap('Create account');
  await phone.openTab('Account');

  await phone.tap('Delete account');
  await phone.getField('Your password').fill(password);
  await phone.tap('Delete for good');

  await expect(phone.getByText('Account deleted')).toBeVisible();
  await expect(phone.getField('E-mail')).toBeEmpty();
});
