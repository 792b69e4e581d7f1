import type { Occasion } from '@porchlight/api-client';
import { act, renderHook } from '@testing-library/react-native';

import { useGuideTime } from './use-guide-time';

const occasions = [{ startAt: '2027-05-03T12:00:20Z', endAt: '2027-05-03T13:00:00Z' } as Occasion];

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-05-03T12:00:05Z') }));
afterEach(() => jest.useRealTimers());

it('stays constant until an occasion starts', () => {
  const { result } = renderHook(() => useGuideTime(occasions));

  act(() => jest.advanceTimersByTime(14_900));

  expect(result.current).toBe(Date.parse('2027-05-03T12:00:00Z'));
});

it('advances on the second at which an occasion starts', () => {
  const { result } = renderHook(() => useGuideTime(occasions));

  act(() => jest.advanceTimersByTime(15_000));

  expect(result.current).toBe(Date.parse('2027-05-03T12:00:20Z'));
});
