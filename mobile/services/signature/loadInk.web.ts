import type * as SkiaInk from './skiaInk';

let loading: Promise<typeof SkiaInk> | undefined;

async function load(): Promise<typeof SkiaInk> {
  // Fetched here, because Skia's own loader remembers a failed download until the page is reloaded.
  const response = await fetch('/canvaskit.wasm');
  if (response.headers.get('content-type') !== 'application/wasm') throw new Error('Skia could not be downloaded.');
  const wasmUrl = URL.createObjectURL(await response.blob());
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => wasmUrl }).finally(() => URL.revokeObjectURL(wasmUrl));
  return import('./skiaInk');
}

/** Skia's modules can be imported only once its WebAssembly runs. */
export function loadInk(): Promise<typeof SkiaInk> {
  loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
