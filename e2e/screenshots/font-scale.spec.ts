import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { launchWithFontScale } from '../support/device-settings';
import { expect, test } from '../support/fixtures';
import {
  buildEditPerEditor,
  GUIDE_SCREENS,
  openGuideRoute,
  storeEdits,
} from '../support/guide-screens';
import type { Phone } from '../support/phone';

const FONT_SCALE = 2;
const GERMAN_PHONE = { locale: 'de-DE', deviceScaleFactor: 1 };

/** Runs in the page. Returns how many points of content are scrolled out of view. */
function measureScrollRange(): number {
  const ranges = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
  return Math.max(0, ...ranges);
}

/** Runs in the page. Returns each text that extends beyond its parent. */
function findOverflowingTexts(): string[] {
  return [...document.querySelectorAll('div[dir="auto"]')]
    .filter((text) => {
      const box = text.getBoundingClientRect();
      const bounds = text.parentElement!.getBoundingClientRect();
      const overflow = Math.max(
        bounds.top - box.top,
        bounds.left - box.left,
        box.bottom - bounds.bottom,
        box.right - bounds.right,
      );
      return box.width > 0 && overflow > 2;
    })
    .map((text) => text.textContent);
}

/** Captures what is in view, and fails the test if any text overflows. */
async function captureViewport(phone: Phone, name: string) {
  await captureScreen(phone, `font-scale/${name}`);
  expect.soft(await phone.page.evaluate(findOverflowingTexts), `Overflow on ${name}`).toEqual([]);
}

/** Captures the screen, and again in a window as tall as its content if it scrolls. */
async function captureAllContent(phone: Phone, name: string) {
  const { page } = phone;
  await captureViewport(phone, name);

  const scrollRange = await page.evaluate(measureScrollRange);
  if (scrollRange === 0) return;
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, height: viewport.height + scrollRange });
  await expect.poll(() => page.evaluate(measureScrollRange)).toBeLessThan(scrollRange);
  await saveScreenshot(phone, `font-scale/${name}-full`);
  await page.setViewportSize(viewport);
}

test('signed-out screens at 200%', async ({ createPhone }) => {
  const phone = await createPhone(GERMAN_PHONE);
  await launchWithFontScale(phone, FONT_SCALE);
  await expect(phone.getByText('Passwort vergessen?')).toHaveCSS('font-size', '26px');
  await captureAllContent(phone, 'sign-in');

  await phone.tap('Passwort vergessen?');
  await captureAllContent(phone, 'reset-password');

  await phone.tap('Zurück');
  await phone.tap('Konto erstellen');
  await captureAllContent(phone, 'sign-up');
});

test('every screen of a property at 200%', async ({ createPhone, sampleProperty }) => {
  test.slow();
  const guide = await sampleProperty.getGuide();
  const phone = await createPhone(GERMAN_PHONE);
  await launchWithFontScale(phone, FONT_SCALE);
  await phone.signIn(sampleProperty.host.credentials);

  for (const { name, route } of GUIDE_SCREENS) {
    await openGuideRoute(phone, guide, route);
    await expect(phone.page.getByRole('progressbar')).toBeHidden();
    await captureAllContent(phone, name);
  }
});

test('tabs, sheets and dialogs at 200%', async ({ createPhone, sampleProperty }) => {
  const phone = await createPhone(GERMAN_PHONE);
  await launchWithFontScale(phone, FONT_SCALE);
  await phone.signIn(sampleProperty.host.credentials);
  await expect(phone.getByText(sampleProperty.name)).toBeVisible();
  await captureAllContent(phone, 'properties');

  await phone.openTab('Konto');
  await captureAllContent(phone, 'account');

  await phone.tap('Sprache der App');
  await captureViewport(phone, 'language-sheet');

  await phone.tap('Schließen');
  await phone.tap('Konto löschen');
  await captureViewport(phone, 'delete-account-dialog');

  await phone.tap('Abbrechen');
  await openGuideRoute(phone, await sampleProperty.getGuide(), 'sections/:rules');
  await phone.tap('Regel 1');
  await captureViewport(phone, 'rule-sheet');
});

test('lists with badges at 200%', async ({ createPhone, sampleProperty }) => {
  const guide = await sampleProperty.getGuide();
  const rejection = { code: 'validation_failed' as const, fieldErrors: [] };
  const edits = buildEditPerEditor(guide).map((edit) => ({ edit, rejection }));
  const phone = await createPhone(GERMAN_PHONE);
  await launchWithFontScale(phone, FONT_SCALE);
  await storeEdits(phone, sampleProperty, edits);
  await phone.signIn(sampleProperty.host.credentials);

  for (const route of ['places', 'photos', 'occasions', 'sections']) {
    await openGuideRoute(phone, guide, route);
    await expect(phone.getByText(/^Nicht gespeichert$/)).toBeVisible();
    await captureAllContent(phone, `${route}-rejected`);
  }

  await openGuideRoute(phone, guide, 'places/search');
  await phone.getField('Ort suchen').fill('mu');
  await expect(phone.getByText('Museu das Caravelas')).toBeVisible();
  await captureViewport(phone, 'place-search-results');

  await phone.openLink('/edits');
  await captureViewport(phone, 'edits');
});

test('a new property at 200%', async ({ createPhone, host }) => {
  const phone = await createPhone(GERMAN_PHONE);
  await launchWithFontScale(phone, FONT_SCALE);
  await phone.signIn(host.credentials);
  await expect(phone.getByText('Leg deine erste Unterkunft an')).toBeVisible();
  await captureAllContent(phone, 'properties-empty');

  const property = await host.createProperty();
  const { id: rulesId } = await property.getSection('rules');
  for (const [name, route] of Object.entries({
    'dashboard-new': '',
    'rules-empty': `sections/${rulesId}`,
    'occasion-new': 'occasions/new',
    'place-new': 'places/new',
  })) {
    await phone.openLink(`/properties/${property.id}/${route}`);
    await expect(phone.page.getByRole('progressbar')).toBeHidden();
    await captureAllContent(phone, name);
  }
});
