import type { Page } from '@playwright/test';
import { join } from 'node:path';

/** Waits for fonts, and for fades and slides to end. Spinners never end, so they are not waited for. */
export async function waitForStillScreen(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const ending = document.getAnimations().filter((each) => each.effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(ending.map((each) => each.finished));
  });
}

/** With SHOTS_DIR set, saves NAME-LANGUAGE.png there for a person to look at. */
export async function shot(page: Page, name: string): Promise<void> {
  if (!process.env.SHOTS_DIR) return;
  await waitForStillScreen(page);
  const language = await page.evaluate(() => navigator.language.slice(0, 2));
  await page.screenshot({ path: join(process.env.SHOTS_DIR, `${name}-${language}.png`) });
}
