import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Page, Route } from '@playwright/test';
import type { KioskGuideDelta } from '@porchlight/api-client';

import { sendControlRequest } from '../dev/api-driver';
import { expect, test } from './support/fixtures';
import type { Tv } from './support/tv';

const MINUTE_MS = 60_000;
const KIOSK_API_PATTERN = '**/v1/kiosk/**';

function listStoredKeys(page: Page): Promise<string[]> {
  return page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('porchlight-kiosk');
        opening.onsuccess = () => {
          const request = opening.result.transaction('values').objectStore('values').getAllKeys();
          request.onsuccess = () => resolve(request.result.map(String));
        };
      }),
  );
}

function countLoadedPictures(page: Page): Promise<number> {
  return page.evaluate(() => [...document.images].filter((image) => image.naturalWidth > 0).length);
}

test.describe('pairing', () => {
  test('an expired code is replaced', async ({ tv, server }) => {
    await tv.launch();
    const pairCode = await tv.readPairCode();

    await sendControlRequest(server.url, 'POST', `/dev/pair-codes/${pairCode}/age`, {
      seconds: 601,
    });

    await expect.poll(() => tv.readPairCode()).not.toBe(pairCode);
  });

  test('the TV asks again when the response with its token is lost', async ({ tv, property }) => {
    let isTokenLost = false;
    await tv.page.route('**/v1/kiosk/token', async (route) => {
      if (isTokenLost) return route.continue();
      const response = await route.fetch();
      isTokenLost = response.status() === 200;
      return isTokenLost ? route.abort() : route.fulfill({ response });
    });

    await tv.pairWith(property);

    expect(isTokenLost).toBe(true);
  });

  test('a code that is entered during a reload still pairs', async ({ tv, property }) => {
    await tv.launch();
    const pairCode = await tv.readPairCode();
    await tv.page.goto('about:blank');

    await property.pairKiosk(pairCode);
    await tv.launch();

    await expect(tv.page.getByText(property.name)).toBeVisible();
  });

  test('unpairing erases the token, the guide and its pictures', async ({ tv, host, property }) => {
    await property.createPhoto({ role: 'welcome' });
    await tv.pairWith(property);
    await expect.poll(() => countLoadedPictures(tv.page)).toBe(1);

    await host.api.DELETE('/v1/properties/{propertyId}/kiosk', { params: property.params });
    await tv.readPairCode();

    expect(await listStoredKeys(tv.page)).toEqual(['pairing.v1']);
  });
});

test.describe('the TV stays paired through', () => {
  const serverError = { code: 'internal_error', message: 'Failure', fieldErrors: [] };
  const responses: Record<string, Parameters<Route['fulfill']>[0]> = {
    'a 500 from the API': { status: 500, json: serverError },
    "a captive portal's 200": { status: 200, contentType: 'text/html', body: '<h1>Sign in</h1>' },
    "a captive portal's 401": { status: 401, contentType: 'text/html', body: '<h1>Sign in</h1>' },
    "a captive portal's JSON": { status: 200, json: { captive: true } },
  };

  for (const [name, response] of Object.entries(responses)) {
    test(name, async ({ tv, property }) => {
      await tv.pairWith(property);
      let requestCount = 0;
      await tv.page.route(KIOSK_API_PATTERN, (route) => {
        requestCount += 1;
        return route.fulfill(response);
      });

      await tv.page.reload();
      await expect.poll(() => requestCount).toBeGreaterThan(4);
      await expect(tv.getHeading('Welcome')).toBeVisible();
      await tv.page.unroute(KIOSK_API_PATTERN);
      await property.updateSection('welcome', { title: 'Back online' });

      await expect(tv.getHeading('Back online')).toBeVisible();
    });
  }

  test('a server restart', async ({ tv, property, server }) => {
    await tv.pairWith(property);

    await server.stop();
    await server.start();
    await property.updateSection('welcome', { title: 'After the restart' });

    await expect(tv.getHeading('After the restart')).toBeVisible();
    await tv.waitUntilSynced(property);
  });
});

test('a TV without storage still shows the guide and its pictures', async ({ tv, property }) => {
  await tv.page.addInitScript(() =>
    Object.defineProperty(window, 'indexedDB', { value: undefined }),
  );
  await property.createPhoto({ role: 'welcome' });

  await tv.pairWith(property);

  await expect.poll(() => countLoadedPictures(tv.page)).toBe(1);
});

