import type { SectionUpdate } from '@porchlight/api-client';
import { randomUUID } from 'node:crypto';

import { HeadlessPhone } from '@/test-support/headless-phone';
import { signUpHost } from '@/test-support/test-network';

import { getSamplePicturePath } from '../../../../../dev/api-driver';

/** The server refuses a title of this length. */
export const OVERLONG_TITLE = 'x'.repeat(81);

/** A new host with one property, signed in on a headless phone. */
export async function setUpPhone() {
  const host = await signUpHost();
  const property = await host.createProperty();
  const propertyId = property.id;
  const { id: checkoutId } = await property.getSection('checkout');
  const phone = await HeadlessPhone.signIn(host);
  await phone.services.guideCache.refreshGuide(propertyId);

  function buildCheckoutEdit(values: SectionUpdate) {
    return { type: 'updateSection', propertyId, itemId: checkoutId, values } as const;
  }

  return {
    host,
    property,
    propertyId,
    phone,
    buildCheckoutEdit,
    editCheckout: (values: SectionUpdate) => phone.editQueue.enqueueEdit(buildCheckoutEdit(values)),
    async enqueueSamplePhoto() {
      const values = { id: randomUUID(), caption: 'Kitchen', role: 'slideshow' } as const;
      await phone.editQueue.enqueuePhoto(propertyId, values, getSamplePicturePath('kitchen'));
      return values.id;
    },
  };
}

/** Stops the clock, so that no timeout or backoff ends unless the test advances it. */
export function freezeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
}
