import type { HostGuide, SectionKind, SectionUpdate } from '@porchlight/api-client';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { saveEditor } from '@/test-support/save-editor';
import { buildErrorResponse, interceptOnce, TestNetwork } from '@/test-support/test-network';

const GERMAN_BODY = 'Bitte reist bis 10:00 Uhr ab.';

async function createSection(kind: SectionKind, values: SectionUpdate) {
  const host = await signUpHost();
  const property = await host.createProperty();
  await property.updateSection(kind, values);
  const { id } = await property.getSection(kind);

  function openRoute(path = `sections/${id}`, network?: TestNetwork) {
    return renderApp({ host, network, route: `/properties/${property.id}/${path}` });
  }
  async function getGermanTranslation() {
    return (await property.getSection(kind)).translations.de;
  }
  return { property, id, openRoute, getGermanTranslation };
}

/** Writes a German text by hand, and then changes the source to `newBody`. */
async function createSourceChangedSection(newBody: string) {
  const section = await createSection('checkout', { body: 'Please leave by 10:00.' });
  await section.property.setTranslation(section.id, 'de', { body: GERMAN_BODY });
  await section.property.updateSection('checkout', { body: newBody });
  return section;
}

/** Reports German and French as failed until the app posts a retry. The translator is shared. */
function createFailingNetwork() {
  const network = new TestNetwork();
  const retryBodies: object[] = [];
  network.intercept(async (request, forward) => {
    if (request.url.endsWith('/retry')) retryBodies.push(await request.json());
    const response = await forward();
    if (retryBodies.length > 0 || !/properties\/[^/]+$/.test(request.url)) return response;
    const guide: HostGuide = await response.json();
    for (const { translations } of guide.sections) {
      if (translations.de) translations.de.state = 'failed';
      if (translations.fr) translations.fr.state = 'failed';
    }
    return Response.json(guide);
  });
  return { network, retryBodies };
}

async function selectLanguage(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name: new RegExp(name) }));
}

