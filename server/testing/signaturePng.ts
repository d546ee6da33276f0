import { PNG } from 'pngjs';

/** A black wave on white. Another `seed` gives other bytes. */
export function signaturePng(seed = 0, width = 300, height = 120): Buffer {
  const image = new PNG({ width, height });
  image.data.fill(255);
  for (let x = 0; x < width; x++) {
    const y = Math.floor((height / 2) * (1 + 0.6 * Math.sin(x / 14 + seed)));
    image.data.fill(0, (y * width + x) * 4, (y * width + x) * 4 + 3);
  }
  return PNG.sync.write(image);
}
