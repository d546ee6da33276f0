import { randomUUID } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

/** `file` appears whole, on disk and readable by its owner only, or stays as it was. */
export async function writeWhole(file: string, content: AsyncIterable<Buffer>): Promise<void> {
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  const handle = await open(partial, 'wx', 0o600);
  try {
    for await (const chunk of content) await handle.appendFile(chunk);
    await handle.sync();
    await handle.close();
    await rename(partial, file);
  } catch (error) {
    await handle.close();
    await rm(partial, { force: true });
    throw error;
  }
  const folder = await open(dirname(file), 'r');
  // Some network shares cannot sync a folder. The file itself is on disk.
  await folder.sync().catch(() => undefined);
  await folder.close();
}
