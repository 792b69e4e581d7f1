import type { PlaceCreate } from '@porchlight/api-client';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost, waitUntilSent } from '@/test-support/render-app';
import { saveEditor } from '@/test-support/save-editor';
import { buildErrorResponse, holdResponse, type Interceptor } from '@/test-support/test-network';

const CAFE = { name: 'Café Andorinha', providerPlaceId: 'sample-cafe-andorinha' };

async function openSearch(savedPlaces: Partial<PlaceCreate>[] = []) {
  const host = await signUpHost();
  const property = await host.createProperty();
  for (const place of savedPlaces) await property.createPlace(place);
  const app = await renderApp({ host, route: `/properties/${property.id}/places` });
  await pressButton('Add a place');
  await screen.findByLabelText('Search for a place');
  const listPlaces = async () => (await property.getGuide()).places;
  return { ...app, property, listPlaces };
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), query);
}

async function openCard(name: string) {
  typeQuery(name);
  await userEvent.press(await screen.findByText(name));
  await screen.findByRole('heading', { name });
}

function interceptPath(path: string, interceptor: Interceptor): Interceptor {
  return (request, forward) =>
    request.url.endsWith(path) ? interceptor(request, forward) : forward();
}

async function respondWithRateLimit() {
  return buildErrorResponse(429, 'rate_limited', { headers: { 'Retry-After': '1' } });
}

describe('search', () => {
  test('sends one request for a burst of typing', async () => {
    const { network } = await openSearch();

    ['ca', 'caf', 'cafe'].forEach(typeQuery);

    await screen.findByText(CAFE.name);
    expect(network.requests.filter((request) => request.includes('place-suggestions'))).toEqual([
      expect.stringMatching(/query=cafe$/),
    ]);
  });

  test('ignores a response that arrives after the next query', async () => {
    const { network } = await openSearch();
    let releaseResponse: (() => void) | undefined;
    network.intercept(
      interceptPath('query=cafe', async (_request, forward) => {
        const body = await (await forward()).json();
        await new Promise<void>((resolve) => (releaseResponse = resolve));
        return Response.json(body);
      }),
    );
    typeQuery('cafe');
    await waitFor(() => expect(releaseResponse).toBeDefined());
    typeQuery('gruta');
    await screen.findByText('Gruta Azul');

    releaseResponse!();
    await pressButton('Add Gruta Azul');

    await screen.findByText('In your guide');
    expect(screen.queryByText(CAFE.name)).toBeNull();
  });

  test('says that it needs a connection while offline', async () => {
    const { setOnline } = await openSearch();

    setOnline(false);

    expect(await screen.findByText(/^Place search needs an internet connection/)).toBeOnTheScreen();
  });

  test('says how long to wait after a rate limit', async () => {
    const { network } = await openSearch();
    network.intercept(interceptPath('query=cafe', respondWithRateLimit));

    typeQuery('cafe');

    expect(await screen.findByText('Too many attempts. Try again in 1 second.')).toBeOnTheScreen();
  });

  test('repeats a rate-limited request after its Retry-After', async () => {
    const { network } = await openSearch();
    network.intercept(interceptPath('query=cafe', respondWithRateLimit));
    typeQuery('cafe');
    await screen.findByText(/^Too many attempts/);

    network.intercept(null);

    expect(await screen.findByText(CAFE.name)).toBeOnTheScreen();
  });

  test("the add button saves the provider's details", async () => {
    const { listPlaces } = await openSearch();
    typeQuery('cafe');

    await pressButton(`Add ${CAFE.name}`);

    await screen.findByText('Added to your guide');
    await waitUntilSent();
    expect(await listPlaces()).toMatchObject([{ ...CAFE, rating: 4.5, category: 'restaurant' }]);
  });

  test('stays open after the add button is pressed', async () => {
    await openSearch();
    typeQuery('cafe');

    await pressButton(`Add ${CAFE.name}`);

    await screen.findByText('Added to your guide');
    expect(screen.getByLabelText('Search for a place')).toHaveDisplayValue('cafe');
  });
});

