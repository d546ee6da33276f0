import type { Size } from '@/services/signature/drawing';

/** Where the pad fits. On a small screen, or with very large text, it gets the whole screen when asked for. */
export function padPlace({ width, height }: Size): 'below' | 'beside' | 'sheet' {
  if (height >= 460) return 'below';
  return width >= 600 && height >= 200 ? 'beside' : 'sheet';
}
