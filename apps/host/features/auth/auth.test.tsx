import { fireEvent, screen } from '@testing-library/react-native';

import { usePreferences } from '@/lib/preferences';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { submitSignIn } from '@/test-support/sign-in';
import { buildErrorResponse } from '@/test-support/test-network';

import { createCredentials, type Credentials } from '../../../../dev/api-driver';

const EMPTY_HOME_TITLE = 'Add your first property';

beforeEach(() => usePreferences.setState(usePreferences.getInitialState()));

describe('Sign-in', () => {
  test('leads to Properties, whatever the case and spacing of the address', async () => {
    const { email, password } = (await signUpHost()).credentials;
    await renderApp();

    await submitSignIn({ email: ` ${email.toUpperCase()} `, password });

    expect(await screen.findByText(EMPTY_HOME_TITLE)).toBeOnTheScreen();
  });

  test('is shown in place of a signed-in route', async () => {
    await renderApp({ route: '/account' });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('says that the credentials are wrong, and keeps them', async () => {
    const credentials = createCredentials();
    await renderApp();

    await submitSignIn(credentials);

    await screen.findByText('The e-mail address or the password is wrong.');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(credentials.email);
  });

  test('refuses a malformed address without a request', async () => {
    const { network } = await renderApp();

    await submitSignIn({ email: 'mara.example.com', password: 'a-password' });

    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
    expect(network.requests).toEqual([]);
  });

  test('says how long to wait after too many attempts', async () => {
    const { network } = await renderApp();
    const headers = { 'Retry-After': '120' };
    network.intercept(async () => buildErrorResponse(429, 'rate_limited', { headers }));

    await submitSignIn(createCredentials());

    expect(await screen.findByText('Too many attempts. Try again in 2 minutes.')).toBeOnTheScreen();
  });

  test('is disabled offline, and says why', async () => {
    const { setOnline } = await renderApp();

    setOnline(false);

    expect(await screen.findByText(/Connect to the internet to continue/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  test('marks its fields for password managers', async () => {
    await renderApp();

    expect(await screen.findByLabelText('E-mail')).toHaveProp('autoComplete', 'username');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
  });

  test('returns after a 401 with a notice and the last address', async () => {
    const host = await signUpHost();
    const { network } = await renderApp();
    network.intercept(async (request, forward) =>
      request.method === 'GET' ? buildErrorResponse(401, 'invalid_token') : forward(),
    );

    await submitSignIn(host.credentials);

    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(host.credentials.email);
  });
});

describe('Create account', () => {
  async function submitSignUp({ email, password }: Credentials) {
    await renderApp({ route: '/sign-up' });
    fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressButton('Create account');
  }

  test('leads to the empty Properties screen', async () => {
    await submitSignUp(createCredentials());

    expect(await screen.findByText(EMPTY_HOME_TITLE)).toBeOnTheScreen();
  });

  test('refuses a short password', async () => {
    await submitSignUp({ ...createCredentials(), password: 'seven77' });

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('shows a taken address as an error of its field', async () => {
    await submitSignUp((await signUpHost()).credentials);

    const message = 'There is already an account with this e-mail address.';
    expect(await screen.findByHintText(message)).toHaveAccessibleName('E-mail');
  });
});

describe('Reset password', () => {
  async function requestResetCode() {
    const host = await signUpHost();
    const { network } = await renderApp();
    fireEvent.changeText(await screen.findByLabelText('E-mail'), host.credentials.email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    return { network, code: (await host.waitForResetMail()).code };
  }

  async function submitCode(code: string) {
    fireEvent.changeText(await screen.findByLabelText('Code'), code);
    fireEvent.changeText(screen.getByLabelText('New password'), 'a-new-password');
    await pressButton('Save and sign in');
  }

  test('signs in with the mailed code, even if it is pasted with spaces', async () => {
    const { code } = await requestResetCode();

    await submitCode(` ${code.slice(0, 4)} ${code.slice(4)}`);

    expect(await screen.findByText(EMPTY_HOME_TITLE)).toBeOnTheScreen();
  });

  test('shows a wrong code as an error of its field', async () => {
    const { code } = await requestResetCode();

    await submitCode(code === '00000000' ? '11111111' : '00000000');

    const message = 'This code is wrong or has expired.';
    expect(await screen.findByHintText(message)).toHaveAccessibleName('Code');
  });

  test('can send a new code', async () => {
    const { network } = await requestResetCode();

    await pressButton('Send a new code');

    expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
    expect(network.requests.filter((request) => request.endsWith('-reset'))).toHaveLength(2);
  });
});
