import { expect, test } from 'vitest';
import { parseClockTime, parseDuration } from './typed';

test.each([
  '90',
  ' 90 min',
  '90mn',
  '1h30',
  '1 h 30',
  '1H30',
  '1:30',
  '01:30',
  '1 h 30 min',
  '1,5 h',
  '1.5h',
  '1\u00a0h\u00a030',
])('%j is 90 minutes', (typed) => expect(parseDuration(typed)).toBe(90));

test.each(['', 'abc', '-5', '1.30', '1,5', '1.30h', '1 30', '1h75', '9e1'])('%j is not read as a duration', (typed) =>
  expect(parseDuration(typed)).toBeUndefined(),
);

test.each(['17:30', '17h30', '17 H 30', '17.30', '1730', '17 30', '5:30 pm'])('%j is 17:30', (typed) =>
  expect(parseClockTime(typed)).toBe('17:30'),
);

test('short and impossible clock times', () => {
  expect(['7', '7h', '730', '12 am'].map(parseClockTime)).toEqual(['07:00', '07:00', '07:30', '00:00']);
  expect(['24:00', '17:60', '17 pm', ''].map(parseClockTime)).toEqual([undefined, undefined, undefined, undefined]);
});
