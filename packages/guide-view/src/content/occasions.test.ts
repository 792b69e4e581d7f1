import { buildOccasion } from '../test-support/build-guide';
import { selectActiveOccasion } from './occasions';

const birthday = buildOccasion({ startAt: '2027-05-03T10:00:00Z', endAt: '2027-05-03T14:00:00Z' });

it.each([
  ['2027-05-03T09:59:59.999Z', null],
  ['2027-05-03T10:00:00.000Z', birthday],
  ['2027-05-03T13:59:59.999Z', birthday],
  ['2027-05-03T14:00:00.000Z', null],
])('includes the start and excludes the end: %s', (now, expected) => {
  expect(selectActiveOccasion([birthday], Date.parse(now))).toBe(expected);
});

it('prefers the latest start among overlapping occasions', () => {
  const lunch = buildOccasion({ id: 'lunch', startAt: '2027-05-03T12:00:00Z' });

  expect(selectActiveOccasion([birthday, lunch], Date.parse('2027-05-03T12:30:00Z'))).toBe(lunch);
});

it('resolves equal starts independently of the array order', () => {
  const twin = { ...birthday, id: 'twin' };
  const now = Date.parse(birthday.startAt);

  expect(selectActiveOccasion([birthday, twin], now)).toBe(
    selectActiveOccasion([twin, birthday], now),
  );
});
