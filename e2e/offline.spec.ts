import { HostDriver } from '../dev/api-driver';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { refuseRequests } from './support/scenarios';

const CHECKOUT_TEXT = 'Leave the keys on the table.';

async function saveCheckoutMessage(phone: Phone, message: string) {
  await phone.tap('Check-out');
  await phone.getField('Message').fill(message);
  await phone.tap('Save');
}

async function waitUntilQueued(phone: Phone) {
  await expect(phone.getByText('1 edit is waiting')).toBeVisible();
}

test('acceptance check 9: an offline edit of House rules is Unsynced until the connection returns', async ({
  phone,
  property,
  tv,
}) => {
  await tv.pairWith(property);
  await phone.openProperty(property);
  await phone.tap('House rules');
  await phone.setOffline(true);

  await phone.tap('Add a rule');
  await phone.getField('Rule').fill('No shoes on the sofa.');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Add' }).click();
  await phone.tap('Save');
  await waitUntilQueued(phone);
  await phone.tap('Back');
  const rulesTile = phone.page.getByRole('button', { name: /^House rules/ });
  await expect(rulesTile).toContainText('Unsynced');
  expect((await property.getSection('rules')).items).toEqual([]);

  await phone.setOffline(false);

  await expect(rulesTile).not.toContainText('Unsynced');
  await expect(tv.page.getByText('House rules')).toBeVisible();
  expect((await property.getSection('rules')).items).toEqual(['No shoes on the sofa.']);
});

test('an offline edit marks its property card as Unsynced', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.setOffline(true);
  await saveCheckoutMessage(phone, CHECKOUT_TEXT);
  await waitUntilQueued(phone);

  await phone.tap('Back');
  await phone.tap('Back');

  await expect(phone.page.getByRole('button', { name: /^Casa Azul/ })).toContainText('Unsynced');
});

test('Preview shows an offline edit instead of its outdated translation', async ({
  phone,
  property,
}) => {
  await property.updateSection('checkout', { body: 'Old instructions.' });
  await expect
    .poll(async () => (await property.getSection('checkout')).translations.de?.state)
    .toBe('done');
  await phone.openProperty(property);
  await phone.setOffline(true);
  await saveCheckoutMessage(phone, CHECKOUT_TEXT);
  await waitUntilQueued(phone);

  await phone.tap('Preview');
  await phone.page.getByRole('radio', { name: /^Deutsch/ }).click();

  await expect(phone.getByText(CHECKOUT_TEXT)).toBeVisible();
  await expect(phone.getByText('Old instructions.')).toBeHidden();
});

test('an unreachable server counts as offline, and the app recovers by itself', async ({
  phone,
  property,
  server,
}) => {
  await phone.openProperty(property);
  await server.stop();

  await saveCheckoutMessage(phone, CHECKOUT_TEXT);
  await waitUntilQueued(phone);
  await server.start();

  await expect(phone.getByText("You're offline")).toBeHidden({ timeout: 20_000 });
  await expect.poll(async () => (await property.getSection('checkout')).body).toBe(CHECKOUT_TEXT);
});

test('two phones edit different fields of one section, and both edits are kept', async ({
  createPhone,
  property,
}) => {
  const [offlinePhone, onlinePhone] = await Promise.all([createPhone(), createPhone()]);
  await Promise.all([offlinePhone.openProperty(property), onlinePhone.openProperty(property)]);
  await offlinePhone.setOffline(true);
  await saveCheckoutMessage(offlinePhone, CHECKOUT_TEXT);
  await waitUntilQueued(offlinePhone);

  await onlinePhone.tap('Check-out');
  await onlinePhone.getField('Title').fill('Before you leave');
  await onlinePhone.tap('Save');
  await expect
    .poll(async () => (await property.getSection('checkout')).title)
    .toBe('Before you leave');
  await offlinePhone.setOffline(false);

  for (const phone of [offlinePhone, onlinePhone]) {
    await expect(phone.getField('Title')).toHaveValue('Before you leave');
    await expect(phone.getField('Message')).toHaveValue(CHECKOUT_TEXT);
  }
});

test('text in an open editor survives a change from another phone', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Check-out');
  await phone.getField('Message').fill(CHECKOUT_TEXT);

  await property.updateSection('checkout', { title: 'Before you leave', body: 'Other text.' });

  await expect(phone.getField('Title')).toHaveValue('Before you leave');
  await expect(phone.getField('Message')).toHaveValue(CHECKOUT_TEXT);
});

test('text in an open editor survives a 401', async ({ host, phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Check-out');
  await phone.getField('Message').fill(CHECKOUT_TEXT);

  const stopRefusing = await refuseRequests(phone, 'GET', '**/v1/properties/*', {
    status: 401,
    code: 'invalid_token',
  });
  // The change event makes the app fetch the guide, which meets the 401.
  await property.createPlace();
  await expect(phone.getField('Message')).toBeHidden();
  await stopRefusing();
  await phone.signIn(host.credentials);

  await expect(phone.getField('Message')).toHaveValue(CHECKOUT_TEXT);
});

test.describe('after a restart with a waiting edit', () => {
  test.beforeEach(async ({ phone, property }) => {
    await phone.openProperty(property);
    const stopRefusing = await refuseRequests(phone, 'PATCH', '**/sections/*', {
      status: 503,
      code: 'service_unavailable',
    });
    await saveCheckoutMessage(phone, CHECKOUT_TEXT);
    await expect(phone.getByText('Saved on this phone').first()).toBeVisible();
    await phone.launch();
    await stopRefusing();
  });

  test('the edit is sent when its host signs in', async ({ host, phone, property }) => {
    await phone.signIn(host.credentials);

    await expect.poll(async () => (await property.getSection('checkout')).body).toBe(CHECKOUT_TEXT);
  });

  test('another account neither sees nor sends it', async ({ phone, server }) => {
    const methods: string[] = [];
    phone.page.on('request', (request) => methods.push(request.method()));

    await phone.signIn((await HostDriver.signUp(server.url)).credentials);
    await phone.page.getByRole('tab', { name: 'Account' }).click();
    await phone.tap('Unsynced edits');

    await expect(phone.getByText('Everything is synced')).toBeVisible();
    expect(methods).not.toContain('PATCH');
  });
});
