import { defineConfig } from '@playwright/test';
import type { TestOptions } from './e2e/support/fixtures';
import { chromiumLaunchOptions } from './scripts/support/chromium';

export default defineConfig<TestOptions>({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  workers: 2,
  // A test that passes only at its second try has found a fault.
  retries: 0,
  forbidOnly: !!process.env.CI,
  // These only catch hangs, so they leave room for a busy machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  projects: [
    { name: 'en', use: { language: 'en' } },
    { name: 'fr', use: { language: 'fr' }, grep: /@acceptance/ },
  ],
});
