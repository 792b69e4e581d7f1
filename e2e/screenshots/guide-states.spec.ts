import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { holdRequests, refuseRequests } from '../support/scenarios';

/** Each screen that waits for a property's guide: its route and its screenshot's name. */
const SCREENS = [
  ['edit', 'properties/edit'],
  ['sections/new', 'sections/editor'],
  ['sections', 'sections/custom-list'],
  ['places', 'places/list'],
  ['places/map', 'places/map'],
  ['photos', 'photos/grid'],
  ['occasions', 'occasions/list'],
  ['occasions/new', 'occasions/editor'],
  ['kiosk', 'pairing/kiosk'],
  ['translations', 'translations/list'],
  ['preview', 'preview/home'],
];

test('screens while the guide loads', async ({ phone, property }) => {
  await holdRequests(phone, 'GET', `**/v1/properties/${property.id}`);
  await phone.signIn(property.host.credentials);

  for (const [route, name] of SCREENS) {
    await phone.openLink(`/properties/${property.id}/${route}`);
    await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(phone, `${name}-loading`);
  }
});

test('a guide that fails to load, on both surfaces', async ({ phone, property }) => {
  const guideUrl = `**/v1/properties/${property.id}`;
  await refuseRequests(phone, 'GET', guideUrl, { status: 503, code: 'service_unavailable' });
  await phone.signIn(property.host.credentials);

  for (const route of ['places', 'preview']) {
    await phone.openLink(`/properties/${property.id}/${route}`);
    await expect(phone.getByText("Couldn't load this")).toBeVisible();
    await captureScreen(phone, `${route}/error`);
  }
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
