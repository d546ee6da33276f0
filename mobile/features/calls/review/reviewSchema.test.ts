import { expect, test } from 'vitest';
import { reviewSchema } from './reviewSchema';

const read = (time, reason = '') => {
  const { data, error } = reviewSchema(50).safeParse({ time, reason });
  return data ?? `${error.issues[0].path}: ${error.issues[0].message}`;
};

test.each(['90', '1h30', '1 h 30', '1:30'])('“%s” is 90 minutes', (typed) => {
  expect(read(typed, ' Extra floor ')).toEqual({ minutes: 90, reason: 'Extra floor' });
});

test('the recorded time needs no reason, and drops one left over', () => {
  expect(read('50 min', 'left over')).toEqual({ minutes: 50 });
});

test('each fault is placed on its field', () => {
  expect([read('soon'), read('291', 'Extra floor'), read('60', 'abc'), read('60', 'x'.repeat(501))]).toEqual([
    'time: unreadable',
    'time: minutes_out_of_range',
    'reason: reason_required',
    'reason: reason_too_long',
  ]);
});
