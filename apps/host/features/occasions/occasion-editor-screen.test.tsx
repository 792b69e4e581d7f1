import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp, signUpHost } from '@/test-support/render-app';

async function openNewOccasion() {
  const host = await signUpHost();
  const property = await host.createProperty({ timeZone: 'Europe/Berlin' });
  await renderApp({ host, route: `/properties/${property.id}/occasions` });
  await userEvent.press(await screen.findByRole('button', { name: 'Add an occasion' }));
  await screen.findByLabelText('Title');
  return property;
}

async function pickTime(field: 'Start' | 'End', wallClock: string) {
  await userEvent.press(screen.getByRole('button', { name: new RegExp(`^${field} `) }));
  fireEvent.changeText(await screen.findByLabelText(`${field} (Berlin time) picker`), wallClock);
}

async function saveWithTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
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

  await saveWithTitle('Happy birthday!');

  expect(await screen.findByText('The end must be after the start.')).toBeVisible();
  expect((await property.getGuide()).occasions).toEqual([]);
});

test('moves the end with the start', async () => {
  const property = await openNewOccasion();
  await pickTime('Start', '2031-05-01T12:00');
  await pickTime('End', '2031-05-01T15:00');

  await pickTime('Start', '2031-06-01T18:00');
  await saveWithTitle('Happy birthday!');

  await waitFor(async () =>
    expect((await property.getGuide()).occasions).toMatchObject([
      { startAt: '2031-06-01T16:00:00Z', endAt: '2031-06-01T19:00:00Z' },
    ]),
  );
});

test('names the occasion that wins an overlap', async () => {
  const host = await signUpHost();
  const property = await host.createProperty();
  const endAt = '2031-05-03T00:00:00Z';
  await property.createOccasion({ title: 'Dinner', startAt: '2031-05-02T00:00:00Z', endAt });
  const occasionId = await property.createOccasion({ startAt: '2031-05-01T00:00:00Z', endAt });

  await renderApp({ host, route: `/properties/${property.id}/occasions/${occasionId}` });

  expect(await screen.findByText(/the TV shows “Dinner” instead of this one/)).toBeVisible();
});

test("fills in a template in the property's source language", async () => {
  const host = await signUpHost();
  const property = await host.createProperty({ sourceLang: 'nl' });
  await renderApp({ host, route: `/properties/${property.id}/occasions/new` });

  await userEvent.press(await screen.findByRole('button', { name: 'Birthday wishes' }));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gefeliciteerd, [naam]!');
});
