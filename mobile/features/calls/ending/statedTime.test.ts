import { expect, test } from 'vitest';
import { statedTime } from './statedTime';

const bounds = { lastWorkAt: '2026-11-04T09:12:40.000Z', now: '2026-11-04T16:00:10.000Z', timeZone: 'Europe/Paris' };

test.each([
  ['11h30', { at: '2026-11-04T10:30:00.000Z' }],
  ['10:12', { at: bounds.lastWorkAt }],
  ['10:11', { fault: 'tooEarly' }],
  ['1700', { at: '2026-11-04T16:00:00.000Z' }],
  ['17:01', { fault: 'future' }],
  ['noon', { fault: 'unreadable' }],
])('“%s” after work at 10:12:40, at 17:00:10', (typed, expected) => {
  expect(statedTime('2026-11-04', typed, bounds)).toEqual(expected);
});

test('in the hour that comes twice, it is the pass after the last work', () => {
  const night = { ...bounds, lastWorkAt: '2026-10-25T00:50:00.000Z' };
  expect(statedTime('2026-10-25', '02:20', night)).toEqual({ at: '2026-10-25T01:20:00.000Z' });
});
