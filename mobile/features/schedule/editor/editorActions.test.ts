import { expect, test } from 'vitest';
import { saveActions } from './editorActions';
import { editorSchema, plannedDates, type EditorValues } from './editorValues';

const WEDNESDAY = '2026-11-04';
const typed = (more: Partial<EditorValues>): EditorValues => ({
  assignmentId: crypto.randomUUID(),
  repeatId: crypto.randomUUID(),
  userId: crypto.randomUUID(),
  date: WEDNESDAY,
  clientName: 'Cabinet Morel',
  address: '',
  startTime: '',
  notes: '',
  tasks: [],
  newTasks: '',
  repeats: true,
  weekdays: [3],
  everyWeeks: '2',
  until: '',
  includeEdited: false,
  ...more,
});
const faults = (more) =>
  editorSchema(WEDNESDAY)
    .safeParse(typed(more))
    .error?.issues.map((one) => `${one.path} ${one.message}`);

test('a new repeat starts on the first chosen weekday, and a changed one keeps its weeks', () => {
  const mondays = typed({ weekdays: [1] });
  expect(plannedDates(mondays, WEDNESDAY)).toEqual(['2026-11-09', '2026-11-23', '2026-12-07']);
  expect(plannedDates(mondays, WEDNESDAY, WEDNESDAY)).toEqual(['2026-11-16', '2026-11-30', '2026-12-14']);
});

test('a single assignment that becomes a repeat is not there twice', () => {
  const single = { entry: { assignment: { updatedAt: '2026-11-01T08:00:00.000Z' } } } as never;
  expect(saveActions(typed({}), single, WEDNESDAY)).toMatchObject([
    { kind: 'assignment.save', payload: { date: WEDNESDAY } },
    { kind: 'repeat.save', payload: { from: '2026-11-18' } },
  ]);
  expect(saveActions(typed({ weekdays: [4] }), single, WEDNESDAY)).toMatchObject([
    { kind: 'repeat.save', payload: { from: '2026-11-05' } },
    { kind: 'assignment.delete' },
  ]);
});

test('each fault names its field', () => {
  expect(faults({ startTime: ' 8 h 30 ', everyWeeks: ' 3 ' })).toBeUndefined();
  expect(faults({ startTime: '25h' })).toEqual(['startTime start_time_invalid']);
  expect(faults({ weekdays: [], everyWeeks: '1,5' })).toEqual([
    'weekdays weekday_required',
    'everyWeeks interval_invalid',
  ]);
  expect(faults({ weekdays: [1], until: '2026-11-08' })).toEqual(['until repeat_empty']);
});
