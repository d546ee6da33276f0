import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitLinks } from './links';

test.each([
  ['Call 06 39 98 12 34 5 minutes before', ['tel:0639981234']],
  ['06.39.98.12.34 or +33 (0)1 99 00 12 34', ['tel:0639981234', 'tel:+33199001234']],
  ['+44 20 7946 0958', ['tel:+442079460958']],
  ['See https://example.com/a?b=1, then (www.example.org).', ['https://example.com/a?b=1', 'https://www.example.org']],
  ['Door code 4512, on 06.01.2027 10 h', []],
  ['javascript:alert(1) file:///etc', []],
])('%s', (text, urls) => {
  expect(splitLinks(text).flatMap((part) => part.url ?? [])).toEqual(urls);
});

test('the parts, joined, are the message', () => {
  const piece = fc.oneof(fc.string(), fc.webUrl(), fc.constantFrom(' 0639981234', 'www.', '+33 ', ').', '\n'));
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('');
      expect(splitLinks(text).reduce((joined, part) => joined + part.text, '')).toBe(text);
    }),
    { seed: 5 },
  );
});
