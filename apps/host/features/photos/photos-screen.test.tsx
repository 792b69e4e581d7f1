import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { saveEditor } from '@/test-support/save-editor';

import { getSamplePicturePath } from '../../../../dev/api-driver';
import { downscalePhoto } from './downscale-photo';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('./downscale-photo', () => ({
  ...jest.requireActual('./downscale-photo'),
  downscalePhoto: jest.fn(async ({ uri }) => uri),
}));

const picker = jest.mocked(ImagePicker);

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

async function openPhotos({ photoCount = 0 } = {}) {
  const host = await signUpHost();
  const property = await host.createProperty();
  for (let count = 0; count < photoCount; count += 1) await property.createPhoto();
  const app = await renderApp({ host, route: `/properties/${property.id}/photos` });
  return { app, property };
}

test('explains a denied library permission without opening the picker', async () => {
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await openPhotos();

  await pressButton('Add photos');
  await pressButton('Choose from library');

  expect(await screen.findByText(/needs it to put the photos that you choose/)).toBeOnTheScreen();
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('links to Settings after a denied camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const { app } = await openPhotos();
  await pressButton('Add photos');
  await pressButton('Take a photo');
  await screen.findByText('Allow access to the camera');

  await pressButton('Open Settings');

  expect(app.adapters.openSettings).toHaveBeenCalled();
});

test('uploads a photo from the camera into the slideshow', async () => {
  picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: getSamplePicturePath('cove') }] });
  const { property } = await openPhotos();

  await pressButton('Add photos');
  await pressButton('Take a photo');

  await waitFor(async () =>
    expect((await property.getGuide()).photos).toMatchObject([{ role: 'slideshow' }]),
  );
});

test('says how many photos of a selection exceed the limit', async () => {
  const asset = { uri: getSamplePicturePath('cove') };
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset, asset, asset] });
  await openPhotos({ photoCount: 39 });

  await pressButton('Add photos');
  await pressButton('Choose from library');

  expect(await screen.findByText('2 photos were over the limit of 40.')).toBeOnTheScreen();
  expect(await screen.findByText('40 of 40 photos')).toBeOnTheScreen();
});

test('saves the caption and the role of a photo', async () => {
  const { property } = await openPhotos({ photoCount: 1 });
  await pressButton(/^Photo 1/);

  fireEvent.changeText(await screen.findByLabelText('Caption'), 'The kitchen');
  await userEvent.press(screen.getByRole('radio', { name: /Welcome photo/ }));
  await saveEditor();

  expect((await property.getGuide()).photos).toMatchObject([
    { caption: 'The kitchen', role: 'welcome' },
  ]);
});

test('deletes a photo after a confirmation', async () => {
  const { property } = await openPhotos({ photoCount: 1 });
  await pressButton(/^Photo 1/);

  await pressButton('Delete photo');
  await pressButton(/^Delete$/);

  await waitFor(async () => expect((await property.getGuide()).photos).toEqual([]));
});

test('an editor cannot be saved while its picked photo is being downscaled', async () => {
  picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: getSamplePicturePath('cove') }] });
  jest.mocked(downscalePhoto).mockReturnValueOnce(new Promise(() => {}));
  const host = await signUpHost();
  const property = await host.createProperty();
  await renderApp({ host, route: `/properties/${property.id}/occasions/new` });

  await pressButton(/Choose a photo$/);
  await pressButton('Take a photo');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled());
});
