import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { cancelDialog } from '@/test-support/cancel-dialog';
import { enterText } from '@/test-support/enter-text';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost, waitUntilSent } from '@/test-support/render-app';
import { saveEditor } from '@/test-support/save-editor';
import { buildErrorResponse, holdResponse } from '@/test-support/test-network';

const NAME_CONFIRMATION = "Type the property's name to confirm";

async function searchCities(query: string) {
  await pressButton(/^City:/);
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

async function movePin(coordinates: { lat: number; lng: number }) {
  await pressButton('Move the pin');
  fireEvent(await screen.findByLabelText('Map for the pin'), 'pinChange', coordinates);
  await pressButton('Done');
}

/** iOS keeps its picker in a sheet, and Android lays it over the field. */
async function chooseLanguage(language: string) {
  const sheetButton = screen.queryByRole('button', { name: /^Guide language:/ });
  if (sheetButton) await userEvent.press(sheetButton);
  fireEvent(screen.getAllByLabelText('Guide language').at(-1)!, 'valueChange', language);
  if (sheetButton) await pressButton('Done');
}

describe('a new property', () => {
  test("is saved with the city's coordinates and time zone", async () => {
    const { host } = await openNewProperty();
    await enterText('Name', 'Casa Raya');
    await searchCities('valencia de alc');
    await pressButton(/Valencia de Alcántara/);

    await pressButton('Save');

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

    await pressButton('Save');

    expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
    expect(screen.getByText('Choose the city where your property is.')).toBeOnTheScreen();
  });

  test('keeps its text when the server refuses it', async () => {
    const { app } = await openNewProperty();
    await enterText('Name', 'Casa Nova');
    await searchCities('berlin');
    await pressButton(/Berlin/);
    app.network.intercept(async (request, forward) =>
      request.method === 'POST' ? buildErrorResponse(409, 'property_limit_reached') : forward(),
    );

    await pressButton('Save');

    expect(await screen.findByText(/can't hold more properties/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Casa Nova');
  });

  test('takes no input while it is being saved', async () => {
    const { app } = await openNewProperty();
    await enterText('Name', 'Casa');
    await searchCities('berlin');
    await pressButton(/Berlin/);
    const response = holdResponse(app.network, 'POST');
    await pressButton('Save');
    await response.handled;

    await userEvent.type(screen.getByLabelText('Name'), ' Nova');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Casa');
    response.release();
    await screen.findByText('Guest guide');
  });

  test('cannot be saved offline', async () => {
    const { app } = await openNewProperty();

    app.setOnline(false);

    expect(await screen.findByText(/Adding a property needs/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('asks before its typed text is discarded', async () => {
    await renderApp({ host: await signUpHost() });
    await pressButton('Add a property');
    await enterText('Name', 'Casa Nova');

    act(() => router.back());

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the city search', () => {
  test('sends one request for a burst of typing', async () => {
    const { app } = await openNewProperty();
    await pressButton(/^City:/);
    const field = await screen.findByLabelText('Search for a city');

    ['be', 'ber', 'berl'].forEach((text) => fireEvent.changeText(field, text));

    await screen.findByText('Berlin');
    expect(app.network.requests.filter((request) => request.includes('/cities'))).toEqual([
      'GET /v1/cities?query=berl',
    ]);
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
    await pressButton('Retry');

    expect(await screen.findByText('Berlin')).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    const { app } = await openNewProperty();
    app.setOnline(false);

    await pressButton(/^City:/);

    expect(await screen.findByText('City search needs an internet connection.')).toBeOnTheScreen();
  });
});

describe('the pin', () => {
  const PIN_COORDINATES = { lat: 37.08512, lng: -8.66841 };

  test('is saved with a new property', async () => {
    const { host } = await openNewProperty();
    await enterText('Name', 'Casa Nova');
    await searchCities('berlin');
    await pressButton(/Berlin/);

    await movePin(PIN_COORDINATES);
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Casa Nova' });
    const { property } = await (await host.findProperty('Casa Nova')).getGuide();
    expect(property).toMatchObject(PIN_COORDINATES);
  });

  test('keeps the city and the time zone when it crosses a border', async () => {
    const { property } = await openEditor();
    const spanishCoordinates = { lat: 37.38863, lng: -5.98232 };

    await movePin(spanishCoordinates);
    await saveEditor();

    expect((await property.getGuide()).property).toMatchObject({
      ...spanishCoordinates,
      city: 'Lagos',
      timeZone: 'Europe/Lisbon',
    });
  });

  test('is the origin of the distance to a place', async () => {
    const { property } = await openEditor();
    await property.createPlace({
      name: 'Secret cove',
      ...PIN_COORDINATES,
      lat: PIN_COORDINATES.lat + 0.0145,
    });

    await movePin(PIN_COORDINATES);
    await pressButton('Save');
    await pressButton(/^Local guide/);

    expect(await screen.findByText(/· 1(\.0)?\smi$/)).toBeVisible();
  });

  test('refuses coordinates that cannot be read', async () => {
    await openEditor();

    await enterText('Coordinates', 'by the beach');
    await pressButton('Save');

    expect(await screen.findByText(/^Enter latitude and longitude/)).toBeVisible();
  });
});

describe('the editor', () => {
  test('saves a time zone chosen from the searchable list', async () => {
    const { property } = await openEditor();
    await pressButton('Time zone: Europe/Lisbon');
    await enterText('Search time zones', 'azor');
    await userEvent.press(await screen.findByRole('radio', { name: /Azores/ }));

    await saveEditor();

    expect((await property.getGuide()).property.timeZone).toBe('Atlantic/Azores');
  });

  test('saves a new source language after a confirmation', async () => {
    const { property } = await openEditor();
    await chooseLanguage('pt');

    await pressButton('Save');
    await pressButton('Change and translate');

    await screen.findByText('Guest guide');
    await waitUntilSent();
    expect((await property.getGuide()).property.sourceLang).toBe('pt');
  });

  test('sends nothing when the language change is cancelled', async () => {
    const { app } = await openEditor();
    await chooseLanguage('pt');

    await pressButton('Save');
    await cancelDialog();

    expect(app.network.requests).not.toContainEqual(expect.stringMatching(/^PATCH/));
  });

  test('refuses to delete until the whole name is typed', async () => {
    await openEditor();
    await pressButton(/Delete property/);

    await enterText(NAME_CONFIRMATION, 'Casa');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('deletes without asking about unsaved changes', async () => {
    const { property } = await openEditor();
    await enterText('Name', 'Casa Verde');
    await pressButton(/Delete property/);
    await enterText(NAME_CONFIRMATION, 'Casa Azul');

    await pressButton('Delete');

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
