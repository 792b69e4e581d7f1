import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { HeadlessPhone } from '@/test-support/headless-phone';
import { signUpHost } from '@/test-support/test-network';

import { applyPendingEdits, applyPendingPropertyEdits } from './apply-pending-edits';
import { selectPendingGuide } from './select-pending-guide';
import { getAreaSyncStatuses } from './sync-status';
import { EditScript, editStep } from './test-support/random-edits';

const REJECTION = { code: 'validation_failed', fieldErrors: [] };

/** Its check-out text has a manual German translation and five finished machine translations. */
let guide;
let checkoutId;
let photoId;

beforeAll(async () => {
  const host = await signUpHost();
  const property = await host.createProperty();
  photoId = await property.createPhoto();
  await property.updateSection('checkout', { body: 'Leave by 10:00.' });
  checkoutId = (await property.getSection('checkout')).id;
  await host.api.PATCH('/v1/properties/{propertyId}', {
    params: property.params,
    body: { coverPhotoId: photoId },
  });
  await host.api.PUT('/v1/properties/{propertyId}/translations/{entityId}/{lang}', {
    params: { path: { propertyId: property.id, entityId: checkoutId, lang: 'de' } },
    body: { body: 'Abreise bis 10:00.' },
  });
  await waitFor(async () => {
    guide = await property.getGuide();
    expect(JSON.stringify(guide)).not.toContain('pending');
  });
});

function buildQueuedEdit(edit, rejection = null) {
  const createdAt = '2027-05-01T10:00:00Z';
  return {
    id: 'edit',
    sequence: 1,
    createdAt,
    edit: { propertyId: guide.property.id, ...edit },
    rejection,
  };
}

function buildCheckoutEdit(values, rejection = null) {
  return buildQueuedEdit({ type: 'updateSection', itemId: checkoutId, values }, rejection);
}

function getCheckoutTranslations(edit) {
  return applyPendingEdits(guide, [edit]).sections.find(({ id }) => id === checkoutId).translations;
}

test('a text edit makes machine translations pending and drops their text', () => {
  const { fr } = getCheckoutTranslations(buildCheckoutEdit({ body: 'Please leave by 10:00.' }));

  expect(fr).toMatchObject({ state: 'pending', body: '' });
});

test('hiding a section does not change its translations', () => {
  const { fr } = getCheckoutTranslations(buildCheckoutEdit({ visible: false }));

  expect(fr.state).toBe('done');
});

test('a reworded source keeps the manual text and flags it', () => {
  const { de } = getCheckoutTranslations(buildCheckoutEdit({ body: 'Please leave by 10:00.' }));

  expect(de).toMatchObject({
    body: 'Abreise bis 10:00.',
    isSourceChanged: true,
    hasOutdatedValues: false,
  });
});

test('a changed time marks the manual text as having outdated values', () => {
  const { de } = getCheckoutTranslations(buildCheckoutEdit({ body: 'Leave by 11:00.' }));

  expect(de.hasOutdatedValues).toBe(true);
});

test('a new source language makes the previous one a pending target', () => {
  const translations = getCheckoutTranslations(
    buildQueuedEdit({ type: 'updateProperty', values: { sourceLang: 'pt' } }),
  );

  expect(translations).not.toHaveProperty('pt');
  expect(translations.en.state).toBe('pending');
});

test('a rejected edit is not applied', () => {
  expect(applyPendingEdits(guide, [buildCheckoutEdit({ body: 'Refused' }, REJECTION)])).toBe(guide);
});

test('a create that the guide already has is not added twice', () => {
  const create = buildQueuedEdit({
    type: 'createPhoto',
    values: { id: photoId, caption: '', role: 'none' },
  });

  expect(applyPendingEdits(guide, [create]).photos).toHaveLength(1);
});

test('the memoized guide follows a queue that grows and shrinks', () => {
  const [first, second] = [buildCheckoutEdit({ title: 'Bye' }), buildCheckoutEdit({ body: 'Go' })];
  const queues = [[first], [first, second], [second], []];

  const guides = queues.map((edits) => selectPendingGuide(guide, edits));

  expect(guides).toEqual(queues.map((edits) => applyPendingEdits(guide, edits)));
});

test('deleting the cover photo clears it in the properties list', () => {
  const deletion = buildQueuedEdit({ type: 'deletePhoto', itemId: photoId });

  expect(applyPendingPropertyEdits([guide.property], [deletion])).toMatchObject([
    { coverPhotoId: null },
  ]);
});

test("a translation edit marks its item's tile, and no other", () => {
  const statuses = getAreaSyncStatuses(guide, [
    buildQueuedEdit({ type: 'clearTranslation', itemId: checkoutId, lang: 'de' }),
  ]);

  expect(Object.entries(statuses).filter(([, status]) => status !== 'synced')).toEqual([
    ['checkout', 'unsynced'],
  ]);
});

test('a tile with a rejected and a waiting edit has the status rejected', () => {
  const edits = [
    buildCheckoutEdit({ body: 'Refused' }, REJECTION),
    buildCheckoutEdit({ visible: false }),
  ];

  expect(getAreaSyncStatuses(guide, edits).checkout).toBe('rejected');
});

test('applyPendingEdits predicts the guide that the server ends with', async () => {
  const host = await signUpHost();
  const phone = await HeadlessPhone.signIn(host);

  const invariant = fc.asyncProperty(
    fc.array(editStep, { minLength: 40, maxLength: 40 }),
    async (steps) => {
      const property = await host.createProperty();
      const script = new EditScript(await property.getGuide());
      await phone.services.guideCache.refreshGuide(property.id);
      await phone.services.guideCache.refreshAll();
      phone.setOnline(false);
      for (const step of steps) {
        await script.enqueueStep(phone, step);
      }
      const predicted = script.normalizeGuide(phone.getGuide(property.id));

      phone.setOnline(true);
      await phone.waitUntilSent();

      expect(script.normalizeGuide(await property.getGuide())).toEqual(predicted);
    },
  );

  await fc.assert(invariant, {
    seed: 1,
    numRuns: 3,
    endOnFailure: true,
  });
});
