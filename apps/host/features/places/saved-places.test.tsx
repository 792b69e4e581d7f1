import type { PlaceCreate } from '@porchlight/api-client';
import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { saveEditor } from '@/test-support/save-editor';
import { buildErrorResponse } from '@/test-support/test-network';

const DAY_MS = 24 * 60 * 60 * 1000;
const TAVERN = { name: 'Tavern', category: 'restaurant' } as const;
const MEADOW = { name: 'Meadow', category: 'park' } as const;
const BISTRO = { name: 'Bistro', category: 'restaurant' } as const;
const CAFE = { name: 'Café Andorinha', providerPlaceId: 'sample-cafe-andorinha', rating: 3 };

afterEach(() => jest.restoreAllMocks());

async function openList(...places: Partial<PlaceCreate>[]) {
  const host = await signUpHost();
  const property = await host.createProperty();
  for (const place of places) await property.createPlace(place);
  const app = await renderApp({ host, route: `/properties/${property.id}/places` });
  await screen.findByRole('button', { name: 'Add a place' });
  const listPlaces = async () => (await property.getGuide()).places;
  return { ...app, property, listPlaces };
}

async function pressText(text: string) {
  await userEvent.press(await screen.findByText(text));
}

/** On iOS the control is one native view, which has no element per segment. */
function selectFilter(label: string) {
  const control = screen.UNSAFE_getByType(SegmentedControl);
  const selectedSegmentIndex = control.props.values.indexOf(label);
  fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex } });
}

describe('list', () => {
  test('has an empty state without places', async () => {
    await openList();

    expect(screen.getByText('Share your favourite places')).toBeOnTheScreen();
  });

  test('a row has the rating, category and distance in the units of the phone', async () => {
    await openList({ ...TAVERN, rating: 4.7, lat: 37.119 });

    expect(screen.getByText('4.7 · Restaurant · 1.1 mi')).toBeOnTheScreen();
  });

  test('a filter hides the other categories', async () => {
    await openList(TAVERN, MEADOW);

    selectFilter('Park');

    expect(await screen.findByText('Meadow')).toBeOnTheScreen();
    expect(screen.queryByText('Tavern')).toBeNull();
  });

  test('a filter without places has its own empty state', async () => {
    await openList(TAVERN);

    selectFilter('Park');

    expect(await screen.findByText('No parks yet')).toBeOnTheScreen();
  });

  test('"Move up" under a filter swaps two visible places', async () => {
    const { listPlaces } = await openList(TAVERN, MEADOW, BISTRO);
    selectFilter('Restaurant');

    fireEvent(await screen.findByLabelText('Reorder Bistro'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    await waitFor(async () => expect(await listPlaces()).toMatchObject([BISTRO, MEADOW, TAVERN]));
  });
});

describe('map', () => {
  test("has the markers of the list's filter", async () => {
    await openList(TAVERN, MEADOW, BISTRO);
    selectFilter('Restaurant');

    await pressButton('Map');

    expect(await screen.findByLabelText('Bistro')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Meadow')).toBeNull();
  });

  test('shows the place of the pressed marker', async () => {
    await openList(TAVERN, { ...MEADOW, hostNote: 'Shady at noon.' });
    await pressButton('Map');

    await userEvent.press(await screen.findByLabelText('Meadow'));

    expect(await screen.findByText('Shady at noon.')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('an offline edit shows in the list as unsynced', async () => {
    const { setOnline } = await openList(TAVERN);
    await pressText('Tavern');
    setOnline(false);
    fireEvent.changeText(await screen.findByLabelText('Your note (optional)'), 'Book ahead.');

    await pressText('Save');

    expect(await screen.findByRole('button', { name: 'Book ahead.' })).toHaveTextContent(
      /Unsynced/,
    );
  });

  test("renaming a provider's place keeps its exact coordinates", async () => {
    const { listPlaces } = await openList({ ...CAFE, lat: 37.1019876 });
    await pressText(CAFE.name);
    await pressButton('Edit name and location');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Our café');

    await saveEditor();

    expect(await listPlaces()).toMatchObject([{ name: 'Our café', lat: 37.1019876 }]);
  });

  test("gives the place one of the host's photos", async () => {
    const { property, listPlaces } = await openList(TAVERN);
    const photoId = await property.createPhoto({ caption: 'Terrace' });
    await pressText('Tavern');
    await pressButton(/^Your own photo/);
    await userEvent.press(await screen.findByRole('radio', { name: 'Terrace' }));

    await saveEditor();

    expect(await listPlaces()).toMatchObject([{ photoId }]);
  });

  test('deletes the place after a confirmation', async () => {
    const { listPlaces } = await openList(TAVERN, MEADOW);
    await pressText('Tavern');
    await pressText('Delete place');

    await pressText('Delete');

    await waitFor(async () => expect(await listPlaces()).toMatchObject([MEADOW]));
  });
});

describe('"Refresh details"', () => {
  async function openEditorAfter(dayCount: number, place: Partial<PlaceCreate> & { name: string }) {
    const app = await openList(place);
    const getRealNow = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + dayCount * DAY_MS);
    await pressText(place.name);
    await screen.findByText('Delete place');
    return app;
  }

  test('is absent for details of 29 days', async () => {
    await openEditorAfter(29, CAFE);

    expect(screen.queryByText('Refresh details')).toBeNull();
  });

  test('is absent for a place added by hand', async () => {
    await openEditorAfter(31, TAVERN);

    expect(screen.queryByText('Refresh details')).toBeNull();
  });

  test('updates the card after 30 days', async () => {
    await openEditorAfter(31, CAFE);

    await pressText('Refresh details');

    expect(await screen.findByText(/^4\.5 \(167\)/)).toBeOnTheScreen();
  });

  test('keeps a note that is being typed', async () => {
    await openEditorAfter(31, CAFE);
    fireEvent.changeText(screen.getByLabelText('Your note (optional)'), 'Sit outside.');

    await pressText('Refresh details');

    await screen.findByText(/^4\.5 \(167\)/);
    expect(screen.getByLabelText('Your note (optional)')).toHaveDisplayValue('Sit outside.');
  });

  test('offers Retry after a provider failure', async () => {
    const { network } = await openEditorAfter(31, CAFE);
    network.intercept(async (request, forward) =>
      request.method === 'POST' ? buildErrorResponse(502, 'place_provider_unavailable') : forward(),
    );

    await pressText('Refresh details');

    expect(await screen.findByText("Couldn't load place")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('is disabled offline and says why', async () => {
    const { setOnline } = await openEditorAfter(31, CAFE);

    setOnline(false);

    expect(await screen.findByText('Refreshing needs an internet connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Refresh details' })).toBeDisabled();
  });
});
