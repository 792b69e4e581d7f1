import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp, signUpHost } from '@/test-support/render-app';
import { buildErrorResponse, TestNetwork } from '@/test-support/test-network';

const NAME_CONFIRMATION = "Type the property's name to confirm";

async function press(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function searchCities(query: string) {
  await press(/^City:/);
  await enterText('Search for a city', query);
}

async function openNewProperty() {
  const host = await signUpHost();
  return { host, app: await renderApp({ host, route: '/properties/new' }) };
}

async function openEditor() {
  const host = await signUpHost();
  const property = await host.createProperty();
  const app = await renderApp({ host, route: `/properties/${property.id}/edit` });
  await screen.findByLabelText('Name');
  return { property, app };
}

/** iOS keeps its picker in a sheet, and Android lays it over the field. */
async function chooseLanguage(language: string) {
  const sheetButton = screen.queryByRole('button', { name: /^Guide language:/ });
  if (sheetButton) await userEvent.press(sheetButton);
  fireEvent(screen.getAllByLabelText('Guide language').at(-1)!, 'valueChange', language);
  if (sheetButton) await press('Done');
}

describe('the list', () => {
  test('prompts a new host to add a property', async () => {
    await renderApp({ host: await signUpHost() });

    expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
  });

  test('shows a property without a kiosk as not paired', async () => {
    const host = await signUpHost();
    await host.createProperty();
    await renderApp({ host });

    expect(await screen.findByRole('button', { name: /Casa Azul/ })).toHaveTextContent(
      /Not paired/,
    );
  });

  test('shows a synced kiosk as online, with its last sync', async () => {
    const host = await signUpHost();
    const property = await host.createProperty();
    await property.reportKioskSynced(await property.pairSimulatedKiosk());
    await renderApp({ host });

    expect(await screen.findByText('Lagos · Synced just now')).toBeOnTheScreen();
    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  test('marks a property with a queued edit as unsynced', async () => {
    const host = await signUpHost();
    const property = await host.createProperty();
    const app = await renderApp({ host });
    await screen.findByText('Casa Azul');

    app.setOnline(false);
    await app.services.editQueue.enqueueEdit({
      type: 'updateProperty',
      propertyId: property.id,
      values: { name: 'Casa Verde' },
    });

    expect(await screen.findByRole('button', { name: /Casa Verde/ })).toHaveTextContent(/Unsynced/);
  });

  test('loads on Retry after a failure', async () => {
    const network = new TestNetwork();
    network.intercept(async (request, forward) =>
      request.url.endsWith('/v1/properties')
        ? buildErrorResponse(500, 'internal_error')
        : forward(),
    );
    await renderApp({ host: await signUpHost(), network });
    await screen.findByText("Couldn't load your properties");

    network.intercept(null);
    await press('Retry');

    expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
  });

  describe('with 200 properties', () => {
    let host: Awaited<ReturnType<typeof signUpHost>>;
    beforeAll(async () => {
      host = await signUpHost();
      for (let number = 1; number <= 200; number += 1) {
        await host.createProperty({ name: `Flat ${number}` });
      }
    });

    test('explains the limit and disables adding', async () => {
      await renderApp({ host });

      expect(await screen.findByText(/You have 200 properties/)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Add property' })).toBeDisabled();
    });

    test('renders only the first cards', async () => {
      await renderApp({ host });

      expect((await screen.findAllByText(/^Flat \d+$/)).length).toBeLessThan(20);
    });

    test('finds a property by name', async () => {
      await renderApp({ host });

      await enterText('Search properties', 'flat 187');

      expect(await screen.findByText(/^Flat \d+$/)).toHaveTextContent('Flat 187');
    });
  });
});

describe('a new property', () => {
  test("is saved with the city's coordinates and time zone", async () => {
    const { host } = await openNewProperty();
    await enterText('Name', 'Casa Raya');
    await searchCities('valencia de alc');
    await press(/Valencia de Alcántara/);

    await press('Save');

    await screen.findByRole('heading', { name: 'Casa Raya' });
    const { property } = await (await host.findProperty('Casa Raya')).getGuide();
    expect(property).toMatchObject({
      city: 'Valencia de Alcántara',
      lat: 39.41148,
      lng: -7.24435,
      timeZone: 'Europe/Madrid',
      sourceLang: 'en',
    });
  });

  test('needs a name and a city', async () => {
    await openNewProperty();

    await press('Save');

    expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
    expect(screen.getByText('Choose the city where your property is.')).toBeOnTheScreen();
  });

  test('keeps its text when the server refuses it', async () => {
    const { app } = await openNewProperty();
    await enterText('Name', 'Casa Nova');
    await searchCities('berlin');
    await press(/Berlin/);
    app.network.intercept(async (request, forward) =>
      request.method === 'POST' ? buildErrorResponse(409, 'property_limit_reached') : forward(),
    );

    await press('Save');

    expect(await screen.findByText(/can't hold more properties/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Casa Nova');
  });

  test('cannot be saved offline', async () => {
    const { app } = await openNewProperty();

    app.setOnline(false);

    expect(await screen.findByText(/Adding a property needs/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('asks before its typed text is discarded', async () => {
    await renderApp({ host: await signUpHost() });
    await press('Add a property');
    await enterText('Name', 'Casa Nova');

    act(() => router.back());

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the city search', () => {
  test('sends one request for a burst of typing', async () => {
    const { app } = await openNewProperty();
    await press(/^City:/);
    const field = await screen.findByLabelText('Search for a city');

    ['be', 'ber', 'berl'].forEach((text) => fireEvent.changeText(field, text));

    await screen.findByText('Berlin');
    expect(app.network.requests.filter((request) => request.includes('/cities'))).toEqual([
      'GET /v1/cities?query=berl',
    ]);
  });

  test('ignores a response that arrives after a newer one', async () => {
    const { app } = await openNewProperty();
    let releaseResponse: (() => void) | undefined;
    app.network.intercept(async (request, forward) => {
      if (!request.url.endsWith('query=lagos')) return forward();
      const cities = await (await forward()).json();
      await new Promise<void>((resolve) => (releaseResponse = resolve));
      return Response.json(cities);
    });
    await searchCities('lagos');
    await waitFor(() => expect(releaseResponse).toBeDefined());
    await enterText('Search for a city', 'berlin');
    await screen.findByText('Berlin');

    await act(async () => releaseResponse!());

    expect(screen.getByText('Berlin')).toBeOnTheScreen();
    expect(screen.queryByText('Lagos')).toBeNull();
  });

  test('credits OpenStreetMap', async () => {
    await openNewProperty();

    await searchCities('berlin');

    expect(await screen.findByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('searches again on Retry after a provider failure', async () => {
    const { app } = await openNewProperty();
    app.network.intercept(async (request, forward) =>
      request.url.includes('/cities')
        ? buildErrorResponse(502, 'place_provider_unavailable')
        : forward(),
    );
    await searchCities('berlin');
    await screen.findByText("Couldn't search for cities");

    app.network.intercept(null);
    await press('Retry');

    expect(await screen.findByText('Berlin')).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    const { app } = await openNewProperty();
    app.setOnline(false);

    await press(/^City:/);

    expect(await screen.findByText('City search needs an internet connection.')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('saves a time zone chosen from the searchable list', async () => {
    const { property } = await openEditor();
    await press('Time zone: Europe/Lisbon');
    await enterText('Search time zones', 'azor');
    await userEvent.press(await screen.findByRole('radio', { name: /Azores/ }));

    await press('Save');

    await waitFor(async () =>
      expect((await property.getGuide()).property.timeZone).toBe('Atlantic/Azores'),
    );
  });

  test('saves a new source language after a confirmation', async () => {
    const { property } = await openEditor();
    await chooseLanguage('pt');

    await press('Save');
    await press('Change and translate');

    await waitFor(async () => expect((await property.getGuide()).property.sourceLang).toBe('pt'));
  });

  test('sends nothing when the language change is cancelled', async () => {
    const { app } = await openEditor();
    await chooseLanguage('pt');

    await press('Save');
    await press('Cancel');

    await waitFor(() => expect(screen.queryByText('Change the guide language?')).toBeNull());
    expect(app.network.requests).not.toContainEqual(expect.stringMatching(/^PATCH/));
  });

  test('refuses to delete until the whole name is typed', async () => {
    await openEditor();
    await press(/Delete property/);

    await enterText(NAME_CONFIRMATION, 'Casa');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('deletes without asking about unsaved changes', async () => {
    const { property } = await openEditor();
    await enterText('Name', 'Casa Verde');
    await press(/Delete property/);
    await enterText(NAME_CONFIRMATION, 'Casa Azul');

    await press('Delete');

    expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
    await expect(property.getGuide()).rejects.toMatchObject({ status: 404 });
  });

  test('cannot delete offline', async () => {
    const { app } = await openEditor();

    app.setOnline(false);

    await screen.findByText('This needs an internet connection.');
    expect(screen.getByRole('button', { name: /Delete property/ })).toBeDisabled();
  });
});
