import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enterText } from '@/test-support/enter-text';
import { moveRow } from '@/test-support/move-row';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { saveEditor } from '@/test-support/save-editor';
import { buildErrorResponse, interceptOnce } from '@/test-support/test-network';

async function openCustomSections(titles: string[]) {
  const host = await signUpHost();
  const property = await host.createProperty();
  for (const title of titles) await property.createSection({ title, body: 'Some text' });
  const { network } = await renderApp({ host, route: `/properties/${property.id}/sections` });
  await screen.findByRole('button', { name: 'Add a section' });

  async function getCustomSections() {
    return (await property.getGuide()).sections.filter(({ kind }) => kind === 'custom');
  }
  return { property, network, getCustomSections };
}

test('requires a title', async () => {
  await openCustomSections([]);

  await pressButton('Add a section');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent("This can't be empty.");
});

test('updates a new section when it is saved a second time', async () => {
  const { getCustomSections } = await openCustomSections([]);
  await pressButton('Add a section');
  await enterText('Title', 'Pool');
  await saveEditor();

  await enterText('Message', 'Open all day.');
  await saveEditor();

  expect(await getCustomSections()).toMatchObject([{ title: 'Pool', body: 'Open all day.' }]);
});

test('reorders the sections', async () => {
  const { getCustomSections } = await openCustomSections(['Parking', 'Pool']);

  moveRow('Pool', 'moveUp');

  await waitFor(async () =>
    expect(await getCustomSections()).toMatchObject([{ title: 'Pool' }, { title: 'Parking' }]),
  );
});

test('hides a section from its menu', async () => {
  const { getCustomSections } = await openCustomSections(['Parking']);

  await pressButton('Options for Parking');
  await pressButton('Hide from guests');

  await waitFor(async () => expect(await getCustomSections()).toMatchObject([{ visible: false }]));
});

test('deletes a section from its menu after a confirmation', async () => {
  const { getCustomSections } = await openCustomSections(['Parking', 'Pool']);

  await pressButton('Options for Parking');
  await pressButton('Delete section');
  await pressButton('Delete');

  await waitFor(async () => expect(await getCustomSections()).toMatchObject([{ title: 'Pool' }]));
});

test('deletes a section from its editor after a confirmation', async () => {
  const { getCustomSections } = await openCustomSections(['Parking']);
  await pressButton(/^Parking/);

  await pressButton('Delete section');
  await pressButton('Delete');

  expect(await screen.findByText('What do guests ask?')).toBeOnTheScreen();
  await waitFor(async () => expect(await getCustomSections()).toEqual([]));
});

describe('a section that another phone deleted', () => {
  async function typeIntoDeletedSection() {
    const context = await openCustomSections(['Parking']);
    const { property, getCustomSections } = context;
    const [{ id: sectionId }] = await getCustomSections();
    await pressButton(/^Parking/);
    await enterText('Message', 'Behind the house.');
    await property.host.api.DELETE('/v1/properties/{propertyId}/sections/{sectionId}', {
      params: { path: { propertyId: property.id, sectionId } },
    });
    await screen.findByRole('heading', { name: 'New section' });
    return context;
  }

  test('is created again with all of its text', async () => {
    const { getCustomSections } = await typeIntoDeletedSection();

    await saveEditor();

    expect(await getCustomSections()).toMatchObject([
      { title: 'Parking', body: 'Behind the house.' },
    ]);
  });

  test('asks before its text is discarded, if the server refused to create it', async () => {
    const { network } = await typeIntoDeletedSection();
    let allowRefusal;
    const refusalAllowed = new Promise((resolve) => (allowRefusal = resolve));
    network.intercept(
      interceptOnce('POST', async () => {
        await refusalAllowed;
        return buildErrorResponse(409, 'section_limit_reached');
      }),
    );
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Delete section' });
    allowRefusal();
    await screen.findByRole('alert');

    act(() => router.back());

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
