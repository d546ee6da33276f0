import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  /** A plain file name, with its extension. */
  name: string;
  mimeType: 'application/pdf' | 'text/csv';
  bytes: Uint8Array;
}

const APPLE_TYPES = { 'application/pdf': 'com.adobe.pdf', 'text/csv': 'public.comma-separated-values-text' };

/** Opens the system's sheet, from which the file can be sent, saved or printed. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so each file stays until the next is shared.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}
