import type { BrowserContext, Page, Request } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

const QUIET_MS = 200;
const LONGEST_WAIT_MS = 3_000;

/** Waits first until the app has its offline copy, so that a reload works afterwards. */
export async function goOffline(page: Page): Promise<void> {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** Gives a function that waits for a lull in the app's requests, or gives up on one that a test keeps hanging. */
export function watchRequests(context: BrowserContext): () => Promise<void> {
  const underWay = new Set<Request>();
  let lastEndedAt = 0;
  const ended = (request: Request): void => {
    if (underWay.delete(request)) lastEndedAt = Date.now();
  };
  context.on('request', (request) => {
    if (!request.serviceWorker() && ['xhr', 'fetch'].includes(request.resourceType())) underWay.add(request);
  });
  context.on('requestfinished', ended).on('requestfailed', ended);

  return async () => {
    const giveUpAt = Date.now() + LONGEST_WAIT_MS;
    do await sleep(QUIET_MS);
    while ((underWay.size > 0 || Date.now() - lastEndedAt < QUIET_MS) && Date.now() < giveUpAt);
    underWay.clear();
  };
}
