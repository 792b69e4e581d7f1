import { findOverlaps, groupOccasions } from './occasion-schedule';

const NOON_MS = Date.parse('2027-05-01T12:00:00Z');

function createSchedule(id: string, startTime: string, endTime: string) {
  return { id, startAt: `2027-05-01T${startTime}:00Z`, endAt: `2027-05-01T${endTime}:00Z` };
}

test('groups occasions as current, upcoming and ended, nearest first', () => {
  const occasions = [
    createSchedule('evening', '20:00', '21:00'),
    createSchedule('morning', '08:00', '12:00'),
    createSchedule('afternoon', '15:00', '16:00'),
    createSchedule('lunch', '12:00', '13:00'),
  ];

  const groups = groupOccasions(occasions, NOON_MS);

  expect(groups.map(({ phase, data }) => [phase, data.map(({ id }) => id)])).toEqual([
    ['current', ['lunch']],
    ['upcoming', ['afternoon', 'evening']],
    ['ended', ['morning']],
  ]);
});

test('an overlapping occasion with a later start hides the draft', () => {
  const later = createSchedule('later', '15:00', '18:00');

  const overlaps = findOverlaps(createSchedule('draft', '14:00', '16:00'), [later], NOON_MS);

  expect(overlaps).toEqual([{ occasion: later, hidesDraft: true }]);
});

test('an overlapping occasion with an earlier start does not hide the draft', () => {
  const earlier = createSchedule('earlier', '13:00', '18:00');

  const overlaps = findOverlaps(createSchedule('draft', '14:00', '16:00'), [earlier], NOON_MS);

  expect(overlaps).toEqual([{ occasion: earlier, hidesDraft: false }]);
});

test('an occasion that ends when the draft starts does not overlap it', () => {
  const previous = createSchedule('previous', '13:00', '14:00');

  expect(findOverlaps(createSchedule('draft', '14:00', '16:00'), [previous], NOON_MS)).toEqual([]);
});

test('an overlap that has passed is not reported', () => {
  const morning = createSchedule('morning', '08:00', '11:00');

  expect(findOverlaps(createSchedule('draft', '10:00', '16:00'), [morning], NOON_MS)).toEqual([]);
});
