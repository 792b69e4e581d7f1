import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from './press-button';

/** Presses Cancel and waits until the dialog is hidden, which is when a confirmed action runs. */
export async function cancelDialog() {
  await pressButton('Cancel');
  await waitFor(() => expect(screen.queryByText('Cancel')).toBeNull());
}
