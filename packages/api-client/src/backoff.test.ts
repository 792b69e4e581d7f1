import { computeBackoffMs } from './backoff';

const options = { baseMs: 1_000, maxMs: 30_000 };

afterEach(() => jest.restoreAllMocks());

test('doubles with each failure up to maxMs', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delays = [1, 2, 3, 6, 5_000].map((count) => computeBackoffMs(count, options));

  expect(delays).toEqual([1_000, 2_000, 4_000, 30_000, 30_000]);
});

test('jitter shortens the delay by at most half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(computeBackoffMs(3, options)).toBe(2_000);
});
