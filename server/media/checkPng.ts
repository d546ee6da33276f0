import { PNG } from 'pngjs';
import { MAX_SIGNATURE_SIDE } from '@domain/work/limits';
import { HttpError } from '../http/errors';

const HEADER = { name: 12, width: 16, height: 20, interlace: 28, end: 33 };

const invalid = (why: string): HttpError => new HttpError(400, 'signature_invalid', why);

/** Decodes the whole image once, so that a report never meets a broken one. Its size is read first, to bound memory. */
export function checkPng(bytes: Buffer): void {
  const header = bytes.indexOf('IHDR');
  // pngjs would honour a second header, whose size nobody has checked.
  if (bytes.length < HEADER.end || header !== HEADER.name || bytes.includes('\0\0\0\rIHDR', HEADER.end)) {
    throw invalid('The body is not a PNG image.');
  }
  const sides = [bytes.readUInt32BE(HEADER.width), bytes.readUInt32BE(HEADER.height)];
  if (sides.some((side) => side < 1 || side > MAX_SIGNATURE_SIDE)) {
    throw invalid(`A signature is 1 to ${MAX_SIGNATURE_SIDE} pixels a side.`);
  }
  // pngjs does not bound what an interlaced image inflates to.
  if (bytes[HEADER.interlace] !== 0) throw invalid('An interlaced PNG is not accepted.');
  try {
    PNG.sync.read(bytes);
  } catch {
    throw invalid('The PNG image is damaged or cut short.');
  }
}