test.describe('a proxy', () => {
  test('that buffers the stream does not keep saves from the TV', async ({ tv, property }) => {
    await tv.page.route('**/v1/kiosk/changes', () => {});
    await tv.pairWith(property);

    await property.updateSection('welcome', { title: 'Polled' });

    await expect(tv.getHeading('Polled')).toBeVisible();
  });

  test('that silently drops the stream makes the TV reconnect', async ({ tv, property }) => {
    await tv.page.clock.install();
    await tv.pairWith(property);
    await tv.waitUntilSynced(property);
    const reconnection = tv.page.waitForRequest('**/v1/kiosk/changes');

    // For the TV, 41 s pass without a ping.
    await tv.page.clock.fastForward(41_000);
    await reconnection;
    await property.updateSection('welcome', { title: 'Reconnected' });

    await expect(tv.getHeading('Reconnected')).toBeVisible();
  });
});

test('the TV follows a restored backup with a lower version', async ({
  tv,
  property,
  server,
  databasePath,
}, testInfo) => {
  const databaseDirectory = path.dirname(databasePath);
  const backupDirectory = testInfo.outputPath('backup');
  await property.updateSection('welcome', { title: 'In the backup' });
  await tv.pairWith(property);
  await server.stop();
  await cp(databaseDirectory, backupDirectory, { recursive: true });
  await server.start();
  await property.updateSection('welcome', { title: 'After the backup' });
  await expect(tv.getHeading('After the backup')).toBeVisible();

  await server.stop();
  await rm(databaseDirectory, { recursive: true });
  await cp(backupDirectory, databaseDirectory, { recursive: true });
  await server.start();

  await expect(tv.getHeading('In the backup')).toBeVisible();
  await tv.waitUntilSynced(property);
});

test('a TV downloads only the saved item, also after a reload', async ({ tv, property }) => {
  await tv.pairWith(property);
  await tv.waitUntilSynced(property);
  await tv.page.reload();
  const download = tv.page.waitForResponse(
    (response) => response.url().endsWith('/guide/delta') && response.status() === 200,
  );

  await property.updateSection('wifi', { wifiSsid: 'CasaAzul' });

  const { sections } = (await (await download).json()) as KioskGuideDelta;
  expect(sections.map(({ item }) => item?.kind)).toEqual([undefined, 'wifi', undefined, undefined]);
});

test.describe('after a reload without a network', () => {
  async function reloadOffline(tv: Tv): Promise<void> {
    await tv.waitForServiceWorker();
    await tv.page.context().setOffline(true);
    await tv.page.reload();
  }

  test("the TV shows the guide in the guest's language", async ({ tv, property }) => {
    await property.updateSection('wifi', { wifiSsid: 'CasaAzul', wifiPassword: 'sardinha' });
    await tv.pairWith(property);
    await tv.pressButton('English');
    await tv.pressButton('Deutsch');

    await reloadOffline(tv);

    await expect(tv.getHeading('Willkommen')).toBeVisible();
    await expect(tv.page.getByText('sardinha')).toBeVisible();
  });

  test('the TV shows pictures that no guest had opened', async ({ tv, property }) => {
    await property.createPlace({ photoId: await property.createPhoto() });
    await property.createPlace({ photoRefs: ['cove'] });
    await tv.pairWith(property);
    await expect
      .poll(async () => (await listStoredKeys(tv.page)).filter((key) => key.includes('thumbnail')))
      .toHaveLength(2);

    await reloadOffline(tv);
    await tv.pressButton('Nearby');

    await expect.poll(() => countLoadedPictures(tv.page)).toBe(2);
  });

  test('a TV with a wrong clock starts and ends an occasion on time', async ({ tv, property }) => {
    const now = Date.now();
    await tv.page.clock.install({ time: now + 300 * MINUTE_MS });
    await property.createOccasion({
      startAt: new Date(now + 60 * MINUTE_MS).toISOString(),
      endAt: new Date(now + 120 * MINUTE_MS).toISOString(),
    });
    await tv.pairWith(property);
    await tv.waitUntilSynced(property);
    await reloadOffline(tv);
    await expect(tv.getHeading('Welcome')).toBeVisible();

    await tv.page.clock.fastForward(60 * MINUTE_MS);
    await expect(tv.getHeading('Happy birthday!')).toBeVisible();
    await tv.page.clock.fastForward(60 * MINUTE_MS);
    await expect(tv.getHeading('Welcome')).toBeVisible();
  });
});
