import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dateAt, instantOf, monthOf, timeAt, weekOf } from './calendar';
import { formatDate, formatMinutes } from './format';

const PARIS = 'Europe/Paris';

test('dates and times are those of the company’s zone', () => {
  expect(dateAt('2026-07-01T22:30:00.000Z', PARIS)).toBe('2026-07-02');
  expect(timeAt('2026-07-01T22:30:00.000Z', PARIS)).toBe('00:30');
  expect(timeAt('2026-07-01T22:30:00.000Z', 'America/St_Johns')).toBe('20:00');
});

test('weeks start on Monday, and months end on their last day', () => {
  expect(weekOf('2026-11-01')).toEqual({ from: '2026-10-26', to: '2026-11-01' });
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('a repeated hour gives its first pass and a skipped one the hour after', () => {
  expect(instantOf('2026-10-25', '02:30', PARIS)).toBe('2026-10-25T00:30:00.000Z');
  expect(timeAt(instantOf('2027-03-28', '02:30', PARIS), PARIS)).toBe('03:30');
});

test('a time of day reads back the same on any date, in any zone', () => {
  const zones = fc.constantFrom(PARIS, 'America/Montreal', 'Pacific/Auckland', 'Asia/Kolkata', 'UTC');
  fc.assert(
    fc.property(fc.nat(800), fc.constantFrom('00:00', '05:45', '12:00', '23:59'), zones, (days, time, zone) => {
      const date = addDays('2026-01-01', days);
      const instant = instantOf(date, time, zone);
      expect([dateAt(instant, zone), timeAt(instant, zone)]).toEqual([date, time]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('durations and dates are written as people say them', () => {
  expect([0, 50, 420, 810, 665].map(formatMinutes)).toEqual(['0 min', '50 min', '7 h', '13 h 30', '11 h 05']);
  expect(formatDate('2026-11-01', 'weekdayAndMonth', 'en')).toBe('Sunday 1 November');
  expect(formatDate('2026-11-01', 'weekdayAndMonth', 'fr')).toBe('dimanche 1er novembre');
  expect(formatDate('2026-11-21', 'dayAndMonth', 'fr')).toBe('21 novembre');
});
