import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateAt, weekOf } from '../time/calendar';
import { MINUTE_MS, shiftInstant } from '../time/instants';
import { openLedger, paris } from '../work/testing/ledger';
import { createHoursColumn } from './decimalHours';
import { timesheetOf } from './timesheet';

const SEEDED = { seed: 11, numRuns: 100 };
const TODAY = '2026-12-01';
const PERIOD = { from: '2026-10-01', to: '2026-11-30' };
const sum = (values) => values.reduce((total, value) => total + value, 0);

function dayOf(startAt, minutes) {
  const ledger = openLedger();
  ledger.apply(startAt, 'workday.start');
  ledger.apply(shiftInstant(startAt, minutes * MINUTE_MS), 'workday.end');
  return ledger.day();
}

test('every worked minute counts once, in the week and on the date where its day began', () => {
  const spans = fc.array(fc.tuple(fc.nat(6_000), fc.integer({ min: 1, max: 900 })), { maxLength: 10 });
  // From a Friday, over the clock change and into the next week.
  const origin = paris('2026-10-23 00:00');
  const property = fc.property(spans, (list) => {
    const days = list.map(([start, minutes], index) => ({
      ...dayOf(shiftInstant(origin, start * MINUTE_MS), minutes),
      id: `day-${index}`,
    }));
    const worked = new Set(list.flatMap(([start, length]) => Array.from({ length }, (_, minute) => start + minute)));
    const sheet = timesheetOf(days, PERIOD, TODAY);
    expect(sheet.minutes).toBe(worked.size);
    expect(sum(sheet.weeks.flatMap(({ dates }) => dates.map(({ minutes }) => minutes)))).toBe(worked.size);
    expect(timesheetOf([...days].reverse(), PERIOD, TODAY)).toEqual(sheet);
    for (const { week, days: ofWeek } of sheet.weeks) {
      for (const { day } of ofWeek) expect(weekOf(dateAt(day.startAt, 'Europe/Paris'))).toEqual(week);
    }
  });
  fc.assert(property, SEEDED);
});

test('a night from Sunday to Monday counts once, in Sunday’s week', () => {
  const days = [dayOf(paris('2026-11-01 22:00'), 420)];
  expect(timesheetOf(days, weekOf('2026-11-01'), TODAY).minutes).toBe(420);
  expect(timesheetOf(days, weekOf('2026-11-02'), TODAY).minutes).toBe(0);
});

test('decimal hours stay within a hundredth on each row, and add up to the rounded total', () => {
  const property = fc.property(fc.array(fc.nat(1_000)), (column) => {
    const hours = column.map(createHoursColumn());
    hours.forEach((value, row) => expect(Math.abs(value - column[row] / 60)).toBeLessThan(0.01));
    expect(sum(hours).toFixed(2)).toBe((sum(column) / 60).toFixed(2));
  });
  fc.assert(property, SEEDED);
});
