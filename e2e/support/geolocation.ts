import type { Page } from '@playwright/test';

/** `hanging`: the permission is given, and no position ever comes. */
export type GeolocationMode = 'allowed' | 'denied' | 'hanging';

export interface Position {
  latitude: number;
  longitude: number;
  accuracy: number;
}

export const PARIS: Position = { latitude: 48.8566, longitude: 2.3522, accuracy: 15 };

/** Holds from now on, also across reloads. */
export async function setGeolocation(page: Page, mode: GeolocationMode, position = PARIS): Promise<void> {
  const context = page.context();
  await context.clearPermissions();
  // Whatever a grant leaves out is denied.
  await context.grantPermissions(mode === 'denied' ? [] : ['geolocation']);
  await context.setGeolocation(position);
  await context.addInitScript(controlReceiver, mode === 'hanging');
  await page.evaluate(controlReceiver, mode === 'hanging');
}

/** Runs in the page. Chromium dates a position by the machine's clock, so it is dated again by the test's. */
function controlReceiver(hangs: boolean): void {
  const receiver = navigator.geolocation;
  receiver.getCurrentPosition = (onPosition, ...rest) => {
    if (hangs) return;
    Geolocation.prototype.getCurrentPosition.call(
      receiver,
      (position) => onPosition(Object.defineProperty(position, 'timestamp', { value: Date.now(), configurable: true })),
      ...rest,
    );
  };
}
