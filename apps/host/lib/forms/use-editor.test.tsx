import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enterText } from '@/test-support/enter-text';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { saveEditor } from '@/test-support/save-editor';
import { submitSignIn } from '@/test-support/sign-in';
import { buildErrorResponse, holdResponse, interceptOnce } from '@/test-support/test-network';

/** Opens the Check-out editor, which stands for every editor that is built on `useEditor`. */
async function openEditor() {
  const host = await signUpHost();
  const property = await host.createProperty();
  await property.updateSection('checkout', { title: 'Leaving', body: 'Leave by 10:00.' });
  const app = await renderApp({ host, route: `/properties/${property.id}` });
  await pressButton(/^Check-out/);
  await screen.findByDisplayValue('Leave by 10:00.');
  return { ...app, host, property };
}

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

test('a save sends only the changed fields', async () => {
  const { network } = await openEditor();
  const recordBody = jest.fn();
  network.intercept(
    interceptOnce('PATCH', async (request, forward) => {
      recordBody(await request.json());
      return forward();
    }),
  );

  typeMessage('Leave by 11:00.');
  await saveEditor();

  expect(recordBody).toHaveBeenCalledWith({ body: 'Leave by 11:00.' });
});

test('a save without changes sends nothing', async () => {
  const { network } = await openEditor();

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(network.requests.filter((request) => request.startsWith('PATCH'))).toEqual([]);
});

test("another phone's edit updates untouched fields and keeps typed text", async () => {
  const { property } = await openEditor();
  typeMessage('My unsaved text');

  await property.updateSection('checkout', { title: 'Departure', body: 'Their text' });

  expect(await screen.findByDisplayValue('Departure')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My unsaved text');
});

test('text over the limit is kept and not sent', async () => {
  const { network } = await openEditor();

  typeMessage('a'.repeat(4001));
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 4,000 characters.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4001));
  expect(network.requests).not.toContainEqual(expect.stringMatching(/^PATCH/));
});

test("the server's field error is shown with the text that caused it", async () => {
  const { network } = await openEditor();
  const fieldErrors = [{ field: 'body', code: 'invalid_characters' }];
  network.intercept(
    interceptOnce('PATCH', async () =>
      buildErrorResponse(422, 'validation_failed', { fieldErrors }),
    ),
  );

  typeMessage('Refused text');
  await pressButton('Save');

  expect(await screen.findByText("This contains characters that can't be used.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Refused text');
});

test('a save that is refused after the editor closed is kept as a rejected edit', async () => {
  const { network, services } = await openEditor();
  let resolveResponse!: (response: Response) => void;
  const response = new Promise<Response>((resolve) => (resolveResponse = resolve));
  network.intercept(interceptOnce('PATCH', () => response));
  typeMessage('Refused text');
  await pressButton('Save');
  act(() => router.back());

  resolveResponse(buildErrorResponse(400, 'bad_request'));

  await screen.findByText("1 edit couldn't be saved.");
  expect(services.editQueue.store.getState().edits).toMatchObject([
    { edit: { values: { body: 'Refused text' } } },
  ]);
});

test('an editor that closes after a save stays open for text typed during the save', async () => {
  const { network, property } = await openEditor();
  act(() => router.push(`/properties/${property.id}/occasions/new`));
  await screen.findByRole('heading', { name: 'New occasion' });
  await enterText('Title', 'Happy birthday!');
  const response = holdResponse(network, 'POST');
  await pressButton('Save');

  typeMessage('Typed during the save');
  response.release();

  await screen.findByText(/^Saved/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Typed during the save');
});

test('a failed storage write is reported and keeps the text', async () => {
  await openEditor();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk is full'));

  typeMessage('Leave by 11:00.');
  await pressButton('Save');

  expect(await screen.findByText(/This phone couldn't store your change/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Leave by 11:00.');
});

test('an offline save is marked as unsynced', async () => {
  const { setOnline } = await openEditor();
  setOnline(false);

  typeMessage('Leave by 11:00.');
  await pressButton('Save');

  expect(await screen.findByText(/Your change reaches the TV as soon as/)).toBeOnTheScreen();
});

describe('going back', () => {
  test('with changes can be cancelled', async () => {
    await openEditor();
    typeMessage('My unsaved text');

    await pressButton('Back');
    await pressButton('Keep editing');

    await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('My unsaved text');
  });

  test('with changes leaves once they are discarded', async () => {
    await openEditor();
    typeMessage('My unsaved text');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: /^House rules/ })).toBeOnTheScreen();
  });

  test('to the home screen continues once the changes are discarded', async () => {
    await openEditor();
    typeMessage('My unsaved text');

    act(() => router.dismissTo('/'));
    await pressButton('Discard');

    expect(await screen.findByText('Account')).toBeOnTheScreen();
  });

  test('after a save does not ask, even if the server trimmed the text', async () => {
    await openEditor();
    fireEvent.changeText(screen.getByLabelText('Title'), ' Departure ');
    await pressButton('Save');
    await screen.findByDisplayValue('Departure', { normalizer: (text) => text });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^House rules/ })).toBeOnTheScreen();
  });
});

describe('after a 401', () => {
  test('the same host returns to the editor and its unsaved text', async () => {
    const { host } = await openEditor();
    typeMessage('My unsaved text');
    await host.revokeSessions();

    await submitSignIn(host.credentials);

    expect(await screen.findByDisplayValue('My unsaved text')).toBeOnTheScreen();
  });

  test('another host starts on their own home screen', async () => {
    const { host } = await openEditor();
    const otherHost = await signUpHost();
    typeMessage('My unsaved text');
    await host.revokeSessions();

    await submitSignIn(otherHost.credentials);

    expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('My unsaved text')).toBeNull();
  });
});
