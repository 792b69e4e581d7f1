import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures';

const MINUTE_MS = 60_000;

async function decodeQrCode(qrCode: Locator): Promise<string | undefined> {
  const { data, width, height } = PNG.sync.read(await qrCode.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test.describe('the Wi-Fi QR code', () => {
  const cases = [
    [
      'escapes reserved characters',
      'A\\B;C,D:"E"',
      'tide;pool:9',
      String.raw`WIFI:T:WPA;S:A\\B\;C\,D\:\"E\";P:tide\;pool\:9;;`,
    ],
    ['adds no quotes to a numeric password', 'Casa', '20272027', 'WIFI:T:WPA;S:Casa;P:20272027;;'],
    ['has no password for an open network', 'Casa', '', 'WIFI:T:nopass;S:Casa;;'],
    [
      'keeps an apostrophe and a trailing space',
      "Inês's ",
      'sardinha',
      "WIFI:T:WPA;S:Inês's ;P:sardinha;;",
    ],
    [
      'holds the longest credentials',
      'S'.repeat(32),
      ';'.repeat(63),
      `WIFI:T:WPA;S:${'S'.repeat(32)};P:${'\\;'.repeat(63)};;`,
    ],
  ] as const;

  for (const [behaviour, wifiSsid, wifiPassword, expectedPayload] of cases) {
    test(behaviour, async ({ tv, property }) => {
      await property.updateSection('wifi', { wifiSsid, wifiPassword, showQr: true });

      await tv.pairWith(property);

      expect(await decodeQrCode(tv.page.getByRole('img', { name: 'Wi-Fi QR code' }))).toBe(
        expectedPayload,
      );
    });
  }
});

test("a place's QR code holds its coordinates", async ({ tv, property }) => {
  await property.createPlace({ lat: 37.09, lng: -8.67 });
  await tv.pairWith(property);

  await tv.pressKeys('Enter', 'Enter');

  expect(await decodeQrCode(tv.page.getByRole('img', { name: 'Map QR code' }))).toBe(
    'geo:37.09000,-8.67000?q=37.09000,-8.67000',
  );
});

test('markup and template syntax are shown as typed', async ({ tv, host }) => {
  const text = '<script>alert(1)</script> {{name}} $t(section.wifi)';
  const property = await host.createProperty({ name: `Casa ${text}` });
  await property.updateSection('welcome', { title: text });

  await tv.pairWith(property);

  await expect(tv.getHeading(text)).toBeVisible();
  await expect(tv.page.getByText(`Casa ${text}`, { exact: true })).toBeVisible();
});

test.describe('the remote control', () => {
  test.beforeEach(async ({ property }) => {
    await property.updateSection('rules', {
      items: Array.from({ length: 20 }, (_, index) => `Rule ${index + 1}.`),
    });
    await property.updateSection('checkout', { body: 'Leave by 11:00.' });
  });

  test('opens every menu entry in turn', async ({ tv, property }) => {
    await property.createPlace();
    await property.createPhoto({ role: 'slideshow', caption: 'The kitchen' });
    await property.createSection({ title: 'Parking', body: 'Behind the house.' });
    await tv.pairWith(property);

    for (const text of [
      'Rule 1.',
      'Leave by 11:00.',
      'Secret cove',
      'The kitchen',
      'Behind the house.',
    ]) {
      await tv.pressKeys('Enter');
      await expect(tv.page.getByText(text)).toBeVisible();
      await tv.pressKeys('Escape', 'ArrowRight');
    }
  });

  test('scrolls a long text to its end', async ({ tv, property }) => {
    await tv.pairWith(property);
    await tv.pressKeys('Enter');
    const lastRule = tv.page.getByText('Rule 20.');
    await expect(lastRule).not.toBeInViewport();

    await expect(async () => {
      await tv.pressKeys('ArrowDown');
      await expect(lastRule).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
  });

  test('reaches the last of many places, and returns to it from its page', async ({
    tv,
    property,
  }) => {
    for (let number = 1; number <= 30; number += 1)
      await property.createPlace({ name: `Cove ${number}` });
    await tv.pairWith(property);

    await tv.pressKeys('ArrowLeft', 'Enter', 'ArrowLeft');
    await expect(tv.page.getByText('Cove 30')).toBeInViewport();
    await tv.pressKeys('Enter', 'Escape');

    await expect(tv.page.getByRole('button', { name: 'Cove 30' })).toBeInViewport({ ratio: 0.99 });
  });

  test('changes the language', async ({ tv, property }) => {
    await tv.pairWith(property);

    await tv.pressKeys('ArrowUp', 'Enter', 'ArrowRight', 'Enter', 'Enter');

    await expect(tv.getHeading('Hausregeln')).toBeVisible();
    await expect(tv.page.getByText('[de] Rule 1.')).toBeVisible();
  });

  test("goes back on Tizen's Back key", async ({ tv, property }) => {
    await tv.pairWith(property);
    await tv.pressKeys('Enter');

    await tv.page.dispatchEvent('body', 'keydown', { keyCode: 10009 });

    await expect(tv.getHeading('Welcome')).toBeVisible();
  });

  test("stays in the guide when Back goes through the browser's history", async ({
    tv,
    property,
  }) => {
    await tv.pairWith(property);
    await tv.pressKeys('Enter');

    await tv.page.goBack();

    await expect(tv.getHeading('Welcome')).toBeVisible();
  });
});

test("a live update keeps the guest's page and language", async ({ tv, property }) => {
  await property.updateSection('checkout', { body: 'Leave by 11:00.' });
  await tv.pairWith(property);
  await tv.pressButton('English');
  await tv.pressButton('Nederlands');
  await tv.pressButton('Uitchecken');

  await property.updateSection('checkout', { body: 'Leave by 12:00.' });

  await expect(tv.page.getByText('[nl] Leave by 12:00.')).toBeVisible();
});

test('an idle TV returns to the home screen', async ({ tv, property }) => {
  await tv.page.clock.install();
  await property.updateSection('checkout', { body: 'Leave by 11:00.' });
  await tv.pairWith(property);
  await tv.pressButton('Check-out');
  await expect(tv.getHeading('Check-out')).toBeVisible();

  await tv.page.clock.fastForward(5 * MINUTE_MS);

  await expect(tv.getHeading('Welcome')).toBeVisible();
});

test('the TV requests a screen wake lock', async ({ tv }) => {
  const requestedTypes: string[] = [];
  await tv.page.exposeFunction('recordWakeLock', (type: string) => requestedTypes.push(type));
  await tv.page.addInitScript('navigator.wakeLock.request = (type) => recordWakeLock(type)');

  await tv.launch();

  await expect.poll(() => requestedTypes).toEqual(['screen']);
});

test('static content moves against burn-in', async ({ tv, property }) => {
  await tv.page.clock.install();
  await tv.pairWith(property);
  const initialBox = await tv.getHeading('Welcome').boundingBox();

  await tv.page.clock.fastForward(MINUTE_MS);

  await expect.poll(() => tv.getHeading('Welcome').boundingBox()).not.toEqual(initialBox);
});

test.describe('an occasion', () => {
  test('leaves the TV when it is deleted', async ({ tv, host, property }) => {
    const occasionId = await property.createOccasion();
    await tv.pairWith(property);
    await expect(tv.getHeading('Happy birthday!')).toBeVisible();

    await host.api.DELETE('/v1/properties/{propertyId}/occasions/{occasionId}', {
      params: { path: { propertyId: property.id, occasionId } },
    });

    await expect(tv.getHeading('Welcome')).toBeVisible();
  });

  test('leaves the TV when it is moved into the past', async ({ tv, host, property }) => {
    const occasionId = await property.createOccasion();
    await tv.pairWith(property);
    await expect(tv.getHeading('Happy birthday!')).toBeVisible();

    await host.api.PATCH('/v1/properties/{propertyId}/occasions/{occasionId}', {
      params: { path: { propertyId: property.id, occasionId } },
      body: { endAt: new Date(Date.now() - 1000).toISOString() },
    });

    await expect(tv.getHeading('Welcome')).toBeVisible();
  });

  test("follows the server's time on a TV whose clock is hours off", async ({ tv, property }) => {
    await tv.page.clock.install({ time: Date.now() + 300 * MINUTE_MS });
    await property.createOccasion();

    await tv.pairWith(property);

    await expect(tv.getHeading('Happy birthday!')).toBeVisible();
  });
});
