import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';

const FUTURE_BIRTHDAY = {
  title: 'Happy birthday, Sam!',
  startAt: '2099-07-01T17:00:00Z',
  endAt: '2099-07-01T22:00:00Z',
};

async function createProperty(timeZone = 'Europe/Lisbon') {
  const host = await signUpHost();
  const property = await host.createProperty({ timeZone });
  await property.updateSection('welcome', { body: 'Enjoy the view.' });
  await property.updateSection('checkout', { body: 'Close the door.' });
  const { id: checkoutId } = await property.getSection('checkout');

  function openRoute(path: string) {
    return renderApp({ host, route: `/properties/${property.id}/${path}` });
  }
  return { property, checkoutId, openRoute };
}

async function findOnTv(text: string) {
  return within(await screen.findByLabelText('TV screen')).findByText(text);
}

async function pickTime(wallClock: string) {
  await pressButton(/^Show as of/);
  await pressButton(/^Pick a date and time/);
  fireEvent.changeText(await screen.findByLabelText(/ time picker$/), wallClock);
}

test('shows the guide in the chosen language', async () => {
  const { openRoute } = await createProperty();
  await openRoute('preview');

  await userEvent.press(await screen.findByRole('radio', { name: 'Nederlands: Translated' }));

  expect(await findOnTv('[nl] Enjoy the view.')).toBeVisible();
});

test('marks a language whose manual text is out of date', async () => {
  const { property, checkoutId, openRoute } = await createProperty();
  await property.setTranslation(checkoutId, 'de', { body: 'Tür zu.', source: { body: 'Older' } });

  await openRoute('preview');

  expect(await screen.findByRole('radio', { name: 'Deutsch: Source changed' })).toBeVisible();
});

test('opens at the page and language of its parameters', async () => {
  const { checkoutId, openRoute } = await createProperty();

  await openRoute(`preview?page=section&itemId=${checkoutId}&lang=fr`);

  expect(await findOnTv('[fr] Close the door.')).toBeVisible();
});

test('opens at the home page for unknown parameters', async () => {
  const { openRoute } = await createProperty();

  await openRoute('preview?page=unknown&itemId=unknown&lang=xx');

  expect(await findOnTv('Enjoy the view.')).toBeVisible();
});

test('explains why a hidden section is missing', async () => {
  const { property, checkoutId, openRoute } = await createProperty();
  await property.updateSection('checkout', { visible: false });

  await openRoute(`preview?page=section&itemId=${checkoutId}`);

  expect(await screen.findByText(/This section is hidden/)).toBeVisible();
});

test('returns to the home page with the remote control', async () => {
  const { checkoutId, openRoute } = await createProperty();
  await openRoute(`preview?page=section&itemId=${checkoutId}`);

  await pressButton('Return key');

  expect(await findOnTv('Enjoy the view.')).toBeVisible();
});

test('keeps its page in full screen', async () => {
  const { checkoutId, openRoute } = await createProperty();
  await openRoute(`preview?page=section&itemId=${checkoutId}`);

  await pressButton('Full screen');

  expect(screen.getByRole('button', { name: 'Leave full screen' })).toBeVisible();
  expect(screen.getByText('Close the door.')).toBeVisible();
});

describe('opened from an editor', () => {
  test('shows unsaved text without saving it', async () => {
    const { property, checkoutId, openRoute } = await createProperty();
    await openRoute(`sections/${checkoutId}`);
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Lock the gate.');

    await pressButton('Preview');

    expect(await findOnTv('Lock the gate.')).toBeVisible();
    expect((await property.getSection('checkout')).body).toBe('Close the door.');
  });

  test('shows an edit that waits for a connection', async () => {
    const { checkoutId, openRoute } = await createProperty();
    const app = await openRoute(`sections/${checkoutId}`);
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Lock the gate.');
    app.setOnline(false);
    await pressButton('Save');
    await screen.findByText('Unsynced');

    await pressButton('Preview');

    expect(await findOnTv('Lock the gate.')).toBeVisible();
    expect(screen.queryByText(/This is your draft/)).toBeNull();
  });
});

describe('"Show as of"', () => {
  test('shows an upcoming occasion that the host chooses', async () => {
    const { property, openRoute } = await createProperty();
    await property.createOccasion(FUTURE_BIRTHDAY);
    await openRoute('preview');

    await pressButton('Show as of: Now');
    await userEvent.press(await screen.findByRole('radio', { name: /^Happy birthday, Sam!/ }));

    expect(await findOnTv(FUTURE_BIRTHDAY.title)).toBeVisible();
  });

  test('starts at the occasion of its parameters', async () => {
    const { property, openRoute } = await createProperty();
    const occasionId = await property.createOccasion(FUTURE_BIRTHDAY);

    await openRoute(`preview?page=occasion&itemId=${occasionId}`);

    expect(await findOnTv(FUTURE_BIRTHDAY.title)).toBeVisible();
  });

  test('reads a picked time in the zone of the property', async () => {
    const { property, openRoute } = await createProperty('Asia/Tokyo');
    await property.createOccasion(FUTURE_BIRTHDAY);
    await openRoute('preview');

    await pickTime('2099-07-02T02:00');

    expect(await findOnTv(FUTURE_BIRTHDAY.title)).toBeVisible();
  });

  test('explains a picked time that the clock change skips', async () => {
    const { openRoute } = await createProperty('Europe/Berlin');
    await openRoute('preview');

    await pickTime('2027-03-28T02:30');

    expect(await screen.findByText(/That time doesn't exist in Berlin/)).toBeVisible();
  });
});
