import type * as SkiaInk from './skiaInk';

/** Skia starts with the first signature, not with the app. */
export async function loadInk(): Promise<typeof SkiaInk> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./skiaInk');
}
