import { execFileSync } from 'node:child_process';
import { cp, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { HostDriver } from '../dev/api-driver';
import { findChromium } from '../dev/processes/chromium';
import { KIOSK_EXPORT_DIRECTORY, startDevServer } from '../dev/processes/server-process';
import { expect, test } from './support/fixtures';
import { Tv, TV_OPTIONS } from './support/tv';

const UPDATE_CHECK_INTERVAL_MS = 10 * 60_000;

/** Turns the export in `directory`/dist into a release whose page title is "Next release". */
async function publishNextRelease(directory: string): Promise<void> {
  const indexPath = path.join(directory, 'dist/index.html');
  const html = await readFile(indexPath, 'utf8');
  const [bundlePath] = /_expo\/static\/[^"]+\.js/.exec(html)!;
  const nextBundlePath = bundlePath.replace('.js', '-next.js');
  await rename(
    path.join(directory, 'dist', bundlePath),
    path.join(directory, 'dist', nextBundlePath),
  );
  await writeFile(
    indexPath,
    html.replace(bundlePath, nextBundlePath).replace('>Porchlight<', '>Next release<'),
  );
  execFileSync('node', [path.join(KIOSK_EXPORT_DIRECTORY, '../build-service-worker.mjs')], {
    cwd: directory,
  });
}

// Chromium treats only localhost as secure, so the second name has no service worker.
for (const hostname of ['localhost', 'plain-http.test']) {
  test(`a TV on ${hostname} starts a new release by itself and stays paired`, async () => {
    const directory = test.info().outputPath();
    await cp(KIOSK_EXPORT_DIRECTORY, path.join(directory, 'dist'), { recursive: true });
    const server = await startDevServer(['--in-memory', '--no-seed'], {
      PORCHLIGHT_KIOSK_DIRECTORY: path.join(directory, 'dist'),
    });
    const browser = await chromium.launch({
      executablePath: findChromium(),
      args: [`--host-resolver-rules=MAP ${hostname} 127.0.0.1`, '--no-proxy-server'],
    });

    try {
      const tv = new Tv(
        await browser.newPage(TV_OPTIONS),
        server.url.replace('127.0.0.1', hostname),
      );
      const property = await (await HostDriver.signUp(server.url)).createProperty();
      await tv.page.clock.install();
      await tv.pairWith(property);
      expect(await tv.page.evaluate(() => isSecureContext)).toBe(hostname === 'localhost');
      if (hostname === 'localhost') await tv.waitForServiceWorker();

      await publishNextRelease(directory);
      await tv.page.clock.fastForward(UPDATE_CHECK_INTERVAL_MS);

      await expect(tv.page).toHaveTitle('Next release');
      await expect(tv.page.getByText(property.name)).toBeVisible();
    } finally {
      await browser.close();
      await server.stop();
    }
  });
}
