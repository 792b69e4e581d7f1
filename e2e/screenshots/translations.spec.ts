import { sendControlRequest, type PropertyDriver } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE, type Phone } from '../support/phone';

const KEY_SENTENCE = 'and put the keys back in the box. The code is 4821#.';

/** Leaves German source-changed with an outdated time, Italian manual and Portuguese failed. */
async function arrangeCheckout(property: PropertyDriver) {
  const failure = { failure: 'permanent', failingLangs: ['pt'] };
  await sendControlRequest(property.host.serverUrl, 'PUT', '/dev/translator', failure);
  const { id } = await property.getSection('checkout');
  await property.updateSection('checkout', { body: `Please leave by 10:00 ${KEY_SENTENCE}` });
  await property.setTranslation(id, 'de', {
    body: 'Bitte reist bis 10:00 Uhr ab und legt die Schlüssel zurück in die Box. Der Code ist 4821#.',
  });
  await property.updateSection('checkout', { body: `Please leave by 11:00 ${KEY_SENTENCE}` });
  await property.setTranslation(id, 'it', {
    body: 'Partite entro le 11:00 e rimettete le chiavi nella cassetta. Il codice è 4821#.',
  });
}

async function showLanguage(phone: Phone, tabName: string) {
  await phone.page.getByRole('tab', { name: tabName }).click();
  await phone.page
    .getByRole('tablist')
    .evaluate((tabList) => tabList.scrollIntoView({ block: 'start' }));
}

test('language strip', async ({ phone, property, server }) => {
  await arrangeCheckout(property);
  await phone.openProperty(property);
  await phone.tap('Check-out,');
  for (const [tabName, name] of [
    ['German: Source changed', 'source-changed'],
    ['French: Translated', 'done'],
    ['Portuguese: Failed', 'failed'],
    ['Italian: Your text', 'manual'],
  ]) {
    await showLanguage(phone, tabName);
    await captureScreen(phone, `translations/strip-${name}`);
  }

  await phone.tap('Translate again');
  await expect(phone.getByText('Replace your text?')).toBeVisible();
  await captureScreen(phone, 'translations/translate-again');

  await sendControlRequest(server.url, 'PUT', '/dev/translator', { delaySeconds: 8 });
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Translate again' }).click();
  await showLanguage(phone, 'Italian: Translating');
  await captureScreen(phone, 'translations/strip-pending');

  await phone.setOffline(true);
  await showLanguage(phone, 'Portuguese: Failed');
  await expect(phone.getByText('Translation needs a connection')).toBeVisible();
  await captureScreen(phone, 'translations/strip-offline');
});

test('translation of house rules', async ({ phone, property }) => {
  const items = ['No smoking indoors.', 'Quiet from 22:00.', 'Shoes off, please.', 'No parties.'];
  await property.updateSection('rules', { items });
  await phone.openProperty(property);
  await phone.tap('House rules,');
  await showLanguage(phone, 'French: Translated');
  await captureScreen(phone, 'translations/strip-rules');

  await phone.tap('Edit');
  await phone.getField('Rule 1').fill('Merci de ne pas fumer.');
  await captureScreen(phone, 'translations/editor-rules');
});

test('list of translations to check', async ({ phone, property, server }) => {
  await arrangeCheckout(property);
  await property.createPlace({ hostNote: 'Go at low tide.' });
  await phone.openProperty(property);
  await phone.tap('3 translations to check');
  await expect(phone.getByText('Secret cove')).toBeVisible();
  await captureScreen(phone, 'translations/list');

  await sendControlRequest(server.url, 'PUT', '/dev/translator', {});
  await phone.tap('Retry all');
  await phone.tap('Keep mine');
  await expect(phone.getByText('Nothing to check')).toBeVisible();
  await captureScreen(phone, 'translations/list-empty');
});

test('translations in German', async ({ createPhone, property }) => {
  await arrangeCheckout(property);
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.openProperty(property);
  await phone.tap('2 Übersetzungen prüfen');
  await expect(phone.getByText('Original geändert')).toBeVisible();
  await captureScreen(phone, 'translations/list-de-320');

  await phone.tap('Bearbeiten');
  await expect(phone.getField('Text')).toBeVisible();
  await captureScreen(phone, 'translations/editor-de-320');

  await phone.tap('Zurück');
  await phone.tap('Zurück');
  await phone.tap('Abreise,');
  await showLanguage(phone, 'Deutsch: Original geändert');
  await captureScreen(phone, 'translations/strip-de-320');
});