describe('language strip', () => {
  test('shows a translation beside its source', async () => {
    const { openRoute } = await createSection('checkout', { body: 'Close the door.' });
    await openRoute();

    await selectLanguage('Dutch: Translated');

    expect(screen.getByText('[nl] Close the door.')).toBeVisible();
    expect(screen.getByText('Close the door.')).toBeVisible();
  });

  test('offers no language for an item without text', async () => {
    const { openRoute } = await createSection('checkout', {});

    await openRoute();

    expect(await screen.findByText(/translated into six more languages/)).toBeVisible();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('shows the rest of a long list on request', async () => {
    const { openRoute } = await createSection('rules', { items: ['One', 'Two', 'Three', 'Four'] });
    await openRoute();
    await selectLanguage('German: Translated');

    await pressButton('Show all');

    expect(screen.getByText('[de] Four')).toBeVisible();
  });

  test('retries one failed language', async () => {
    const { id, openRoute } = await createSection('checkout', { body: 'Close the door.' });
    const { network, retryBodies } = createFailingNetwork();
    await openRoute(undefined, network);

    await selectLanguage('French: Failed');
    await pressButton('Retry');

    await waitFor(() => expect(retryBodies).toEqual([{ entityId: id, lang: 'fr' }]));
  });

  test('disables Retry offline and says why', async () => {
    const { openRoute } = await createSection('checkout', { body: 'Close the door.' });
    const app = await openRoute(undefined, createFailingNetwork().network);
    await selectLanguage('German: Failed');

    app.setOnline(false);

    expect(await screen.findByText(/Translation needs a connection/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  });
});

describe('after the source of a manual text changed', () => {
  test('says that guests still see the text', async () => {
    const { openRoute } = await createSourceChangedSection('Kindly leave by 10:00.');

    await openRoute();

    expect(await screen.findByText(/Guests still see your text/)).toBeVisible();
  });

  test('says that guests see the original if a time changed', async () => {
    const { openRoute } = await createSourceChangedSection('Please leave by 11:00.');

    await openRoute();

    expect(await screen.findByText(/guests see the original until you decide/)).toBeVisible();
  });

  test('reports a different number of rules', async () => {
    const { property, id, openRoute } = await createSection('rules', { items: ['One', 'Two'] });
    await property.setTranslation(id, 'de', { items: ['Eins', 'Zwei'] });
    await property.updateSection('rules', { items: ['One', 'Two', 'Three'] });

    await openRoute();

    expect(await screen.findByText(/3 in the original, 2 in your text/)).toBeVisible();
  });

  test('"Keep mine" clears the flags and keeps the text', async () => {
    const { openRoute, getGermanTranslation } =
      await createSourceChangedSection('Please leave by 11:00.');
    await openRoute();

    await pressButton('Keep mine');

    await waitFor(async () =>
      expect(await getGermanTranslation()).toMatchObject({
        state: 'manual',
        body: GERMAN_BODY,
        isSourceChanged: false,
        hasOutdatedValues: false,
      }),
    );
  });

  test('"Translate again" replaces the text after a confirmation', async () => {
    const { openRoute } = await createSourceChangedSection('Please leave by 11:00.');
    await openRoute();

    await pressButton('Translate again');
    await screen.findByText('Replace your text?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Translate again' }).at(-1)!);

    expect(await screen.findByText('[de] Please leave by 11:00.')).toBeVisible();
  });
});

describe('translation editor', () => {
  async function openGermanEditor(kind: SectionKind, values: SectionUpdate) {
    const section = await createSection(kind, values);
    const app = await section.openRoute();
    await selectLanguage('German: Translated');
    await pressButton('Edit');
    await screen.findByRole('heading', { name: /^Deutsch/ });
    return { ...section, app };
  }

  test('saves the title, the body and each rule as a manual text', async () => {
    const source = { title: 'Rules', body: 'Please note', items: ['One', 'Two'] };
    const { getGermanTranslation } = await openGermanEditor('rules', source);

    fireEvent.changeText(screen.getByLabelText('Title'), 'Regeln');
    fireEvent.changeText(screen.getByLabelText('Text'), 'Bitte beachten');
    fireEvent.changeText(screen.getByLabelText('Rule 2'), 'Zwei');
    await saveEditor();

    await screen.findByRole('tab', { name: /German: Your text/ });
    expect(await getGermanTranslation()).toMatchObject({
      state: 'manual',
      title: 'Regeln',
      body: 'Bitte beachten',
      items: ['[de] One', 'Zwei'],
    });
  });

  test('requires a text for each rule of the source', async () => {
    await openGermanEditor('rules', { items: ['One', 'Two'] });

    fireEvent.changeText(screen.getByLabelText('Rule 1'), '');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent("This can't be empty.");
  });

  test('previews the typed text in its language', async () => {
    await openGermanEditor('checkout', { body: 'Close the door.' });
    fireEvent.changeText(screen.getByLabelText('Text'), 'Tür zu.');

    await pressButton('Preview');

    expect(
      await within(await screen.findByLabelText('TV screen')).findByText('Tür zu.'),
    ).toBeVisible();
  });

  test('asks before it discards typed text', async () => {
    await openGermanEditor('checkout', { body: 'Close the door.' });

    fireEvent.changeText(screen.getByLabelText('Text'), 'Tür zu.');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('flags a text whose source another phone changed while it was typed', async () => {
    const { property } = await openGermanEditor('checkout', { body: 'Please leave by 10:00.' });
    fireEvent.changeText(screen.getByLabelText('Text'), GERMAN_BODY);

    await property.updateSection('checkout', { body: 'Please leave by 11:00.' });
    await pressButton('Save');

    expect(await screen.findByRole('tab', { name: /German: Source changed/ })).toBeVisible();
  });

  test('reopens a rejected text from the list of edits', async () => {
    const { app } = await openGermanEditor('checkout', { body: 'Close the door.' });
    app.setOnline(false);
    fireEvent.changeText(screen.getByLabelText('Text'), 'Tür zu.');
    await pressButton('Save');
    await screen.findByRole('tab', { name: /German: Your text/ });
    app.network.intercept(
      interceptOnce('PUT', async () => buildErrorResponse(422, 'validation_failed')),
    );
    app.setOnline(true);

    await pressButton('Review');
    await pressButton(/^Edit/);

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Tür zu.');
  });
});

describe('list of translations to check', () => {
  test('opens from the badge on the dashboard', async () => {
    const { openRoute } = await createSourceChangedSection('Please leave by 11:00.');
    await openRoute('');

    await pressButton('1 translation to check');

    expect(await screen.findByText(GERMAN_BODY)).toBeVisible();
  });

  test('lists the note of a place', async () => {
    const { property, openRoute } = await createSection('checkout', {});
    const placeId = await property.createPlace({ name: 'Secret cove', hostNote: 'Go early.' });
    const source = { body: 'An older note.' };
    await property.setTranslation(placeId, 'fr', { body: 'Allez-y tôt.', source });

    await openRoute('translations');

    expect(await screen.findByText('Secret cove')).toBeVisible();
  });

  test('retries every failed entry of the property', async () => {
    const { openRoute } = await createSection('checkout', { body: 'Close the door.' });
    const { network, retryBodies } = createFailingNetwork();
    await openRoute('translations', network);

    await pressButton('Retry all');

    expect(await screen.findByText('Nothing to check')).toBeOnTheScreen();
    expect(retryBodies).toEqual([{}]);
  });
});
