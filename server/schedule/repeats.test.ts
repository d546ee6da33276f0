import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { instantOf } from '@domain/time/calendar';
import { openOffice } from './testing/office';
import { tasksNamed, WEDNESDAY } from './testing/planner';

const DAY = 24 * 60;
const addresses = (listed) => listed.map(({ date, address }) => `${date.slice(8)} ${address}`);

test('a year of Mondays, Wednesdays and Fridays is one op, with distinct UUIDs', async () => {
  const { repeat, list } = await openOffice();
  await repeat({ until: '2027-11-02' });
  const ids = (await list('2026-01-01', '2028-01-01')).map(({ id }) => z.uuid().parse(id));
  expect(new Set(ids).size).toBe(156);
});

test('a repeat with no end never runs out, and keeps its weeks', async () => {
  const { repeat, dates } = await openOffice();
  await repeat({ weekdays: [3], everyWeeks: 2 });
  expect(await dates('2026-10-01', '2026-12-03')).toEqual([WEDNESDAY, '2026-11-18', '2026-12-02']);
  expect(await dates('2076-11-01', '2076-11-28')).toHaveLength(2);
});

test('a weekly assignment keeps its weekday and time across a clock change', async () => {
  const { repeat, list } = await openOffice({ startAt: '2026-10-12T06:00:00.000Z' });
  await repeat({ from: '2026-10-12', weekdays: [7], startTime: '08:30' });
  const starts = (await list('2026-10-12', '2026-11-01')).map((one) =>
    instantOf(one.date, one.startTime, 'Europe/Paris'),
  );
  expect(starts).toEqual(['2026-10-18T06:30:00.000Z', '2026-10-25T07:30:00.000Z', '2026-11-01T07:30:00.000Z']);
});

test('a change to the repeat spares what is past, started, edited by itself or deleted', async () => {
  const { company, repeat, list, edit, startCall, claire } = await openOffice();
  const saved = await repeat({ weekdays: [1, 2, 3, 4, 5, 6, 7], address: 'old' });
  const week = () => list(WEDNESDAY, '2026-11-09');
  const before = await week();
  company.advance(DAY);
  await startCall(before[1].id);
  await edit(before[2], { address: 'alone' });
  await claire.send('assignment.delete', { assignmentId: before[3].id });

  await repeat({ ...saved, address: 'new' });
  expect(addresses(await week())).toEqual(['04 old', '05 old', '06 alone', '08 new', '09 new']);
  expect((await week()).at(-1).id).toBe(before[5].id);
  await repeat({ ...saved, address: 'newer', includeEdited: true });
  expect(addresses(await week())).toEqual(['04 old', '05 old', '06 newer', '08 newer', '09 newer']);
  await claire.send('repeat.end', { repeatId: saved.repeatId, from: WEDNESDAY });
  expect(addresses(await list(WEDNESDAY, '2027-11-01'))).toEqual(['04 old', '05 old']);
});

test('the opened occurrence follows the change, unless another admin has edited it meanwhile', async () => {
  const { repeat, list, edit, paul } = await openOffice();
  const saved = await repeat();
  const [first] = await list();
  const opened = { assignmentId: first.id, baseUpdatedAt: first.updatedAt };
  await edit(first, { address: 'mine' });
  await repeat({ ...saved, address: 'all', opened });
  expect(addresses(await list())).toEqual(['04 all']);
  await edit((await list())[0], { address: 'Paul’s' }, paul);
  await repeat({ ...saved, address: 'all again', opened });
  expect(addresses(await list())).toEqual(['04 Paul’s']);
});

test('a change that would wipe another admin’s later change is a conflict', async () => {
  const { repeat, list, paul } = await openOffice();
  const saved = await repeat();
  const baseUpdatedAt = (await list())[0].updatedAt;
  await repeat({ ...saved, from: '2026-12-02', address: 'December', baseUpdatedAt });
  expect(await paul.send('repeat.save', { ...saved, baseUpdatedAt })).toMatchObject({ code: 'assignment_stale' });
  expect(await paul.send('repeat.end', { ...saved, baseUpdatedAt })).toMatchObject({ code: 'assignment_stale' });
  expect(addresses(await list('2026-11-30', '2026-12-02'))).toEqual(['30 12 quai Saint-Michel', '02 December']);
});

test('a call started offline still links to its occurrence after the repeat changed', async () => {
  const { repeat, list, startCall } = await openOffice();
  const saved = await repeat();
  const [onPhone] = await list();
  await repeat({ ...saved, tasks: tasksNamed('Sinks') });
  const call = await startCall(onPhone.id, { tasks: onPhone.tasks, assignmentUpdatedAt: onPhone.updatedAt });
  expect(call.result).toMatchObject({ status: 'ok' });
  await call.tick('Bins');
  expect(await list()).toMatchObject([{ id: onPhone.id, progress: { callId: call.callId, done: 1, total: 2 } }]);
});

test('an occurrence moved to another week shows there only', async () => {
  const { repeat, list, edit, dates } = await openOffice();
  await repeat({ weekdays: [3] });
  await edit((await list())[0], { date: '2026-11-10' });
  expect(await dates('2026-11-02', '2026-11-08')).toEqual([]);
  expect(await dates('2026-11-09', '2026-11-15')).toEqual(['2026-11-10', '2026-11-11']);
});

test('a repeat with no date in it, and a huge range, are refused', async () => {
  const { job, repeat, claire } = await openOffice();
  const empty = { ...job, repeatId: randomUUID(), from: WEDNESDAY, until: '2026-11-05', weekdays: [1], everyWeeks: 1 };
  expect(await claire.send('repeat.save', empty)).toMatchObject({ status: 'rejected', code: 'repeat_empty' });
  for (let count = 0; count < 30; count += 1) await repeat({ weekdays: [1, 2, 3, 4, 5, 6, 7] });
  expect((await claire.get('/assignments?from=2027-01-01&to=2029-12-31')).body.code).toBe('range_too_long');
});
