import { formatWallClock } from '../apps/host/lib/time-zones';
import { expect, test } from './support/fixtures';
import { pickDateTime } from './support/scenarios';

const MINUTE_MS = 60_000;
/** How long after its time an occasion may still appear or leave. */
const MAX_DELAY_MS = 5000;

// The TV follows the server's clock, so this test runs in real time: two to three minutes.
test('acceptance check 8: a birthday appears at its start and is gone after its end', async ({
  phone,
  property,
  tv,
}) => {
  test.setTimeout(5 * MINUTE_MS);
  await property.updateSection('welcome', { title: 'Welcome to Lagos' });
  await tv.pairWith(property);
  await phone.openProperty(property);
  await phone.tap('Occasions');
  await phone.tap('Add an occasion');
  await phone.getField('Title').fill('Happy birthday, Inês!');
  // The picker takes whole minutes: this is the one nearest to a minute from now.
  const startMs = Math.round((Date.now() + MINUTE_MS) / MINUTE_MS) * MINUTE_MS;
  const endMs = startMs + MINUTE_MS;
  await pickDateTime(phone, 'Start', formatWallClock(startMs, 'Europe/Lisbon'));
  await pickDateTime(phone, 'End', formatWallClock(endMs, 'Europe/Lisbon'));

  await phone.tap('Save');

  const greeting = tv.page.getByText('Happy birthday, Inês!');
  await expect(phone.getByText('Upcoming')).toBeVisible();
  await tv.waitUntilSynced(property);
  await expect(greeting).toBeHidden();
  await expect(greeting).toBeVisible({ timeout: startMs + MAX_DELAY_MS - Date.now() });
  expect(Date.now()).toBeGreaterThanOrEqual(startMs - 1000);
  await expect(greeting).toBeHidden({ timeout: endMs + MAX_DELAY_MS - Date.now() });
  expect(Date.now()).toBeGreaterThanOrEqual(endMs - 1000);
  await expect(tv.page.getByText('Welcome to Lagos')).toBeVisible();
});

test('a phone in New York schedules by the clocks in Lisbon', async ({ createPhone, property }) => {
  const phone = await createPhone({ timezoneId: 'America/New_York' });
  await phone.openProperty(property);
  await phone.tap('Occasions');
  await phone.tap('Add an occasion');
  await phone.getField('Title').fill('Happy birthday!');

  await pickDateTime(phone, 'Start (Lisbon time)', '2031-07-01T18:00');
  await phone.tap('Save');

  await expect(phone.getByText(/From .*1 Jul.*18:00/)).toBeVisible();
  const [occasion] = (await property.getGuide()).occasions;
  expect(Date.parse(occasion.startAt)).toBe(Date.parse('2031-07-01T17:00:00Z'));
});

test('deleting the active occasion takes it off the TV', async ({ phone, property, tv }) => {
  await property.createOccasion({ title: 'Happy birthday, Inês!' });
  await tv.pairWith(property);
  await expect(tv.page.getByText('Happy birthday, Inês!')).toBeVisible();
  await phone.openProperty(property);
  await phone.tap('Occasions');
  await phone.tap('Happy birthday');

  await phone.tap('Delete occasion');
  await phone.tap(/^Delete$/);

  await expect(tv.page.getByText('Happy birthday, Inês!')).toBeHidden();
  await expect(phone.getByText('Surprise your guests')).toBeVisible();
});
