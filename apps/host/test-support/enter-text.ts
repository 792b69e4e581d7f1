import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the field with the label `label`, and replaces its text. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
