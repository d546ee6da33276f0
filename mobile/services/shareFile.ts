export interface SharedFile {
  name: string;
  mimeType: 'application/pdf' | 'text/csv';
  bytes: Uint8Array;
}

export async function shareFile(_file: SharedFile): Promise<void> {}
