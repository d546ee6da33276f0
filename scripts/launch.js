// The entry of every npm script. It runs before anything is installed, so it is plain JavaScript with no dependency.
//   launch.js cli ARGS     builds what is stale, then becomes the program
//   launch.js prepare      builds when npm is making a package
//   launch.js FILE ARGS    runs a TypeScript file
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

const [task, ...args] = process.argv.slice(2);

function run(command, commandArgs, options) {
  const { status } = spawnSync(command, commandArgs, { stdio: ['ignore', 2, 2], ...options });
  if (status !== 0) process.exit(status ?? 1);
}

function installWhatIsMissing() {
  const packagesOf = (lockFile) => JSON.parse(readFileSync(lockFile, 'utf8')).packages;
  // npm writes this record last, so an interrupted install has none.
  const record = 'node_modules/.package-lock.json';
  const installed = existsSync(record) ? packagesOf(record) : undefined;
  const isInPlace = ([path, { version, optional }]) => !path || optional || installed?.[path]?.version === version;
  if (Object.entries(packagesOf('package-lock.json')).every(isInPlace)) return;

  console.error(installed ? 'Updating dependencies…' : 'Installing dependencies (a few minutes, once)…');
  const command = installed ? 'install --no-save' : 'ci';
  run(`npm ${command} --include=dev --global=false --no-dry-run --no-audit --no-fund`, [], { shell: true });
}

async function become(file) {
  process.argv = [process.execPath, resolve(file), ...args];
  await import(pathToFileURL(file).href);
}

const build = (...targets) => run(process.execPath, ['--import', 'tsx', 'scripts/build.ts', ...targets]);

// npm also calls `prepare` after an install inside the checkout, where each command builds only what it needs.
const { npm_command: npmCommand, INIT_CWD: calledFrom = '' } = process.env;
if (task === 'prepare' && !/^(pack|publish)$/.test(npmCommand) && calledFrom.startsWith(process.cwd())) process.exit(0);

installWhatIsMissing();
if (task === 'prepare') {
  build();
} else if (task === 'cli') {
  build(...(args[0] === 'serve' ? ['server', 'web'] : ['server']));
  await become('dist/server/main.js');
} else {
  (await import('tsx/esm/api')).register();
  await become(task);
}
