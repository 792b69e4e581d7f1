import type { HostGuide } from '@porchlight/api-client';
import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import type { HeadlessPhone } from '@/test-support/headless-phone';

import { getSamplePicturePath } from '../../../../../dev/api-driver';
import type { Edit } from '../edit';

const COLLECTIONS_BY_ENTITY = {
  Section: 'sections',
  Place: 'places',
  Photo: 'photos',
  Occasion: 'occasions',
};

const text = fc.constantFrom(
  '',
  'Bins go out on Monday.',
  'Gate code 7391#',
  'Gate code 2468#',
  'Café 🏊',
);
const title = fc.constantFrom('Parking', 'Heating', 'Pool at 10:00', '<b>{{name}}</b>');
const role = fc.constantFrom('welcome', 'slideshow', 'none');
const category = fc.constantFrom('restaurant', 'park', 'other');
/** Picks one of the items that exist when the edit is made. */
const index = fc.nat();

function definePatch(fields: Record<string, fc.Arbitrary<unknown>>) {
  return fc.record(fields, { requiredKeys: [] });
}

function defineStep(type: Edit['type'], values: fc.Arbitrary<object> = fc.constant({})) {
  return fc.record({ type: fc.constant(type), index, values });
}

/** An edit without ids, so that the same steps can be played against several properties. */
export const editStep = fc.oneof(
  defineStep('updateProperty', definePatch({ name: title, coverPhotoId: index })),
  defineStep('updateProperty', fc.record({ sourceLang: fc.constantFrom('en', 'pt') })),
  defineStep('createSection', fc.record({ title, body: text })),
  defineStep('updateSection', definePatch({ title, body: text, visible: fc.boolean() })),
  defineStep('updateSection', fc.record({ body: text })),
  defineStep('deleteSection'),
  defineStep('reorderSections'),
  defineStep(
    'createPlace',
    fc.record({
      name: title,
      category,
      hostNote: text,
      lat: fc.constant(37),
      lng: fc.constant(-8),
    }),
  ),
  defineStep('updatePlace', definePatch({ category, hostNote: text, photoId: index })),
  defineStep('deletePlace'),
  defineStep('reorderPlaces'),
  defineStep('createPhoto', fc.record({ caption: text, role })),
  defineStep('updatePhoto', definePatch({ caption: text, role })),
  defineStep('deletePhoto'),
  defineStep(
    'createOccasion',
    fc.record({
      title,
      type: fc.constant('birthday'),
      startAt: fc.constant('2099-05-01T10:00:00Z'),
      endAt: fc.constant('2099-05-02T10:00:00Z'),
    }),
  ),
  defineStep('updateOccasion', definePatch({ title, message: text, photoId: index })),
  defineStep('deleteOccasion'),
  defineStep('setTranslation', fc.constant({ title: 'Von Hand', body: 'Von Hand' })),
  defineStep('clearTranslation'),
);

/** An edit that the server always refuses. */
export const invalidEditStep = fc
  .constantFrom('createSection', 'updateSection')
  .chain((type) => defineStep(type, fc.constant({ title: 'x'.repeat(81) })));

/** Turns steps into edits of one property, and names its items by their order of creation. */
export class EditScript {
  private readonly allIds: string[];
  private readonly liveIds: Record<string, string[]> = {
    sections: [],
    places: [],
    photos: [],
    occasions: [],
  };
  private readonly propertyId: string;
  private readonly welcomeId: string;

  constructor(emptyGuide: HostGuide) {
    this.propertyId = emptyGuide.property.id;
    this.welcomeId = emptyGuide.sections[0].id;
    this.allIds = [this.propertyId, ...emptyGuide.sections.map(({ id }) => id)];
  }

  async enqueueStep({ editQueue }: HeadlessPhone, step) {
    const edit = { propertyId: this.propertyId, ...this.buildEdit(step) };
    await (edit.type === 'createPhoto'
      ? editQueue.enqueuePhoto(edit.propertyId, edit.values, getSamplePicturePath('kitchen'))
      : editQueue.enqueueEdit(edit));
  }

  /** Leaves out what differs between two runs: ids, times, and the progress of machine translation. */
  normalizeGuide(guide: HostGuide) {
    const occasions = [...guide.occasions].sort(
      (first, second) => this.allIds.indexOf(first.id) - this.allIds.indexOf(second.id),
    );
    const json = JSON.stringify({ ...guide, occasions }, (key, value) => {
      if (['createdAt', 'updatedAt', 'contentVersion'].includes(key)) return undefined;
      if (value?.state && value.state !== 'manual') return 'automatic';
      return this.allIds.includes(value) ? `id-${this.allIds.indexOf(value)}` : value;
    });
    return JSON.parse(json);
  }

  private pickId(collection: string, index: number) {
    const ids = this.liveIds[collection];
    return ids[index % ids.length] ?? null;
  }

  private buildEdit({ type, index, values: stepValues }) {
    const [, verb, entity] = /^([a-z]+)(\w+?)s?$/.exec(type);
    const collection = COLLECTIONS_BY_ENTITY[entity];
    const values = { ...stepValues };
    for (const field of ['photoId', 'coverPhotoId'].filter((name) => name in values)) {
      values[field] = this.pickId('photos', values[field]);
    }

    if (entity === 'Property') return { type, values };
    if (entity === 'Translation') {
      return { type, itemId: this.pickId('sections', index) ?? this.welcomeId, lang: 'de', values };
    }
    const ids = this.liveIds[collection];
    if (verb === 'create') {
      const id = randomUUID();
      this.allIds.push(id);
      ids.push(id);
      return { type, values: { id, ...values } };
    }
    if (verb === 'reorder')
      return { type, orderedIds: ids.slice(index % (ids.length + 1)).reverse() };

    const itemId = this.pickId(collection, index);
    if (itemId === null) {
      return {
        type: 'updateSection',
        itemId: this.welcomeId,
        values: { body: `Welcome ${index}` },
      };
    }
    if (verb === 'delete') ids.splice(ids.indexOf(itemId), 1);
    return { type, itemId, values };
  }
}
