import { resolve } from 'node:path';
import { EXPO_ENV, run, tool } from '../support/processes';
import { makeInstallable } from './installable';
import { precompress } from './precompress';

export async function buildWeb(folder: string): Promise<void> {
  await run(tool('expo'), ['export', '--platform', 'web', '--output-dir', resolve(folder)], {
    cwd: 'mobile',
    stdio: ['ignore', process.stderr, process.stderr],
    // The web app talks to the server that served it, whatever address the phone apps are given.
    env: { ...EXPO_ENV, CI: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SERVER_URL: undefined },
  });
  await run(tool('setup-skia-web'), [resolve(folder)], { cwd: 'mobile', stdio: ['ignore', 'ignore', process.stderr] });
  await makeInstallable(folder);
  await precompress(folder);
}
