import type { Drawing } from '../sync/device';

export async function renderSignature(_drawing: Drawing): Promise<Uint8Array> {
  throw new Error('Signatures cannot be drawn yet.');
}
