import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pastedTasks } from './pastedTasks';

test.each([
  '- Bins\r\n\r\n• Floor\r\n',
  '1. Bins\n2) Floor',
  '1.Bins\n(2) Floor',
  '1 - Bins\n2/ Floor',
  'a) Bins\nb. Floor',
  '> * Bins\n>\n> 2. Floor',
  '- [ ] Bins\n☐ Floor',
  '\uf0b7\tBins\no\tFloor',
  '\ufeff1\tBins\tFALSE\n2\t"Floor"\t\n\t\t',
  '-Bins\r-----\r\u00a0–\u00a0Floor',
  '1.1. Bins\u20281.2. Floor',
  '"Bins\nFloor"',
])('%j is two tasks', (text) => expect(pastedTasks(text)).toEqual(['Bins', 'Floor']));

test.each([
  '2 bins to empty',
  '1.5 L of bleach',
  '8-10 rue Neuve',
  '9:30 open the gate',
  '-18 °C freezer',
  'M. Morel’s office',
  '1er étage',
  '1/2 of the hall',
  '"Wet floor" sign out',
  '204',
])('%j is kept whole', (title) => expect(pastedTasks(title)).toEqual([title]));

test('the cells of a row make one task', () => {
  expect(pastedTasks('1\tKitchen\t"Wipe the ""red"" table"\t2')).toEqual(['Kitchen – Wipe the "red" table – 2']);
});

test('no text gives a blank task, or one of several lines', () => {
  const pieces = fc.constantFrom('\n', '\r', '\t', ' ', '\u200b', '-', '•', '1', '.', '"', 'é', 'Bins');
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (text) => pastedTasks(text).every((title) => /^\S(.*\S)?$/.test(title))),
    { seed: 4 },
  );
});
