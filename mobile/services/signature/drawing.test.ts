import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLANK_DRAWING, cropped, fittedTo, MAX_POINTS, SIGNATURE_IMAGE, smoothPath, withStroke } from './drawing';

const side = fc.integer({ min: 80, max: 1_400 });
const point = fc.tuple(
  fc.double({ min: -200, max: 1_600, noNaN: true }),
  fc.double({ min: -200, max: 1_600, noNaN: true }),
);
const strokeOnPad = fc.record({
  pad: fc.record({ width: side, height: side }),
  points: fc.array(point, { minLength: 1, maxLength: 30 }),
});

const isInside = ({ width, height, strokes }) =>
  strokes.every((xy) => xy.every((value, index) => value >= 0 && value <= (index % 2 === 0 ? width : height)));

test('strokes drawn on pads of any size are all kept, as whole numbers, and fit the image', () => {
  fc.assert(
    fc.property(fc.array(strokeOnPad, { minLength: 1, maxLength: 6 }), (drawn) => {
      const drawing = drawn.reduce((sofar, { pad, points }) => withStroke(sofar, pad, points.flat()), BLANK_DRAWING);
      expect(drawing.strokes.map((xy) => xy.length / 2)).toEqual(drawn.map(({ points }) => points.length));
      expect(drawing.strokes.flat().every(Number.isInteger)).toBe(true);
      expect(isInside(drawing)).toBe(true);
      expect(isInside(fittedTo(cropped(drawing), SIGNATURE_IMAGE))).toBe(true);
    }),
    { seed: 15 },
  );
});

test('a drawing keeps its proportions on a pad of another shape', () => {
  const square = withStroke(BLANK_DRAWING, { width: 200, height: 200 }, [0, 0, 200, 200]);
  expect(fittedTo(square, { width: 400, height: 100 }).strokes).toEqual([[150, 0, 250, 100]]);
});

test('a full drawing takes no more points', () => {
  const pad = { width: 300, height: 150 };
  const full = withStroke(BLANK_DRAWING, pad, Array(2 * MAX_POINTS + 10).fill(50));
  expect(withStroke(full, pad, [1, 1, 2, 2]).strokes.map((xy) => xy.length)).toEqual([2 * MAX_POINTS]);
});

test('a single touch is a dot', () => {
  expect(smoothPath([[3, 4]])).toBe('M3.0 4.0L3.0 4.0');
});
