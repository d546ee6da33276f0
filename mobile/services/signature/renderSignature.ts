import type { Drawing } from '../sync/device';
import { loadInk } from './loadInk';

export async function renderSignature(drawing: Drawing): Promise<Uint8Array> {
  return (await loadInk()).paintPng(drawing);
}
