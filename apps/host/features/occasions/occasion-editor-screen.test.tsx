import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText } from '@/test-support/enter-text';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { saveEditor } from '@/test-support/save-editor';

const DAY_MS = 24 * 60 * 60 * 1000;

function getFutureInstant(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

async function openNewOccasion() {
  const host = await signUpHost();
  const property = await host.createProperty({ timeZone: 'Europe/Berlin' });
  await renderApp({ host, route: `/properties/${property.id}/occasions` });
  await pressButton('Add an occasion');
  await screen.findByLabelText('Title');
  return property;
}

async function pickTime(field: 'Start' | 'End', wallClock: string) {
  await pressButton(new RegExp(`^${field} `));
  fireEvent.changeText(await screen.findByLabelText(`${field} (Berlin time) picker`), wallClock);
}

test('explains a start that the clock change skips', async () => {
  await openNewOccasion();

  await pickTime('Start', '2027-03-28T02:30');

  expect(await screen.findByText(/doesn't exist in Berlin: the clocks go forward/)).toBeVisible();
});

test('shows a repeated time with the offset of its first occurrence', async () => {
  await openNewOccasion();

  await pickTime('Start', '2027-10-31T02:30');

  expect(await screen.findByText(/2:30.* \(UTC\+02:00\)/)).toBeVisible();
});

test('refuses a year whose clock changes are unknown', async () => {
  await openNewOccasion();

  await pickTime('End', '2099-07-01T12:00');

  expect(await screen.findByText(/^Choose a date in \d{4} or earlier/)).toBeVisible();
});

test('refuses an end that is not after the start', async () => {
  const property = await openNewOccasion();
  await pickTime('Start', '2031-05-01T12:00');
  await pickTime('End', '2031-05-01T12:00');
  await enterText('Title', 'Happy birthday!');

  await pressButton('Save');

  expect(await screen.findByText('The end must be after the start.')).toBeVisible();
  expect((await property.getGuide()).occasions).toEqual([]);
});

test('moves the end with the start', async () => {
  const property = await openNewOccasion();
  await pickTime('Start', '2031-05-01T12:00');
  await pickTime('End', '2031-05-01T15:00');

  await pickTime('Start', '2031-06-01T18:00');
  await enterText('Title', 'Happy birthday!');
  await saveEditor();

  expect((await property.getGuide()).occasions).toMatchObject([
    { startAt: '2031-06-01T16:00:00Z', endAt: '2031-06-01T19:00:00Z' },
  ]);
});

test('keeps an end that was too early when the start is corrected', async () => {
  const property = await openNewOccasion();
  await pickTime('Start', '2031-05-01T18:00');
  await pickTime('End', '2031-05-01T15:00');

  await pickTime('Start', '2031-05-01T12:00');
  await enterText('Title', 'Happy birthday!');
  await saveEditor();

  expect((await property.getGuide()).occasions).toMatchObject([
    { startAt: '2031-05-01T10:00:00Z', endAt: '2031-05-01T13:00:00Z' },
  ]);
});

test('an occasion that another phone deleted is created again with all of its text', async () => {
  const host = await signUpHost();
  const property = await host.createProperty();
  const occasionId = await property.createOccasion({ message: 'Cake is in the fridge.' });
  const app = await renderApp({ host, route: `/properties/${property.id}/occasions` });
  await pressButton(/On the TV/);
  await screen.findByLabelText('Title');
  await host.api.DELETE('/v1/properties/{propertyId}/occasions/{occasionId}', {
    params: { path: { propertyId: property.id, occasionId } },
  });
  await act(() => app.services.guideCache.refreshGuide(property.id));

  await enterText('Title', 'Happy birthday, Sam!');
  await saveEditor();

  expect((await property.getGuide()).occasions).toMatchObject([
    { title: 'Happy birthday, Sam!', message: 'Cake is in the fridge.' },
  ]);
});

test('replaces an unedited template without a confirmation', async () => {
  await openNewOccasion();
  await pressButton('Birthday wishes');

  await pressButton('Honeymoon');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Congratulations, [names]!');
});

test('names the overlapping occasion that the TV shows instead', async () => {
  const host = await signUpHost();
  const property = await host.createProperty();
  const endAt = getFutureInstant(3);
  await property.createOccasion({ title: 'Dinner', startAt: getFutureInstant(2), endAt });
  const occasionId = await property.createOccasion({ startAt: getFutureInstant(1), endAt });

  await renderApp({ host, route: `/properties/${property.id}/occasions/${occasionId}` });

  expect(await screen.findByText(/the TV shows “Dinner” instead of this one/)).toBeVisible();
});

test("fills in a template in the property's source language", async () => {
  const host = await signUpHost();
  const property = await host.createProperty({ sourceLang: 'nl' });
  await renderApp({ host, route: `/properties/${property.id}/occasions/new` });

  await pressButton('Birthday wishes');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gefeliciteerd, [naam]!');
});
