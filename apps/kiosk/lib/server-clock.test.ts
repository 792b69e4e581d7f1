import { measureCorrection, restoreCorrection } from './server-clock';

const SERVER_TIME = '2027-05-03T12:00:00Z';
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: Date.parse(SERVER_TIME) + HOUR_MS }));
afterEach(() => jest.useRealTimers());

it('allows for half of the round trip', () => {
  expect(measureCorrection(SERVER_TIME, 400).offsetMs).toBe(200 - HOUR_MS);
});

it("keeps the offset when the TV's clock ran on", () => {
  const correction = measureCorrection(SERVER_TIME, 0);

  jest.advanceTimersByTime(24 * HOUR_MS);

  expect(restoreCorrection(correction).offsetMs).toBe(-HOUR_MS);
});

it("resumes from the last server time when the TV's clock was reset", () => {
  const correction = measureCorrection(SERVER_TIME, 0);

  jest.setSystemTime(0);

  expect(Date.now() + restoreCorrection(correction).offsetMs).toBe(Date.parse(SERVER_TIME));
});
