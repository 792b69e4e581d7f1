import { expect, type Page } from '@playwright/test';

import type { Phone } from './phone';

interface ReactFiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: ReactFiber | null;
}

/** Replaces a value that a library hard-codes for browsers. It applies from the next launch. */
async function replaceInBundle(page: Page, source: string, replacement: string): Promise<void> {
  await page.route('**/main-*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    expect(bundle.includes(source), `The bundle contains "${source}"`).toBe(true);
    await route.fulfill({ response, body: bundle.replaceAll(source, replacement) });
  });
}

/** Runs in the page. Keeps each text's font size and line height scaled as React Native does. */
function observeTextSizes(fontScale: number): void {
  const SIZE_PROPERTIES = ['font-size', 'line-height'];
  const overrides = new CSSStyleSheet();
  document.adoptedStyleSheets = [overrides];

  // react-native-web drops both props before the DOM, so they are read from the React tree.
  function getTextScale(element: Element): number {
    const [, ownFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))!;
    for (let fiber: ReactFiber | null = ownFiber; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function createRule(element: Element, index: number): string {
    element.setAttribute('data-text-index', String(index));
    const style = getComputedStyle(element);
    const scale = getTextScale(element);
    const declarations = SIZE_PROPERTIES.map(
      (name) => `${name}: calc(${style.getPropertyValue(name)} * ${scale}) !important;`,
    );
    return `[data-text-index="${index}"] { ${declarations.join(' ')} }`;
  }

  new MutationObserver(() => {
    overrides.replaceSync('');
    const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')];
    overrides.replaceSync(texts.map(createRule).join('\n'));
  }).observe(document, { childList: true, subtree: true, attributeFilter: ['class'] });
}

/** Restarts the app with an emulated system font scale, which react-native-web does not have. */
export async function launchWithFontScale(phone: Phone, fontScale: number): Promise<void> {
  await replaceInBundle(phone.page, 'fontScale:1,', `fontScale:${fontScale},`);
  await phone.page.addInitScript(observeTextSizes, fontScale);
  await phone.launch();
}

/** Restarts the app without the camera and library permissions, which a browser always has. */
export async function launchWithoutPhotoPermissions(phone: Phone): Promise<void> {
  await replaceInBundle(phone.page, 'granted:!0', 'granted:!1');
  await phone.launch();
}
