import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './error-boundary';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('keeps retrying until its children render', () => {
  let isFailing = true;
  function Guide() {
    if (isFailing) throw new Error('Rendering failed');
    return <Text>Guide</Text>;
  }
  render(
    <ErrorBoundary fallback={<Text>Restarting</Text>}>
      <Guide />
    </ErrorBoundary>,
  );
  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.getByText('Restarting')).toBeOnTheScreen();

  isFailing = false;
  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByText('Guide')).toBeOnTheScreen();
});
