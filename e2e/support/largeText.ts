import type { Page } from '@playwright/test';

/** React's record of a component, which alone knows a text's `maxFontSizeMultiplier`. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Doubles text and leaves boxes and icons alone, as a phone's largest font setting does. Holds across reloads. */
export async function enlargeText(page: Page): Promise<void> {
  await page.context().addInitScript(scaleText, 2);
  await page.evaluate(scaleText, 2);
}

/** Runs in the page. react-native-web sizes text in pixels, which no browser setting scales. */
function scaleText(factor: number): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('[data-large] { font-size: var(--size) !important; line-height: var(--line) !important }');
  document.adoptedStyleSheets = [sheet];

  function factorFor(element: HTMLElement): number {
    const own = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber | undefined;
    for (let fiber = own?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(factor, maxFontSizeMultiplier);
    }
    return factor;
  }

  function scaleNewTexts(): void {
    for (const text of document.querySelectorAll<HTMLElement>(':is([dir=auto], input, textarea):not([data-large])')) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const scale = factorFor(text);
      text.style.setProperty('--size', `${parseFloat(fontSize) * scale}px`);
      text.style.setProperty('--line', lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`);
      text.dataset.large = '';
    }
  }

  new MutationObserver(scaleNewTexts).observe(document, { childList: true, subtree: true });
  scaleNewTexts();
}
