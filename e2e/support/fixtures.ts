import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, type BrowserContextOptions } from '@playwright/test';

import {
  DEMO_CREDENTIALS,
  HostDriver,
  sendControlRequest,
  type PropertyDriver,
} from '../../dev/api-driver';
import { startPreviewServer } from '../../dev/processes/preview-server';
import {
  KIOSK_EXPORT_DIRECTORY,
  startDevServer,
  type ServerProcess,
} from '../../dev/processes/server-process';
import { Phone, PHONE_OPTIONS } from './phone';
import { Tv, TV_OPTIONS } from './tv';

interface WorkerFixtures {
  databasePath: string;
  sharedServer: ServerProcess;
  previewUrl: string;
}

interface TestFixtures {
  /** The seeded dev server. A test may stop it or make its fakes fail; both are undone after it. */
  server: ServerProcess;
  /** A new account without properties. */
  host: HostDriver;
  /** "Casa Azul" in Lagos, owned by `host`, with an empty guide. */
  property: PropertyDriver;
  /** "Casa do Farol", the demo host's complete guide. Tests share it and must not edit it. */
  sampleProperty: PropertyDriver;
  /** Opens the app on its Sign-in screen, with its own storage and network. */
  createPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  phone: Phone;
  /** A TV that has not loaded the kiosk yet. */
  tv: Tv;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  databasePath: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'porchlight-e2e-'));
      await provide(path.join(directory, 'porchlight.sqlite3'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  sharedServer: [
    async ({ databasePath }, provide) => {
      const server = await startDevServer(['--database-url', `sqlite:///${databasePath}`], {
        PORCHLIGHT_KIOSK_DIRECTORY: KIOSK_EXPORT_DIRECTORY,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, provide) => {
      // PREVIEW_URL runs the tests against a running bundler instead of the export.
      if (process.env.PREVIEW_URL) return provide(process.env.PREVIEW_URL);
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ sharedServer }, provide) => {
    await provide(sharedServer);
    await sharedServer.start();
    await sendControlRequest(sharedServer.url, 'PUT', '/dev/translator', {});
    await sendControlRequest(sharedServer.url, 'PUT', '/dev/place-provider', {});
  },

  host: async ({ server }, provide) => provide(await HostDriver.signUp(server.url)),

  property: async ({ host }, provide) => provide(await host.createProperty()),

  sampleProperty: async ({ server }, provide) => {
    const demoHost = await HostDriver.signIn(server.url, DEMO_CREDENTIALS);
    await provide(await demoHost.findProperty('Casa do Farol'));
  },

  createPhone: async ({ browser, previewUrl, server }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const page = await browser.newPage({ ...PHONE_OPTIONS, ...options });
      const phone = new Phone(page, previewUrl, server.url);
      phones.push(phone);
      await phone.launch();
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.page.close()));
  },

  phone: async ({ createPhone }, provide) => provide(await createPhone()),

  tv: async ({ browser, server }, provide) => {
    const context = await browser.newContext(TV_OPTIONS);
    await provide(new Tv(await context.newPage(), server.url));
    await context.close();
  },
});

export { expect } from '@playwright/test';
