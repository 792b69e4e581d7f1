import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';

import type { PropertyDriver } from '../../dev/api-driver';

export const TV_OPTIONS: BrowserContextOptions = {
  viewport: { width: 1920, height: 1080 },
  locale: 'en-GB',
};

/** The kiosk's production export, as the server serves it at /tv. */
export class Tv {
  readonly pairCode: Locator;

  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {
    this.pairCode = page.getByRole('img', { name: /^Pair code/ });
  }

  async launch(): Promise<void> {
    await this.page.goto(`${this.serverUrl}/tv/`);
  }

  async readPairCode(): Promise<string> {
    await expect(this.pairCode).toHaveText(/^[A-Z0-9]{6}$/);
    return (await this.pairCode.textContent()) ?? '';
  }

  /** Launches the kiosk, pairs it through the API and waits until it shows the guide. */
  async pairWith(property: PropertyDriver): Promise<void> {
    await this.launch();
    await property.pairKiosk(await this.readPairCode());
    await expect(this.page.getByText(property.name).first()).toBeVisible();
  }

  /** Waits until the kiosk has reported that it shows the current version of `property`. */
  async waitUntilSynced(property: PropertyDriver): Promise<void> {
    await expect.poll(async () => (await property.getGuide()).kiosk?.isSynced).toBe(true);
  }

  async waitForServiceWorker(): Promise<void> {
    await expect
      .poll(() => this.page.evaluate(() => navigator.serviceWorker.controller !== null))
      .toBe(true);
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Presses keys of the remote control: the arrow keys, Enter, and Escape for Back. */
  async pressKeys(...keys: string[]): Promise<void> {
    for (const key of keys) await this.page.keyboard.press(key);
  }
}
