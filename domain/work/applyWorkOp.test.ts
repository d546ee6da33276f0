import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS, shiftInstant } from '../time/instants';
import { isOpen } from './callFacts';
import { createWorkReplay } from './replay';
import { ASSIGNMENT, CALL, COMMENT, DAY, openLedger, OTHER_CALL, OTHER_DAY, paris, SIGNED } from './testing/ledger';

const KINDS = [
  ['workday.start', {}],
  ['workday.end', {}],
  ['workday.end', { noOpenCallSeen: true, statedEndAt: paris('09:00'), reason: 'Forgot' }],
  ['call.start', { assignmentId: ASSIGNMENT }],
  ['call.pause', {}],
  ['call.resume', {}],
  ['call.finish', {}],
  ['call.finish', { statedAt: paris('09:00'), reason: 'Forgot' }],
  ['call.adjust', { adjustedMinutes: 45, adjustReason: 'Started early' }],
  ['call.validate', SIGNED],
  ['call.close', { reason: 'client_absent' }],
  ['task.check', { taskId: 'bins', title: 'Bins', done: true }],
  ['task.check', { taskId: 'bins', title: 'Bins', done: false }],
  ['comment.add', { commentId: COMMENT, text: 'Note' }],
];

const taps = (minStep: number) =>
  fc.array(
    fc.record({
      action: fc.constantFrom(...KINDS),
      workdayId: fc.constantFrom(DAY, OTHER_DAY),
      callId: fc.constantFrom(CALL, OTHER_CALL),
      minutesLater: fc.integer({ min: minStep, max: 200 }),
    }),
    { minLength: 10, maxLength: 60, size: 'max' },
  );

function play(steps, afterEach) {
  const ledger = openLedger();
  let at = paris('08:00');
  ledger.apply(at, 'workday.start');
  for (const { action, minutesLater, ...ids } of steps) {
    at = shiftInstant(at, minutesLater * MINUTE_MS);
    const before = ledger.days;
    afterEach(ledger.apply(at, action[0], { ...ids, ...action[1] }), before, ledger);
  }
  return ledger;
}

test('whatever the order and the clock, the records keep their promises', () => {
  let lockedCallsSeen = 0;
  fc.assert(
    fc.property(taps(-120), (steps) => {
      play(steps, (verdict, before, ledger) => {
        if (verdict.startsWith('rejected')) expect(ledger.days).toBe(before);
        expect(ledger.days.filter((day) => day.status === 'active').length).toBeLessThanOrEqual(1);
        for (const day of ledger.days) expect(day.startAt <= (day.endAt ?? day.startAt)).toBe(true);
        for (const call of before.flatMap((day) => day.calls)) {
          const after = ledger.call(call.id);
          expect(after.computedMinutes).toBeGreaterThanOrEqual(0);
          expect(after.steps.slice(0, call.steps.length)).toEqual(call.steps);
          if (isOpen(call)) continue;
          lockedCallsSeen++;
          expect({ ...after, comments: [] }).toEqual({ ...call, comments: [] });
        }
      });
    }),
    { seed: 1, numRuns: 200 },
  );
  expect(lockedCallsSeen).toBeGreaterThan(100);
});

test('replaying a queue gives the same days however much of it the snapshot already holds', () => {
  fc.assert(
    fc.property(taps(0), (steps) => {
      const snapshots = [];
      const queue = [];
      const ledger = play(steps, (verdict, before, { days, ops }) => {
        if (days === before) return;
        queue.push(ops.at(-1));
        snapshots.push(days);
      });
      const { server: _server, ...onPhone } = ledger.context;
      const recorded = (days) => days.map((day) => ({ ...day, lateWork: undefined }));
      for (const snapshot of snapshots) {
        expect(recorded(createWorkReplay(snapshot, onPhone)(queue))).toEqual(recorded(ledger.days));
      }
    }),
    { seed: 2, numRuns: 100 },
  );
});
