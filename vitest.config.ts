import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(`./${name}/`, import.meta.url));

// It needs the installed program, which only the package stage of `npm test` provides.
const PACKAGE_TEST = 'scripts/checks/installedPackage.test.ts';

export default defineConfig({
  cacheDir: '.cache/vitest',
  resolve: {
    alias: [
      { find: /^@domain\//, replacement: folder('domain') },
      { find: /^@\//, replacement: folder('mobile') },
    ],
  },
  test: {
    include: process.env.INSTALLED_PROGRAM ? [PACKAGE_TEST] : ['**/*.test.ts', `!${PACKAGE_TEST}`],
    exclude: ['**/node_modules/**', 'dist/**', '.cache/**'],
    // These only catch hangs, so they leave room for a busy machine.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
