import type { PropertyCreate, SectionKind, SectionUpdate } from '@porchlight/api-client';
import { screen, userEvent } from '@testing-library/react-native';

import { enterText } from '@/test-support/enter-text';
import { moveRow } from '@/test-support/move-row';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { saveEditor } from '@/test-support/save-editor';
import { submitSignIn } from '@/test-support/sign-in';

async function openEditor(
  kind: SectionKind,
  values: SectionUpdate = {},
  propertyValues: Partial<PropertyCreate> = {},
) {
  const host = await signUpHost();
  const property = await host.createProperty(propertyValues);
  await property.updateSection(kind, values);
  const { id } = await property.getSection(kind);
  const app = await renderApp({ host, route: `/properties/${property.id}/sections/${id}` });
  await screen.findByRole('button', { name: 'Save' });
  return { app, property };
}

describe('welcome', () => {
  test('saves the title, the message and the visibility', async () => {
    const { property } = await openEditor('welcome');

    await enterText('Title', 'Olá');
    await enterText('Message', 'Enjoy the view.');
    await userEvent.press(screen.getByRole('switch', { name: 'Visible to guests' }));
    await saveEditor();

    expect(await property.getSection('welcome')).toMatchObject({
      title: 'Olá',
      body: 'Enjoy the view.',
      visible: false,
    });
  });

  test('fills a template in the source language of the property', async () => {
    await openEditor('welcome', {}, { sourceLang: 'de' });

    await pressButton('Warm');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Willkommen in Lagos');
  });

  test('sends nothing when a template is applied', async () => {
    const { app } = await openEditor('welcome');

    await pressButton('Warm');

    expect(app.services.editQueue.store.getState().edits).toEqual([]);
    expect(app.network.requests.filter((request) => request.startsWith('PATCH'))).toEqual([]);
  });

  test('keeps typed text when the host declines a template', async () => {
    await openEditor('welcome', { body: 'My own words' });

    await pressButton('Warm');
    await pressButton('Keep my text');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('My own words');
  });

  test('replaces typed text when the host confirms a template', async () => {
    await openEditor('welcome', { body: 'My own words' });

    await pressButton('Warm');
    await pressButton('Use the template');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(/glad you're here/);
  });

  test('refuses to save a blank that a template inserted', async () => {
    await openEditor('welcome');

    await pressButton('Personal');
    await pressButton('Save');

    expect(await screen.findByText('Fill in or remove [your name].')).toBeVisible();
  });

  test('saves square brackets that the host typed', async () => {
    const { property } = await openEditor('welcome');

    await enterText('Message', 'Press [MENU] twice.');
    await saveEditor();

    expect((await property.getSection('welcome')).body).toBe('Press [MENU] twice.');
  });
});

describe('check-out', () => {
  test('appends a suggested step to the message', async () => {
    await openEditor('checkout', { body: 'Thank you!' });

    await pressButton('Windows');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Thank you! • Close all the windows.',
    );
  });
});

describe('Wi-Fi', () => {
  test('needs a network name while it is visible', async () => {
    await openEditor('wifi');

    await pressButton('Save');

    expect(await screen.findByText("This can't be empty.")).toBeVisible();
  });

  test('can be hidden in a property that has no network', async () => {
    const { property } = await openEditor('wifi');

    await userEvent.press(screen.getByRole('switch', { name: 'Visible to guests' }));
    await saveEditor();

    expect(await property.getSection('wifi')).toMatchObject({ wifiSsid: '', visible: false });
  });

  test('stores the credentials exactly as typed', async () => {
    const { property } = await openEditor('wifi');

    await enterText('Network name', "Ana's Wi-Fi ");
    await enterText('Password', ' tide;pool:9');
    await saveEditor();

    expect(await property.getSection('wifi')).toMatchObject({
      wifiSsid: "Ana's Wi-Fi ",
      wifiPassword: ' tide;pool:9',
    });
  });

  test('warns about a trailing space', async () => {
    await openEditor('wifi');

    await enterText('Network name', 'Casa ');

    expect(await screen.findByText(/This ends with a space/)).toBeVisible();
  });

  test.each(['Network name', 'Password'])('does not correct what is typed in %s', async (label) => {
    await openEditor('wifi');

    expect(screen.getByLabelText(label).props).toMatchObject({
      autoCorrect: false,
      autoCapitalize: 'none',
      keyboardType: expect.stringMatching(/^(ascii-capable|visible-password)$/),
    });
  });

  test('refuses a network name over 32 bytes', async () => {
    await openEditor('wifi');

    await enterText('Network name', 'ü'.repeat(17));
    await pressButton('Save');

    expect(await screen.findByText(/Too long for a network name/)).toBeVisible();
  });

  test('saves an open network', async () => {
    const { property } = await openEditor('wifi', { wifiSsid: 'Casa', wifiPassword: 'secret-1' });

    await enterText('Password', '');
    await saveEditor();

    expect((await property.getSection('wifi')).wifiPassword).toBe('');
  });

  test('shows the QR code before the network is saved', async () => {
    await openEditor('wifi', { showQr: true });

    await enterText('Network name', 'Casa');

    expect(await screen.findByRole('img', { name: /QR code/ })).toBeVisible();
  });

  test('hides the QR code when its switch is off', async () => {
    await openEditor('wifi', { wifiSsid: 'Casa', showQr: true });

    await userEvent.press(screen.getByRole('switch', { name: 'Show as QR code' }));

    expect(screen.queryByRole('img', { name: /QR code/ })).toBeNull();
  });
});

describe('house rules', () => {
  test('saves a typed rule after a suggested one', async () => {
    const { property } = await openEditor('rules');

    await pressButton('No smoking');
    await pressButton('Add a rule');
    await enterText('Rule', ' Feed the cat. ');
    await pressButton('Add');
    await saveEditor();

    expect((await property.getSection('rules')).items).toEqual([
      "Please don't smoke indoors.",
      'Feed the cat.',
    ]);
  });

  test('keeps the typed text when the sheet is closed', async () => {
    await openEditor('rules', { items: ['Quiet'] });

    await pressButton('Rule 1: Quiet');
    await enterText('Rule', 'Quiet after dark');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Rule 1: Quiet after dark' })).toBeVisible();
  });

  test('does not apply a rule over the length limit', async () => {
    await openEditor('rules');

    await pressButton('Add a rule');
    await enterText('Rule', 'a'.repeat(301));
    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent(/300/);
    expect(screen.getByText('0 of 50', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('reopens the sheet with its typed text after a 401', async () => {
    const { property } = await openEditor('rules');
    await pressButton('Add a rule');
    await enterText('Rule', 'Feed the cat.');

    await property.host.revokeSessions();
    await submitSignIn(property.host.credentials);

    expect(await screen.findByLabelText('Rule')).toHaveDisplayValue('Feed the cat.');
  });

  test('removes a rule', async () => {
    const { property } = await openEditor('rules', { items: ['A', 'B'] });

    await pressButton('Rule 1: A');
    await pressButton('Remove rule');
    await saveEditor();

    expect((await property.getSection('rules')).items).toEqual(['B']);
  });

  test('moves a rule with its accessibility action', async () => {
    const { property } = await openEditor('rules', { items: ['A', 'B'] });

    moveRow('A', 'moveDown');
    await saveEditor();

    expect((await property.getSection('rules')).items).toEqual(['B', 'A']);
  });

  test('offers no further rule at the limit', async () => {
    await openEditor('rules', { items: Array.from({ length: 50 }, (_, index) => `No. ${index}`) });

    expect(screen.getByText(/limit of 50 rules/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add a rule' })).toBeNull();
  });
});
