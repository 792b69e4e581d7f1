import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';

import type { Credentials } from '../../dev/api-driver';

export const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
  reducedMotion: 'reduce',
};

/** The narrowest supported phone, in the language with the longest words. */
export const SMALL_GERMAN_PHONE: BrowserContextOptions = {
  viewport: { width: 320, height: 568 },
  locale: 'de-DE',
};

/** The host app, running in the browser preview. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
    private readonly apiUrl: string,
  ) {}

  /** Starts or restarts the app. Its storage is kept and its session is not. */
  async launch(): Promise<void> {
    await this.page.goto(`${this.previewUrl}/?api=${encodeURIComponent(this.apiUrl)}`);
  }

  /** Finds the fields by their password-manager hints, which are the same in every language. */
  async signIn({ email, password }: Credentials): Promise<void> {
    const passwordField = this.page.locator('[autocomplete="current-password"]');
    await this.page.locator('[autocomplete="email"], [autocomplete="username"]').fill(email);
    await passwordField.fill(password);
    await passwordField.press('Enter');
    await expect(passwordField).toBeHidden();
  }

  /** Signs in as the property's host and opens its dashboard. */
  async openProperty(property: { name: string; host: { credentials: Credentials } }) {
    await this.signIn(property.host.credentials);
    await this.tap(property.name);
  }

  /** Finds text on the top screen. Screens below it in the stack stay in the page, hidden. */
  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Taps the button whose accessible name starts with `name`, or matches it if it is a pattern. */
  async tap(name: string | RegExp): Promise<void> {
    const pattern = typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}`) : name;
    await this.page.getByRole('button', { name: pattern }).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Drags a list row by its handle onto another row, and waits until it is dropped there. */
  async dragRow(label: string, targetLabel: string): Promise<void> {
    const handle = this.page.getByRole('button', { name: `Reorder ${label}` });
    const target = this.page.getByRole('button', { name: `Reorder ${targetLabel}` });
    await handle.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.down();
    // The list starts the drag in a render after the press, which enlarges the row.
    await expect.poll(async () => (await handle.boundingBox())!.width).toBeGreaterThan(width);
    await this.page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
    await this.page.mouse.up();
    await expect.poll(async () => (await handle.boundingBox())!.width).toBe(width);
  }

  /** Follows a deep link in the running app, which keeps its session. */
  async openLink(path: string): Promise<void> {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }
}

function escapeRegExp(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}
