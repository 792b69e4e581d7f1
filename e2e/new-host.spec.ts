import { createCredentials } from '../dev/api-driver';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { chooseFromLibrary, readSampleFile } from './support/test-images';

const RULE_SUGGESTIONS = ['No smoking', 'No parties', 'Quiet nights', 'No pets', 'Shoes off'];
const PLACE_NAMES = ['Café da Maré', 'Praia Escondida', 'Farol Velho'];

async function saveAndGoBack(phone: Phone) {
  await phone.tap('Save');
  await expect(phone.page.getByRole('button', { name: 'Save', exact: true })).toBeEnabled();
  await phone.tap('Back');
}

test('a new host follows the checklist from sign-up to a full guide on the TV', async ({
  phone,
  tv,
}) => {
  test.slow();
  const { email, password } = createCredentials();
  await tv.launch();

  await test.step('sign up and add a property', async () => {
    await phone.tap('Create an account');
    await phone.getField('E-mail').fill(email);
    await phone.getField('Password').fill(password);
    await phone.tap('Create account');
    await phone.tap('Add a property');
    await phone.getField('Name').fill('Casa Nova');
    await phone.tap('City');
    await phone.getField('Search for a city').fill('Lagos');
    await phone.tap(/^Lagos.*Portugal/);
    await phone.tap('Save');
  });

  await test.step('pair the TV', async () => {
    await phone.tap('Pair your TV');
    await phone.getField('Pair code').fill(await tv.readPairCode());
    await phone.tap('Pair TV');
    await expect(phone.getByText('Online · Synced')).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('fill in the four sections', async () => {
    await phone.tap('Share the Wi-Fi');
    await phone.getField('Network name').fill('CasaNova');
    await phone.getField('Password').fill('sardinha-2027');
    await saveAndGoBack(phone);

    await phone.tap('Write a welcome');
    await phone.tap('Warm');
    await saveAndGoBack(phone);

    await phone.tap('Set your house rules');
    for (const suggestion of RULE_SUGGESTIONS) await phone.tap(suggestion);
    await saveAndGoBack(phone);

    await phone.tap('Explain check-out');
    await phone.getField('Message').fill('Please leave by 11:00.');
    await phone.tap('Dishes');
    await saveAndGoBack(phone);
  });

  await test.step('add three places and a photo', async () => {
    await phone.tap('Recommend a place');
    await phone.tap('Add a place');
    for (const name of PLACE_NAMES) {
      await phone.getField('Search for a place').fill(name);
      await phone.tap(`Add ${name}`);
      await expect(phone.page.getByRole('button', { name })).toContainText(['In your guide']);
    }
    await phone.tap('Back');
    await phone.tap('Back');

    await phone.tap('Upload a photo');
    await phone.tap('Add photos');
    await chooseFromLibrary(phone, [readSampleFile('kitchen')]);
    await expect(phone.getByText('1 of 40 photos')).toBeVisible();
    await phone.tap('Back');
  });

  await expect(phone.getByText('Online · Synced')).toBeVisible();
  await expect(phone.getByText('Get ready for guests')).toBeHidden();
  await expect(tv.getHeading('Welcome to Lagos')).toBeVisible();
  await expect(tv.page.getByText('sardinha-2027')).toBeVisible();

  for (const [page, expectedText] of [
    ['House rules', 'Please take your shoes off at the door.'],
    ['Check-out', 'Wash any dishes you used.'],
    ['Nearby', 'Praia Escondida'],
  ]) {
    await tv.pressButton(page);
    await expect(tv.page.getByText(expectedText)).toBeVisible();
    await tv.pressKeys('Escape');
  }
  await tv.pressButton('Photos');
  await expect(tv.page.locator('img').last()).toHaveJSProperty('naturalWidth', 1920);
});
