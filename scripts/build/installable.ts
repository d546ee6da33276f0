import { build } from 'esbuild';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { NEVER_A_PAGE } from '../../server/web/pagePaths';

/** Adds what lets the exported app install to a home screen and open with no network. */
export async function makeInstallable(folder: string): Promise<void> {
  cpSync('mobile/assets/images/icon.png', join(folder, 'icon.png'));
  await addInstallScript(folder);
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Workbox's default skips node_modules, which is in the path of every font.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    // Expo's loaders add a query to the addresses of some assets.
    ignoreURLParametersMatching: [/.*/],
    // `/` goes to the fallback like any page: matched as a file, it misses the cache on the server's `Vary` header.
    directoryIndex: null,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [NEVER_A_PAGE],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`the app would not open offline: ${warnings.join(' ')}`);
}

/** A script of its own, so that a release which crashes at start can still be replaced by the next. */
async function addInstallScript(folder: string): Promise<void> {
  await build({
    entryPoints: ['mobile/services/installableApp.web.ts'],
    outfile: join(folder, 'install.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
  });
  const page = join(folder, 'index.html');
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('</head>', '<script src="/install.js" defer></script></head>'),
  );
}
