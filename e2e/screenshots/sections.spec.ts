import { DEMO_CREDENTIALS } from '../../dev/api-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { SMALL_GERMAN_PHONE } from '../support/phone';
import { repeatToLength } from '../support/scenarios';

const LONGEST_TITLE =
  'Hinweise zur Mülltrennung, Wertstoffsammlung und Sperrmüllentsorgung im Innenhof';
const GERMAN_SENTENCE =
  'Bitte schließt bei Sturmwarnung die Dachterrassentür und fahrt die Sonnenschutzmarkise ein. ';

test('editors of a complete guide', async ({ phone }) => {
  await phone.signIn(DEMO_CREDENTIALS);
  await phone.tap('Casa do Farol');
  for (const [tile, name] of [
    ['Welcome', 'welcome'],
    ['Wi-Fi', 'wifi'],
    ['House rules', 'rules'],
    ['Check-out', 'checkout'],
    ['Custom sections', 'custom-list'],
  ]) {
    await phone.tap(`${tile},`);
    await expect(phone.page.getByRole('heading', { name: tile, exact: true })).toBeVisible();
    await captureScreen(phone, `sections/${name}`);
    await phone.tap('Back');
  }

  await phone.tap('Custom sections,');
  await phone.tap(/^The house/);
  await expect(phone.getField('Message')).toBeVisible();
  await captureScreen(phone, 'sections/custom-editor');
});

test('welcome templates', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Welcome,');
  await expect(phone.getField('Message')).toBeVisible();
  await captureScreen(phone, 'sections/welcome-empty');

  await phone.tap('Personal');
  await phone.tap('Save');
  await expect(phone.getByText('Fill in or remove [your name].')).toBeVisible();
  await captureScreen(phone, 'sections/welcome-blank-error');

  await phone.getField('Message').fill('Hello from the top floor!');
  await phone.tap('Warm');
  await expect(phone.getByText('Replace your text?')).toBeVisible();
  await captureScreen(phone, 'sections/welcome-replace');
});

test('check-out from suggestions', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Check-out,');
  await expect(phone.getField('Message')).toBeVisible();
  await captureScreen(phone, 'sections/checkout-empty');

  await phone.tap('Dishes');
  await phone.tap('Windows');
  await captureScreen(phone, 'sections/checkout-steps');
});

test('Wi-Fi validation', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Wi-Fi,');
  await expect(phone.getField('Network name')).toBeVisible();
  await captureScreen(phone, 'sections/wifi-empty');

  await phone.getField('Network name').fill('Casa Azul ');
  await phone.getField('Password').fill('x'.repeat(64));
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'sections/wifi-warnings');
});

test('house rules from suggestions', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('House rules,');
  await expect(phone.getByText('0 of 50')).toBeVisible();
  await captureScreen(phone, 'sections/rules-empty');

  await phone.tap('No smoking');
  await phone.tap('Quiet nights');
  await phone.tap('Rule 2');
  await expect(phone.getField('Rule')).toBeVisible();
  await captureScreen(phone, 'sections/rules-edit');
});

test('custom sections', async ({ phone, property }) => {
  await phone.openProperty(property);
  await phone.tap('Custom sections,');
  await expect(phone.getByText('What do guests ask?')).toBeVisible();
  await captureScreen(phone, 'sections/custom-list-empty');

  await phone.tap('Add a section');
  await phone.tap('Parking');
  await captureScreen(phone, 'sections/custom-template');

  await phone.getField('Message').fill('Park behind the house, beside the lemon tree.');
  await phone.setOffline(true);
  await phone.tap('Save');
  await expect(phone.getByText(/^Unsynced$/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Options for Parking');
  await captureScreen(phone, 'sections/custom-menu');

  await phone.tap('Hide from guests');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await captureScreen(phone, 'sections/custom-list-unsynced');

  await phone.tap('Options for Parking');
  await phone.tap('Delete section');
  await expect(phone.getByText('Delete “Parking”?')).toBeVisible();
  await captureScreen(phone, 'sections/custom-delete');
});

test('longest texts and limits in German', async ({ createPhone, host }) => {
  const property = await host.createProperty({ sourceLang: 'de' });
  const title = LONGEST_TITLE;
  const items = Array.from({ length: 50 }, (_, index) => `Regel Nummer ${index + 1}`);
  await property.updateSection('rules', {
    items: [repeatToLength(GERMAN_SENTENCE, 300), ...items.slice(1)],
  });
  const body = repeatToLength(GERMAN_SENTENCE, 4000);
  await property.updateSection('welcome', { title, body });
  await property.updateSection('checkout', { title, body });
  await property.updateSection('wifi', { wifiSsid: 'W'.repeat(32), wifiPassword: 'm'.repeat(63) });
  for (let index = 0; index < 50; index += 1) {
    await property.createSection({
      title,
      body: repeatToLength(GERMAN_SENTENCE, 200),
      visible: index > 0,
    });
  }
  const phone = await createPhone(SMALL_GERMAN_PHONE);
  await phone.openProperty(property);

  for (const [tile, name] of [
    ['Begrüßung', 'welcome'],
    ['WLAN', 'wifi'],
    ['Abreise', 'checkout'],
    ['Eigene Abschnitte', 'custom-list-limit'],
  ]) {
    await phone.tap(`${tile},`);
    await expect(phone.page.getByRole('heading', { name: tile, exact: true })).toBeVisible();
    await captureScreen(phone, `sections/${name}-de-320`);
    await phone.tap('Zurück');
  }

  await phone.tap('Eigene Abschnitte,');
  await phone.getByText(title).first().click();
  await expect(phone.getField('Titel')).toBeVisible();
  await captureScreen(phone, 'sections/custom-editor-de-320');
  await phone.tap('Zurück');
  await phone.tap('Zurück');

  await phone.tap('Hausregeln,');
  await expect(phone.getByText('50 von 50')).toBeVisible();
  await captureScreen(phone, 'sections/rules-de-320');
  await expect(async () => {
    await phone.getByText('Mehr als 50 Regeln').scrollIntoViewIfNeeded();
    await expect(phone.getByText('Regel Nummer 50')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(phone, 'sections/rules-limit-de-320');
});
