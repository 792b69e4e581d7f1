import { screen } from '@testing-library/react-native';

import { pressButton } from './press-button';
import { waitUntilSent } from './render-app';

/** Presses Save, and waits until the server has the edit. */
export async function saveEditor() {
  await pressButton('Save');
  // The editor shows the longer message if the server takes more than 2 s.
  await screen.findByText(/^Saved( on this phone)?$/);
  await waitUntilSent();
}
