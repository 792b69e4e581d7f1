import { screen, userEvent } from '@testing-library/react-native';

import { AccountScreen } from '@/features/account/account-screen';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';

jest.mock('@/features/account/account-screen', () => ({ AccountScreen: jest.fn() }));

test('Retry leaves a screen that cannot render, without a new sign-in', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.mocked(AccountScreen).mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp({ host: await signUpHost() });
  await userEvent.press(await screen.findByText('Account'));
  await screen.findByText('Something went wrong');

  await pressButton('Retry');

  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});
