import { fireEvent, screen } from '@testing-library/react-native';

/** Moves the row `label` of a reorderable list by its accessibility action. */
export function moveRow(label: string, actionName: 'moveUp' | 'moveDown') {
  fireEvent(screen.getByRole('button', { name: `Reorder ${label}` }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
