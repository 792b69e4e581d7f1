import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Credentials } from '../../../dev/api-driver';

/** Waits for the Sign-in screen, fills it in and presses its button. */
export async function submitSignIn({ email, password }: Credentials) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
