import type { Locator, Page } from '@playwright/test';

/** Draws one wavy stroke of `points` points across `pad`, with a finger. */
export async function drawSignature(page: Page, pad: Locator, points = 40): Promise<void> {
  await pad.click({ trial: true });
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad is not on the screen.');
  const stroke = Array.from({ length: points }, (_, index) => ({
    x: box.x + box.width * (0.1 + (0.8 * index) / points),
    y: box.y + box.height * (0.5 + 0.25 * Math.sin(index / 2)),
  }));
  const browser = await page.context().newCDPSession(page);
  for (const [index, point] of stroke.entries()) {
    await browser.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await browser.detach();
}
