import { mkdir } from 'node:fs/promises';

import { DEMO_CREDENTIALS, HostDriver } from '../dev/api-driver';
import { findChromium } from '../dev/processes/chromium';
import {
  startLibreTranslateStandIn,
  startPhotonStandIn,
  startProductionServer,
  startSmtpListener,
  TRANSLATOR_API_KEY,
} from '../dev/processes/production-services';
import { test as base, expect } from './support/fixtures';

const CONTROL_PATH = '/dev/mail?email=mara@example.com';

const test = base.extend<{ mailMessages: string[] }>({
  mailMessages: async ({}, provide) => provide([]),

  server: async ({ mailMessages }, provide, { outputDir }) => {
    const translator = await startLibreTranslateStandIn();
    const placeProvider = await startPhotonStandIn();
    const smtp = await startSmtpListener(mailMessages);
    await mkdir(outputDir, { recursive: true });
    const server = await startProductionServer({
      PORCHLIGHT_DATABASE_URL: `sqlite:///${outputDir}/porchlight.sqlite3`,
      PORCHLIGHT_TRANSLATOR_URL: translator.url,
      PORCHLIGHT_TRANSLATOR_API_KEY: TRANSLATOR_API_KEY,
      PORCHLIGHT_PLACES_URL: placeProvider.url,
      PORCHLIGHT_SMTP_URL: smtp.url,
    });
    await provide(server);
    await server.stop();
    for (const listener of [translator, placeProvider, smtp]) listener.close();
  },
});

// Production sends no CORS headers. A phone needs none, so the browser that plays it must not either.
test.use({ launchOptions: { executablePath: findChromium(), args: ['--disable-web-security'] } });

test('in production, a host resets the password by mail and a save reaches the TV', async ({
  host,
  mailMessages,
  phone,
  server,
  tv,
}) => {
  await test.step('reset the password with the mailed code', async () => {
    await phone.getField('E-mail').fill(host.credentials.email);
    await phone.tap('Forgot password?');
    await phone.tap('Send code');
    await expect.poll(() => mailMessages).toHaveLength(1);
    const [headers, ...paragraphs] = mailMessages[0].split('\r\n\r\n');
    expect(headers).toContain(`To: ${host.credentials.email}`);
    await phone.getField('Code').fill(/\b\d{8}\b/.exec(paragraphs.join('\n'))![0]);
    await phone.getField('New password').fill('a-new-password');
    await phone.tap('Save and sign in');
  });

  await test.step('add a property in a city from Photon, and pair the TV', async () => {
    await phone.tap('Add a property');
    await phone.getField('Name').fill('Casa Nova');
    await phone.tap('City');
    await phone.getField('Search for a city').fill('Lag');
    await phone.tap(/^Lagos.*Portugal/);
    await phone.tap('Save');
    await tv.launch();
    await phone.tap('Kiosk');
    await phone.getField('Pair code').fill(await tv.readPairCode());
    await phone.tap('Pair TV');
    await expect(phone.getByText('Online · Synced')).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('save a text, and read it in Dutch from LibreTranslate', async () => {
    await phone.tap('Welcome,');
    await phone.getField('Message').fill('The gate code is 7391#.');
    await phone.tap('Save');
    await expect(tv.page.getByText('The gate code is 7391#.')).toBeVisible();
    await tv.pressButton('English');
    await tv.pressButton('Nederlands');
    await expect(tv.page.getByText('(nl) The gate code is 7391#.')).toBeVisible();
  });

  expect(server.output).not.toMatch(/a-new-password|gate code|Casa Nova/);
});

test('production has neither the demo login nor the control routes', async ({ server }) => {
  await expect(HostDriver.signIn(server.url, DEMO_CREDENTIALS)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
  expect((await fetch(`${server.url}${CONTROL_PATH}`)).status).toBe(404);
});

base('the dev server has the control route that production lacks', async ({ server }) => {
  expect((await fetch(`${server.url}${CONTROL_PATH}`)).status).toBe(200);
});
