import type { Drawing } from '../sync/device';

export interface Size {
  width: number;
  height: number;
}

/** A drawing's longer side in its own units, which are whole numbers and owe nothing to any screen. */
const LONG_SIDE = 1_000;
/** Over a minute of continuous drawing. It bounds the draft and the queue entry. */
export const MAX_POINTS = 5_000;
export const INK = '#000000';
export const PAPER = '#FFFFFF';

export const SIGNATURE_IMAGE: Size = { width: 800, height: 400 };
export const BLANK_DRAWING: Drawing = { width: LONG_SIDE, height: LONG_SIDE / 2, strokes: [] };

const clamp = (value: number, max: number): number => Math.min(max, Math.max(0, Math.round(value)));

/** The drawing, whole and centred, in a frame of another size. */
export function fittedTo(drawing: Drawing, { width, height }: Size): Drawing {
  const scale = Math.min(width / drawing.width, height / drawing.height);
  const margins = [(width - drawing.width * scale) / 2, (height - drawing.height * scale) / 2];
  const strokes = drawing.strokes.map((xy) => xy.map((value, index) => value * scale + (margins[index % 2] ?? 0)));
  return { width, height, strokes };
}

/** Adds a stroke given in the pad's pixels. The drawing takes the pad's shape, which changes when the phone turns. */
export function withStroke(drawing: Drawing, pad: Size, stroke: number[]): Drawing {
  const unit = LONG_SIDE / Math.max(pad.width, pad.height);
  const width = Math.round(pad.width * unit);
  const height = Math.round(pad.height * unit);
  const room = 2 * MAX_POINTS - drawing.strokes.reduce((sum, xy) => sum + xy.length, 0);
  const added = stroke.slice(0, room).map((value) => value * unit);
  const strokes = [...fittedTo(drawing, { width, height }).strokes, added]
    .filter((xy) => xy.length > 0)
    .map((xy) => xy.map((value, index) => clamp(value, index % 2 === 0 ? width : height)));
  return { width, height, strokes };
}

/** Without the blank paper around the ink. A small mark keeps some, so that it is not blown up. */
export function cropped({ strokes, width, height }: Drawing): Drawing {
  const margin = Math.max(width, height) / 25;
  const extent = (axis: number, side: number): { from: number; length: number } => {
    const values = strokes.flatMap((xy) => xy.filter((_, index) => index % 2 === axis));
    const [low, high] = [Math.min(side, ...values), Math.max(0, ...values)];
    const length = Math.max(high - low + 2 * margin, side / 2);
    return { from: (low + high - length) / 2, length };
  };
  const [across, down] = [extent(0, width), extent(1, height)];
  return {
    width: across.length,
    height: down.length,
    strokes: strokes.map((xy) => xy.map((value, index) => value - (index % 2 === 0 ? across : down).from)),
  };
}

/** An SVG path that curves through the midpoints between points, which smooths a finger's corners. */
export function smoothPath(strokes: number[][]): string {
  return strokes
    .map((xy) => {
      const at = (index: number): number => xy[index] ?? 0;
      let path = `M${at(0).toFixed(1)} ${at(1).toFixed(1)}`;
      for (let i = 2; i + 3 < xy.length; i += 2) {
        const curve = [at(i), at(i + 1), (at(i) + at(i + 2)) / 2, (at(i + 1) + at(i + 3)) / 2];
        path += `Q${curve.map((value) => value.toFixed(1)).join(' ')}`;
      }
      return `${path}L${at(xy.length - 2).toFixed(1)} ${at(xy.length - 1).toFixed(1)}`;
    })
    .join('');
}
