import { screen } from '@testing-library/react-native';

import { pressButton } from './press-button';

/** Presses Save, and waits until the server has the edit. */
export async function saveEditor() {
  await pressButton('Save');
  await screen.findByText('Saved');
}
