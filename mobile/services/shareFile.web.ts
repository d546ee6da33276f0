import { MINUTE_MS } from '@domain/time/instants';
import type { SharedFile } from './shareFile';

/** Downloads the file. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads it only once the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
