import { randomUUID } from 'node:crypto';

import type { PropertyDriver } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { storeEdits, type StoredEdit } from '../support/guide-screens';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import { holdRequests, LONGEST_PROPERTY_NAME, refuseRequests } from '../support/scenarios';

const EDIT_URL = '**/v1/properties/**';

async function buildWaitingEdits(property: PropertyDriver): Promise<StoredEdit[]> {
  const propertyId = property.id;
  const [wifi, rules] = [await property.getSection('wifi'), await property.getSection('rules')];
  const photoId = await property.createPhoto();
  const items = [
    'Quiet after 22:00.',
    'No smoking indoors.',
    'Rinse sandy feet outside.',
    'No parties.',
  ];
  return [
    {
      edit: {
        type: 'updateSection',
        propertyId,
        itemId: wifi.id,
        values: { wifiPassword: 'sardinha-2027' },
      },
    },
    { edit: { type: 'updateSection', propertyId, itemId: rules.id, values: { items } } },
    {
      edit: {
        type: 'updatePhoto',
        propertyId,
        itemId: photoId,
        values: { caption: 'The kitchen' },
      },
    },
    { edit: { type: 'reorderPlaces', propertyId, orderedIds: [] } },
  ];
}

async function buildRejectedEdits(property: PropertyDriver): Promise<StoredEdit[]> {
  const propertyId = property.id;
  const checkout = await property.getSection('checkout');
  const place = { name: 'Café da Maré', category: 'restaurant', lat: 37.1, lng: -8.67 } as const;
  return [
    {
      edit: {
        type: 'createSection',
        propertyId,
        values: {
          id: randomUUID(),
          title: 'Parking',
          body: 'The space by the blue gate is yours.',
        },
      },
      rejection: { code: 'section_limit_reached', fieldErrors: [] },
    },
    {
      edit: {
        type: 'setTranslation',
        propertyId,
        itemId: checkout.id,
        lang: 'nl',
        values: { body: 'Vertrek vóór 11:00.' },
      },
      rejection: { code: 'superseded', fieldErrors: [] },
    },
    {
      edit: {
        type: 'createPlace',
        propertyId: randomUUID(),
        values: { id: randomUUID(), hostNote: 'Ask for the orange cake.', ...place },
      },
      rejection: { code: 'not_found', fieldErrors: [] },
    },
  ];
}

test('waiting edits', async ({ phone, property }) => {
  await storeEdits(phone, property, await buildWaitingEdits(property));
  const failure = { status: 503, code: 'service_unavailable' } as const;
  const stopFailing = await refuseRequests(phone, 'PATCH', EDIT_URL, failure);
  const release = await holdRequests(phone, 'PATCH', EDIT_URL);
  await phone.openProperty(property);
  await phone.setOffline(true);
  await expect(phone.getByText('4 edits are waiting')).toBeVisible();
  await captureScreen(phone, 'sync/dashboard-offline');

  await phone.tap(/4 edits are waiting/);
  await expect(phone.getByText('sardinha-2027')).toBeVisible();
  await captureScreen(phone, 'sync/waiting-offline');

  await phone.setOffline(false);
  release();
  await expect(phone.getByText('we keep trying')).toBeVisible();
  await captureScreen(phone, 'sync/server-failing');

  await expect(phone.getByText('This edit keeps failing')).toBeVisible();
  await captureScreen(phone, 'sync/blocked');

  await stopFailing();
  await phone.tap('Send now');
  await expect(phone.getByText('Everything is synced')).toBeVisible();
  await captureScreen(phone, 'sync/empty');
});

test('rejected edits', async ({ phone, property }) => {
  await storeEdits(phone, property, await buildRejectedEdits(property));
  await phone.openProperty(property);
  await expect(phone.getByText("3 edits couldn't be saved")).toBeVisible();
  await captureScreen(phone, 'sync/dashboard-rejected');

  await phone.tap(/3 edits couldn't be saved/);
  await expect(phone.getByText('Deleted property')).toBeVisible();
  await captureScreen(phone, 'sync/rejected');

  await phone.tap('Discard: Parking');
  await expect(phone.getByText('Discard this edit?')).toBeVisible();
  await captureScreen(phone, 'sync/discard');
});

test('every kind of edit on a small German phone', async ({ createPhone, host }) => {
  const property = await host.createProperty({ name: LONGEST_PROPERTY_NAME });
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  const [waitingEdit] = await buildWaitingEdits(property);
  const [rejectedEdit] = await buildRejectedEdits(property);
  await storeEdits(phone, property, [rejectedEdit, waitingEdit]);
  await holdRequests(phone, 'PATCH', EDIT_URL);
  await phone.openProperty(property);
  await phone.setOffline(true);

  await phone.tap(/offline/);
  await expect(phone.getByText('Nicht gespeichert')).toBeVisible();
  await captureScreen(phone, 'sync/edits-de-320');
});

test('an edit that this version cannot read', async ({ host, phone, property }) => {
  const [waitingEdit] = await buildWaitingEdits(property);
  await storeEdits(phone, property, [{ ...waitingEdit, formatVersion: 2 }]);
  await phone.signIn(host.credentials);

  await phone.page.getByRole('tab', { name: 'Account' }).click();
  await phone.tap('Unsynced edits');
  await expect(phone.getByText("can't read 1 stored edit")).toBeVisible();
  await captureScreen(phone, 'sync/unreadable');
});
