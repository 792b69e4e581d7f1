import { screen, waitFor } from '@testing-library/react-native';

import { enterText } from '@/test-support/enter-text';
import { moveRow } from '@/test-support/move-row';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { saveEditor } from '@/test-support/save-editor';

async function openCustomSections(titles: string[]) {
  const host = await signUpHost();
  const property = await host.createProperty();
  for (const title of titles) await property.createSection({ title, body: 'Some text' });
  await renderApp({ host, route: `/properties/${property.id}/sections` });
  await screen.findByRole('button', { name: 'Add a section' });

  async function getCustomSections() {
    return (await property.getGuide()).sections.filter(({ kind }) => kind === 'custom');
  }
  return { property, getCustomSections };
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

test('a section that another phone deleted is created again with all of its text', async () => {
  const { property, getCustomSections } = await openCustomSections(['Parking']);
  const [{ id: sectionId }] = await getCustomSections();
  await pressButton(/^Parking/);
  await enterText('Message', 'Behind the house.');
  await property.host.api.DELETE('/v1/properties/{propertyId}/sections/{sectionId}', {
    params: { path: { propertyId: property.id, sectionId } },
  });
  await screen.findByRole('heading', { name: 'New section' });

  await saveEditor();

  expect(await getCustomSections()).toMatchObject([
    { title: 'Parking', body: 'Behind the house.' },
  ]);
});