describe('card', () => {
  test('pre-fills the category', async () => {
    await openSearch();

    await openCard(CAFE.name);

    expect(screen.getByRole('radio', { name: 'Restaurant' })).toBeChecked();
  });

  test('opens every review', async () => {
    await openSearch();
    await openCard(CAFE.name);

    await pressButton(/2 reviews/);

    expect(await screen.findByText('The lunch special changes every day.')).toBeOnTheScreen();
  });

  test('shows the map and the attribution of a place without photos, rating or reviews', async () => {
    await openSearch();

    await openCard('Fonte dos Três Ventos');

    expect(screen.getByLabelText('Map of Fonte dos Três Ventos')).toBeOnTheScreen();
    expect(screen.getByText('Fictional sample data')).toBeOnTheScreen();
    expect(screen.queryByText(/review/)).toBeNull();
  });

  test('saves the chosen category and the note with the details', async () => {
    const { listPlaces } = await openSearch();
    await openCard(CAFE.name);
    await userEvent.press(screen.getByRole('radio', { name: 'Hidden gem' }));
    fireEvent.changeText(screen.getByLabelText('Your note (optional)'), 'Sit outside.');

    await saveEditor();

    expect(await listPlaces()).toMatchObject([
      { ...CAFE, category: 'hidden_gem', hostNote: 'Sit outside.', ratingCount: 167 },
    ]);
  });

  test('a second save updates the place with a note typed during the first', async () => {
    const { network, listPlaces } = await openSearch();
    await openCard(CAFE.name);
    const response = holdResponse(network, 'POST');
    await pressButton('Save');
    fireEvent.changeText(screen.getByLabelText('Your note (optional)'), 'Sit outside.');
    response.release();
    await screen.findByRole('button', { name: 'Save', busy: false });

    await saveEditor();

    expect(await listPlaces()).toMatchObject([{ ...CAFE, hostNote: 'Sit outside.' }]);
  });

  test('returns to the list of places after a save', async () => {
    await openSearch();
    await openCard(CAFE.name);

    await saveEditor();

    expect(await screen.findByRole('button', { name: `Reorder ${CAFE.name}` })).toBeOnTheScreen();
  });

  test('a name edited before the first save outlasts a refresh', async () => {
    const { property, services, listPlaces } = await openSearch();
    await openCard(CAFE.name);
    await pressButton('Edit name and location');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Our corner café');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Reorder Our corner café' });
    await waitFor(async () => expect(await listPlaces()).toHaveLength(1));
    const [place] = await listPlaces();

    await act(() => services.properties.refreshPlace(property.id, place.id));

    expect(await listPlaces()).toMatchObject([{ name: 'Our corner café' }]);
  });
});

describe('duplicates', () => {
  test('a suggestion that is in the guide does not open', async () => {
    await openSearch([{ ...CAFE, name: 'Our café' }]);
    typeQuery('andorinha');

    await userEvent.press(await screen.findByText(CAFE.name));

    expect(await screen.findByText('Already in your guide')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test("the server's refusal is flashed and keeps the note", async () => {
    const { network } = await openSearch();
    await openCard(CAFE.name);
    fireEvent.changeText(screen.getByLabelText('Your note (optional)'), 'Sit outside.');
    network.intercept(
      interceptPath('/places', async () => buildErrorResponse(409, 'duplicate_place')),
    );

    await pressButton('Save');

    // Once as the flash message and once above Save.
    await waitFor(() => expect(screen.getAllByText('Already in your guide')).toHaveLength(2));
    expect(screen.getByLabelText('Your note (optional)')).toHaveDisplayValue('Sit outside.');
  });
});

describe('by hand', () => {
  async function openForm() {
    const app = await openSearch();
    typeQuery('100% secret bench');
    await pressButton('Add by hand');
    await screen.findByLabelText('Coordinates');
    return app;
  }

  test('needs a pin or coordinates', async () => {
    await openForm();

    await pressButton('Save');

    expect(await screen.findByText('Set the pin, or enter the coordinates.')).toBeOnTheScreen();
  });

  test('saves the searched name at the pin', async () => {
    const { listPlaces } = await openForm();
    await pressButton('Set the pin');
    fireEvent(await screen.findByLabelText('Map for the pin'), 'pinChange', { lat: 37, lng: -8.6 });
    await pressButton('Done');

    await saveEditor();

    expect(await listPlaces()).toMatchObject([
      { name: '100% secret bench', providerPlaceId: null, lat: 37, lng: -8.6 },
    ]);
  });

  test('takes typed coordinates without the map', async () => {
    const { listPlaces } = await openForm();
    fireEvent.changeText(screen.getByLabelText('Coordinates'), '37.09° N, 8.66° W');

    await saveEditor();

    expect(await listPlaces()).toMatchObject([{ lat: 37.09, lng: -8.66 }]);
  });
});

test('a rejected place is saved again with its note and details', async () => {
  const { network, setOnline, services, listPlaces } = await openSearch();
  await openCard(CAFE.name);
  fireEvent.changeText(screen.getByLabelText('Your note (optional)'), 'Sit outside.');
  setOnline(false);
  await pressButton('Save');
  await screen.findByRole('button', { name: `Reorder ${CAFE.name}` });
  network.intercept(
    interceptPath('/places', async () => buildErrorResponse(409, 'place_limit_reached')),
  );
  setOnline(true);
  await pressButton(/1 edit couldn't be saved/);
  await pressButton(/^Edit/);
  network.intercept(null);

  await pressButton('Save');

  await waitFor(() => expect(services.editQueue.store.getState().edits).toEqual([]));
  expect(await listPlaces()).toMatchObject([{ ...CAFE, hostNote: 'Sit outside.', rating: 4.5 }]);
});
