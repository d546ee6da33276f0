import type { LaunchOptions } from '@playwright/test';
import { findChromium } from './systemPrograms';

/** The machine's own Chromium, kept from calling home. */
export function chromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
  };
}
