import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { usePreferences } from '@/lib/preferences';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { SERVER_URL } from '@/test-support/test-network';

import { HostDriver } from '../../../../dev/api-driver';

beforeEach(() => usePreferences.setState(usePreferences.getInitialState()));

async function openAccount() {
  const host = await signUpHost();
  const app = await renderApp({ host, route: '/account' });
  await screen.findByText(host.credentials.email);
  return { ...app, host };
}

async function submitDeletion(password: string) {
  await pressButton(/Delete account/);
  fireEvent.changeText(await screen.findByLabelText('Your password'), password);
  await pressButton('Delete for good');
}

async function openAccountWithWaitingEdit() {
  const { host, services, setOnline } = await openAccount();
  const { id: propertyId } = await host.createProperty();
  setOnline(false);
  await act(() =>
    services.editQueue.enqueueEdit({ propertyId, type: 'updateProperty', values: { name: 'Mar' } }),
  );
}

test('choosing a language changes the interface at once', async () => {
  await openAccount();

  await pressButton(/App language/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));

  expect(await screen.findByText('Abmelden')).toBeOnTheScreen();
});

test('"Same as phone" ends a language choice', async () => {
  usePreferences.setState({ language: 'fr' });
  await openAccount();

  await pressButton(/Langue de l’app/);
  await userEvent.press(await screen.findByRole('radio', { name: /Comme le téléphone/ }));

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});

test('Sign out returns to Sign-in', async () => {
  await openAccount();

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('Sign out asks first while an edit waits', async () => {
  await openAccountWithWaitingEdit();

  await pressButton('Sign out');

  expect(await screen.findByText(/1 edit hasn't reached the TV/)).toBeOnTheScreen();
});

test('a confirmed sign-out with a waiting edit returns to Sign-in', async () => {
  await openAccountWithWaitingEdit();
  await pressButton('Sign out');
  await screen.findByText(/1 edit hasn't reached the TV/);

  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('deleting the account removes it from the server', async () => {
  const { host } = await openAccount();

  await submitDeletion(host.credentials.password);

  await screen.findByText('Account deleted');
  await expect(HostDriver.signIn(SERVER_URL, host.credentials)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

test('a wrong password stops the deletion and keeps the session', async () => {
  const { services } = await openAccount();

  await submitDeletion('not-the-password');

  expect(await screen.findByText('That password is wrong.')).toBeOnTheScreen();
  expect(services.session.store.getState().status).toBe('signedIn');
});

test('deletion is disabled offline, and says why', async () => {
  const { setOnline } = await openAccount();

  setOnline(false);

  expect(
    await screen.findByRole('button', { name: /Needs an internet connection/ }),
  ).toBeDisabled();
});
