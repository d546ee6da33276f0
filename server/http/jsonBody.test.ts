import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundJson, MAX_JSON_DEPTH, MAX_JSON_LIST } from './jsonBody';

const nested = (depth: number, inner: string) => '['.repeat(depth) + inner + ']'.repeat(depth);

test('JSON within the limits is untouched, whatever its strings hold', () => {
  const tricky = fc.string({ unit: fc.constantFrom(...'[]{},"\\a'), size: 'large' });
  fc.assert(
    fc.property(fc.jsonValue({ maxDepth: 8 }), tricky, (value, text) => {
      const json = nested(MAX_JSON_DEPTH - 12, JSON.stringify([text, value, { [text]: text }]));
      expect(boundJson(json)).toBe(json);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('only what is too deep becomes null', () => {
  const json = nested(MAX_JSON_DEPTH, '1,{"a":["]"]},2,[[],[]],3');
  expect(boundJson(json)).toBe(nested(MAX_JSON_DEPTH, '1,null,2,null,3'));
});

test('a list is refused from one item past the limit', () => {
  expect(() => boundJson(JSON.stringify(Array(MAX_JSON_LIST).fill(0)))).not.toThrow();
  expect(() => boundJson(JSON.stringify(Array(MAX_JSON_LIST + 1).fill(0)))).toThrow('items');
});
