import type { HostGuide } from '@porchlight/api-client';

import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import {
  buildEditPerEditor,
  GUIDE_SCREENS,
  openGuideRoute,
  storeEdits,
} from '../support/guide-screens';
import type { Phone } from '../support/phone';
import { holdRequests, refuseRequests } from '../support/scenarios';

const GUIDE_URL = '**/v1/properties/*';
const EDIT_URL = '**/v1/properties/**';
const SERVER_FAILURE = { status: 503, code: 'service_unavailable' } as const;

/** Captures each screen as states/`state`/<screen>, once `expectState` holds on it. */
async function captureGuideScreens(
  phone: Phone,
  guide: HostGuide,
  state: string,
  expectState: () => Promise<void>,
) {
  test.slow();
  for (const { name, route } of GUIDE_SCREENS) {
    await openGuideRoute(phone, guide, route);
    await expectState();
    await captureScreen(phone, `states/${state}/${name}`);
  }
}

test('every screen while the guide loads', async ({ phone, sampleProperty }) => {
  await holdRequests(phone, 'GET', GUIDE_URL);
  await phone.signIn(sampleProperty.host.credentials);

  await captureGuideScreens(phone, await sampleProperty.getGuide(), 'loading', () =>
    expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible(),
  );
});

test('every screen when the guide fails to load', async ({ phone, sampleProperty }) => {
  await refuseRequests(phone, 'GET', GUIDE_URL, SERVER_FAILURE);
  await phone.signIn(sampleProperty.host.credentials);

  await captureGuideScreens(phone, await sampleProperty.getGuide(), 'error', () =>
    expect(phone.getByText("Couldn't load this")).toBeVisible(),
  );
});

test('every screen offline', async ({ phone, sampleProperty }) => {
  await phone.openProperty(sampleProperty);
  await expect(phone.getByText('Guest guide')).toBeVisible();
  await phone.setOffline(true);

  await captureGuideScreens(phone, await sampleProperty.getGuide(), 'offline', () =>
    expect(phone.getByText("You're offline. Edits are sent")).toBeVisible(),
  );
});

test('every screen with unsynced edits', async ({ phone, sampleProperty }) => {
  const guide = await sampleProperty.getGuide();
  const edits = buildEditPerEditor(guide).map((edit) => ({ edit }));
  await storeEdits(phone, sampleProperty, edits);
  // The queue sends in order, so the first edit's held request keeps the others waiting.
  await holdRequests(phone, 'PATCH', EDIT_URL);
  await phone.openProperty(sampleProperty);
  await expect(phone.getByText('Guest guide')).toBeVisible();

  await captureGuideScreens(phone, guide, 'unsynced', () =>
    expect(phone.page.getByRole('progressbar')).toBeHidden(),
  );
});

test('every screen with rejected edits', async ({ phone, sampleProperty }) => {
  const guide = await sampleProperty.getGuide();
  const rejection = { code: 'validation_failed' as const, fieldErrors: [] };
  const edits = buildEditPerEditor(guide).map((edit) => ({ edit, rejection }));
  await storeEdits(phone, sampleProperty, edits);
  await phone.openProperty(sampleProperty);
  await expect(phone.getByText('Guest guide')).toBeVisible();

  await captureGuideScreens(phone, guide, 'rejected', () =>
    expect(phone.getByText(`${edits.length} edits couldn't be saved`)).toBeVisible(),
  );
});

for (const { name, route, fieldLabel } of GUIDE_SCREENS) {
  if (!fieldLabel) continue;

  test(`${name} after a refused save and while saving`, async ({ phone, sampleProperty }) => {
    const method = name === 'translation-editor' ? 'PUT' : 'PATCH';
    const saveButton = phone.page.getByRole('button', { name: 'Save', exact: true });
    await refuseRequests(phone, method, EDIT_URL, { status: 422, code: 'validation_failed' });
    await phone.signIn(sampleProperty.host.credentials);
    await openGuideRoute(phone, await sampleProperty.getGuide(), route);
    await phone.getField(fieldLabel).fill('By the sea');
    await saveButton.click();
    await expect(phone.getByText("Some of what you entered can't be saved")).toBeVisible();
    await captureScreen(phone, `states/save-refused/${name}`);

    await holdRequests(phone, method, EDIT_URL);
    // A save stops waiting for the server after a timeout. axe cannot run while the clock is paused.
    await phone.page.clock.install();
    await phone.page.clock.pauseAt(Date.now() + 60_000);
    await saveButton.dispatchEvent('click');
    await expect(saveButton).toBeDisabled();
    await saveScreenshot(phone, `states/saving/${name}`);
  });
}

test('a guide that was not loaded before the phone went offline', async ({ phone, property }) => {
  await phone.page.route(GUIDE_URL, (route) => route.abort());
  await phone.signIn(property.host.credentials);
  await expect(phone.getByText(property.name)).toBeVisible();
  await phone.setOffline(true);

  await phone.tap(property.name);
  await expect(phone.getByText("Couldn't load this")).toBeVisible();
  await captureScreen(phone, 'dashboard/offline-without-guide');
});

test('a link to a deleted item', async ({ phone, property }) => {
  await phone.signIn(property.host.credentials);

  await phone.openLink(`/properties/${property.id}/photos/deleted`);
  await expect(phone.getByText('Nothing here')).toBeVisible();
  await captureScreen(phone, 'shell/item-not-found');
});

test('a guide that crashes its screen', async ({ phone, property }) => {
  await phone.page.route(`**/v1/properties/${property.id}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), sections: [] } });
  });
  await phone.signIn(property.host.credentials);

  await phone.openLink(`/properties/${property.id}`);
  await expect(phone.getByText('Something went wrong')).toBeVisible();
  await captureScreen(phone, 'shell/crash');
});
