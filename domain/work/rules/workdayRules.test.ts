import { expect, test } from 'vitest';
import { seemsForgotten } from '../activity';
import { DAY, ledgerWithCall, openLedger, OTHER_CALL, OTHER_DAY, paris, SIGNED } from '../testing/ledger';

const other = { workdayId: OTHER_DAY };

test('a night across the autumn clock change lasts its real 540 minutes, on the date it started', () => {
  const { apply, day } = openLedger();
  apply('2026-10-24 22:00', 'workday.start');
  expect(apply('2026-10-25 06:00', 'workday.end')).toBe('ok');
  expect(day()).toMatchObject({ date: '2026-10-24', status: 'ended', totalMinutes: 540 });
});

test('a split shift is two days on one date', () => {
  const ledger = openLedger();
  ledger.apply('06:00', 'workday.start');
  ledger.apply('09:00', 'workday.end');
  expect(ledger.apply('09:00', 'workday.start', other)).toBe('ok');
  expect(ledger.days.map((day) => `${day.date} ${day.status}`)).toEqual(['2026-11-02 ended', '2026-11-02 active']);
});

test.each(['call.pause', 'call.finish'])('an open call blocks the end, also after %s', (step) => {
  const { apply, day } = ledgerWithCall();
  apply('10:00', step);
  expect(apply('11:00', 'workday.end')).toBe('rejected call_open');
  expect(day().status).toBe('active');
});

test('an open call that the ending phone could not see does not cost it its end', () => {
  const { apply, day, call } = ledgerWithCall();
  expect(apply('11:00', 'workday.end', { noOpenCallSeen: true })).toBe('conflict ended_with_open_call');
  expect(apply('11:30', 'call.finish')).toBe('ok');
  expect(day()).toMatchObject({ endAt: paris('11:00'), lateWork: true });
  expect(call().computedMinutes).toBe(150);
});

test('a second phone’s start joins the day, its calls land there, and the later end holds', () => {
  const ledger = openLedger();
  ledger.apply('08:00', 'workday.start');
  ledger.apply('12:00', 'workday.end');
  expect(ledger.apply('08:05', 'workday.start', other)).toBe('conflict day_joined');
  expect(ledger.apply('09:00', 'call.start', other)).toBe('conflict day_already_ended');
  ledger.apply('10:00', 'call.close', { reason: 'client_absent' });
  expect(ledger.apply('13:00', 'workday.end', other)).toBe('conflict day_end_moved');
  expect(ledger.apply('12:30', 'workday.end')).toBe('conflict day_already_ended');
  expect(ledger.days).toMatchObject([
    { id: DAY, totalMinutes: 300, lateWork: true, replacedEnds: [paris('12:00')], calls: [{ workdayId: DAY }] },
  ]);
});

test('Monday arriving after Tuesday began is a day of its own, ended at its latest event until its end comes', () => {
  const { apply, day } = openLedger();
  apply('2026-11-03 08:00', 'workday.start', other);
  expect(apply('08:00', 'workday.start')).toBe('conflict day_arrived_late');
  apply('09:00', 'call.start');
  apply('10:00', 'call.close', { reason: 'client_absent' });
  expect(day()).toMatchObject({ status: 'ended', endAt: paris('10:00'), provisionalEnd: true, lateWork: true });
  expect(apply('16:00', 'workday.end')).toBe('ok');
  expect(day()).toMatchObject({ totalMinutes: 480, provisionalEnd: undefined });
  expect(day(OTHER_DAY).status).toBe('active');
});

test('the next day does not join one whose end waits behind a signature', () => {
  const { apply, day } = ledgerWithCall();
  apply('10:00', 'call.finish');
  expect(apply('2026-11-03 08:00', 'workday.start', { ...other, endedWorkdayId: DAY })).toBe('ok');
  expect(apply('2026-11-03 09:00', 'call.start', { ...other, callId: OTHER_CALL })).toBe('ok');
  expect([apply('10:05', 'call.validate', SIGNED), apply('16:00', 'workday.end')]).toEqual(['ok', 'ok']);
  expect(day()).toMatchObject({ totalMinutes: 480, lateWork: false });
  expect(day(OTHER_DAY)).toMatchObject({ status: 'active', calls: [{ id: OTHER_CALL }] });
});

test('a forgotten day takes its real times, whatever was tidied up the next morning', () => {
  const { apply, day, call } = ledgerWithCall({ tasks: [{ id: 'bins', title: 'Bins' }] });
  const morning = '2026-11-03 08:00';
  expect(seemsForgotten(day(), paris('11:59'), 'Europe/Paris', call())).toBe(false);
  expect(seemsForgotten(day(), paris('12:00'), 'Europe/Paris', call())).toBe(true);
  apply(morning, 'task.check', { taskId: 'bins', title: 'Bins', done: true });
  apply(morning, 'call.pause');
  expect(seemsForgotten(day(), paris(morning), 'Europe/Paris', call())).toBe(true);

  expect(apply(morning, 'call.finish', { statedAt: paris('11:00'), reason: 'Forgot to finish' })).toBe('ok');
  apply(morning, 'call.close', { reason: 'client_absent' });
  expect(apply(morning, 'workday.end', { statedEndAt: paris('12:00') })).toBe('rejected reason_required');
  expect(apply(morning, 'workday.end', { statedEndAt: paris('12:00'), reason: 'Forgot to end' })).toBe('ok');
  expect(call().computedMinutes).toBe(120);
  expect(day()).toMatchObject({ totalMinutes: 240, statedEnd: { tappedAt: paris(morning), reason: 'Forgot to end' } });
});

test('a stated time cannot precede recorded work', () => {
  const { apply, day, call } = ledgerWithCall({ tasks: [{ id: 'bins', title: 'Bins' }] });
  apply('10:00', 'task.check', { taskId: 'bins', title: 'Bins', done: true });
  const reason = 'Stopped earlier';
  expect(apply('11:00', 'call.finish', { statedAt: paris('09:30'), reason })).toBe('conflict stated_time_moved');
  apply('11:00', 'call.validate', SIGNED);
  expect(apply('12:00', 'workday.end', { statedEndAt: paris('08:30'), reason })).toBe('conflict stated_time_moved');
  expect([call().computedMinutes, day().endAt]).toEqual([60, paris('10:00')]);
});

test('a time in the future moves to now, with the phone’s time beside it', () => {
  const { apply, day } = openLedger({ now: paris('08:00') });
  expect(apply('08:03', 'workday.start')).toBe('ok');
  expect(day()).toMatchObject({ startAt: paris('08:00'), phoneStartAt: paris('08:03'), clockSuspect: true });
});
