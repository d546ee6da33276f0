import type { CountedDay } from '@domain/totals/countedDays';
import { createDurationCells, dateTimeCell, type Row, type Sheet, type SheetStyle } from './sheet';
import { WORDS } from './words';

/** Rounding is carried within one person's rows, so that nobody's pay depends on a colleague's. */
function createPersonCells(style: SheetStyle): (counted: CountedDay) => Row {
  const span = createDurationCells(style);
  const validated = createDurationCells(style);
  const unsigned = createDurationCells(style);
  return ({ day, ...counted }) => [
    day.date,
    dateTimeCell(day.startAt, style),
    dateTimeCell(day.endAt, style),
    ...span(counted.minutes),
    counted.overlapMinutes,
    ...validated(counted.validatedMinutes),
    ...unsigned(counted.unsignedMinutes),
    counted.callCount,
    counted.flags.map((flag) => WORDS[style.language].flags[flag]).join(' | '),
  ];
}

export const hoursSheet: Sheet = async function* (pages, style) {
  yield WORDS[style.language].hoursColumns;
  let person: { id: string; cells(counted: CountedDay): Row } | undefined;
  for await (const { user, days } of pages) {
    if (person?.id !== user.id) person = { id: user.id, cells: createPersonCells(style) };
    for (const counted of days) yield [user.displayName, user.email, ...person.cells(counted)];
  }
};
