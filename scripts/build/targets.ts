import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';

interface Target {
  title: string;
  sources: string[];
  /** Environment variables that end up in the output. */
  settings?: RegExp;
  build(folder: string): Promise<void>;
}

const SHARED_SOURCES = ['domain/**', 'scripts/build/**', 'package.json', 'package-lock.json', 'tsconfig.json'];
const NOT_SOURCES = [
  '**/node_modules/**',
  '**/testing/**',
  '**/*.test.*',
  '**/*.tsbuildinfo',
  'mobile/{dist,android,ios}/**',
  'mobile/expo-env.d.ts',
  'mobile/public/canvaskit.wasm',
];

// The builders load on demand: Workbox alone takes longer to import than a start with nothing to build.
const TARGETS: Record<string, Target> = {
  server: {
    title: 'the server',
    sources: ['server/**'],
    build: async (folder) => (await import('./server')).buildServer(folder),
  },
  web: {
    title: 'the web app (a minute or two the first time)',
    sources: ['mobile/**', 'server/web/pagePaths.ts'],
    settings: /^EXPO_PUBLIC_(?!SERVER_URL$)/,
    build: async (folder) => (await import('./web')).buildWeb(folder),
  },
};

/** Builds the named targets (all, if none is named) into dist/, except those whose sources have not changed. */
export async function buildWhatIsStale(names: string[] = []): Promise<void> {
  for (const name of names.length > 0 ? names : Object.keys(TARGETS)) {
    const target = TARGETS[name];
    if (!target) throw new Error(`there is no target "${name}". Choose from: ${Object.keys(TARGETS).join(', ')}.`);
    const hash = hashSources(target);
    const [output, stamp] = [`dist/${name}`, `dist/${name}.hash`];
    if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) continue;

    console.error(`Building ${target.title}…`);
    await replaceFolder(output, target);
    writeFileSync(stamp, hash);
  }
}

/** Builds beside the output and swaps at the end, so that a failed build leaves the last good one in place. */
async function replaceFolder(output: string, target: Target): Promise<void> {
  const draft = `${output}-draft-${process.pid}`;
  mkdirSync(draft, { recursive: true });
  try {
    await target.build(draft);
    rmSync(output, { recursive: true, force: true });
    renameSync(draft, output);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}

function hashSources({ sources, settings }: Target): string {
  const hash = createHash('sha256');
  for (const file of globSync([...sources, ...SHARED_SOURCES], { ignore: NOT_SOURCES }).sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(file));
  }
  const variables = Object.entries(process.env).filter(([name]) => settings?.test(name));
  return hash.update(JSON.stringify(variables.sort())).digest('hex');
}
