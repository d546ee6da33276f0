import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

const CACHE = '.cache/compressed';
// Higher levels take ten times as long and save a tenth.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

const ENCODERS: Record<string, (content: Buffer) => Promise<Buffer>> = {
  br: (content) => promisify(brotliCompress)(content, BROTLI),
  gz: (content) => promisify(gzip)(content),
};

/** Writes a .br and a .gz beside each file that compresses well. */
export async function precompress(folder: string): Promise<void> {
  await mkdir(CACHE, { recursive: true });
  const files = await glob('**/*.{js,css,html,wasm,ttf,webmanifest}', { cwd: folder, absolute: true });
  await Promise.all(files.map(compress));
}

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  for (const [extension, encode] of Object.entries(ENCODERS)) {
    const output = `${file}.${extension}`;
    if (!file.endsWith('.wasm')) {
      await writeFile(output, await encode(content));
      continue;
    }
    // Skia's 8 MB change only with its version.
    const cached = `${CACHE}/${createHash('sha256').update(content).digest('hex')}.${extension}`;
    if (!existsSync(cached)) {
      await writeFile(output, await encode(content));
      await rename(output, cached);
    }
    await copyFile(cached, output);
  }
}
