import { describe, expect, test } from 'vitest';
import { withEditedTasks } from '../taskEdits';
import { ASSIGNMENT, COMMENT, ledgerWithCall, openLedger, paris, SIGNED } from '../testing/ledger';

const BINS = { id: 'bins', title: 'Empty the bins' };
const MOP = { id: 'mop', title: 'Mop the hall' };
const assignment = {
  id: ASSIGNMENT,
  userId: 'amina',
  address: '12 quai',
  tasks: [BINS, MOP],
  updatedAt: paris('07:00'),
};
const scheduled = (stored = assignment, call = {}) =>
  ledgerWithCall({ assignmentId: ASSIGNMENT, ...call }, { assignment: stored });
const tick = ({ id, title }, done = true) => ({ taskId: id, title, done });

function finishedAfter50Minutes(ledger = ledgerWithCall()) {
  ledger.apply('09:30', 'call.pause');
  ledger.apply('09:40', 'call.resume');
  ledger.apply('10:00', 'call.finish');
  return ledger;
}

test('a call needs a day and a client name', () => {
  const { apply } = openLedger();
  expect(apply('09:00', 'call.start')).toBe('rejected unknown_workday');
  apply('08:00', 'workday.start');
  expect(apply('09:00', 'call.start', { clientName: ' \u200b ' })).toBe('rejected client_name_required');
});

describe('worked time', () => {
  test('leaves pauses out', () => {
    expect(finishedAfter50Minutes().call()).toMatchObject({ status: 'awaiting_signoff', computedMinutes: 50 });
  });

  test('is summed exactly and rounded once, and a finish from paused adds none', () => {
    const { apply, call } = ledgerWithCall();
    apply('2026-11-02T08:00:15.000Z', 'call.pause');
    apply('2026-11-02T08:10:00.000Z', 'call.resume');
    apply('2026-11-02T08:10:15.000Z', 'call.pause');
    apply('11:00', 'call.finish');
    expect(call().computedMinutes).toBe(1);
  });

  test('a step dated before the last one moves up to it and flags the day', () => {
    const { apply, call, day } = ledgerWithCall();
    expect(apply('08:30', 'call.finish')).toBe('ok');
    expect(call().steps[1]).toMatchObject({ at: paris('09:00'), phoneAt: paris('08:30') });
    expect(day().clockSuspect).toBe(true);
  });

  test.each([
    [{ adjustedMinutes: 60 }, 'rejected reason_required'],
    [{ adjustedMinutes: 60, adjustReason: ' abcd ' }, 'rejected reason_required'],
    [{ adjustedMinutes: 291, adjustReason: 'Long job' }, 'rejected minutes_out_of_range'],
    [{ adjustedMinutes: 301, adjustReason: 'Long job', seenComputedMinutes: 60 }, 'rejected minutes_out_of_range'],
    [{ adjustedMinutes: -1, adjustReason: 'Long job' }, 'rejected minutes_out_of_range'],
    [{ adjustedMinutes: 290, adjustReason: 'Long job' }, 'ok'],
    [{ adjustedMinutes: 0, adjustReason: 'No work' }, 'ok'],
    [{ adjustedMinutes: 50 }, 'ok'],
  ])('adjusting 50 minutes with %j is %s', (adjustment, verdict) => {
    expect(finishedAfter50Minutes().apply('10:01', 'call.adjust', adjustment)).toBe(verdict);
  });
});

describe('sign-off', () => {
  test.each([
    [{ rating: undefined }, 'rating_required'],
    [{ rating: 6 }, 'rating_required'],
    [{ strokePoints: 19 }, 'signature_required'],
    [{ signatureUrl: '/media/signature/never-uploaded' }, 'signature_invalid'],
    [{ minutes: 291 }, 'minutes_out_of_range'],
  ])('is refused with %j', (fault, code) => {
    expect(finishedAfter50Minutes().apply('10:05', 'call.validate', { ...SIGNED, ...fault })).toBe(`rejected ${code}`);
  });

  test('stands, and flags its day, when a corrected clock has changed the recorded minutes since', () => {
    const { apply, call, day } = finishedAfter50Minutes();
    const asShown = { minutes: 400, seenComputedMinutes: 400 };
    expect(apply('10:05', 'call.validate', { ...SIGNED, ...asShown })).toBe('conflict signed_version_kept');
    expect(call()).toMatchObject({ status: 'validated', computedMinutes: 50, adjustedMinutes: 400 });
    expect(day().clockSuspect).toBe(true);
  });

  test('needs a finished call', () => {
    expect(ledgerWithCall().apply('10:00', 'call.validate', SIGNED)).toBe('rejected call_not_finished');
  });

  test('stores what the client saw, and keeps another phone’s tick beside it', () => {
    const { apply, call, day } = finishedAfter50Minutes(scheduled());
    apply('10:01', 'task.check', tick(MOP));
    apply('10:02', 'call.adjust', { adjustedMinutes: 80, adjustReason: 'Other phone' });
    const tasks = [{ ...BINS, done: false }];
    expect(apply('10:05', 'call.validate', { ...SIGNED, tasks, minutes: 50 })).toBe('conflict signed_version_kept');
    expect(call()).toMatchObject({ status: 'validated', tasks, adjustedMinutes: undefined });
    expect(day().lateEntries).toMatchObject([{ kind: 'task.check', payload: { taskId: 'mop' } }]);
  });

  test('late ticks and comments are kept without changing the signed record', () => {
    const { apply, call, day } = finishedAfter50Minutes(scheduled());
    apply('10:05', 'call.validate', SIGNED);
    const signed = call();
    expect(apply('09:50', 'task.check', tick(BINS))).toBe('conflict call_locked');
    expect(apply('09:55', 'comment.add', { commentId: COMMENT, text: 'Tap leaks' })).toBe('conflict call_locked');
    expect({ ...call(), comments: [] }).toEqual(signed);
    expect(day()).toMatchObject({ lateWork: true, lateEntries: [{ kind: 'task.check' }] });
    expect(call().comments).toMatchObject([{ text: 'Tap leaks', late: true }]);
  });

  test('closing for another reason needs a note, and frees the day', () => {
    const { apply, call } = ledgerWithCall();
    expect(apply('09:05', 'call.close', { reason: 'other', note: ' ' })).toBe('rejected note_required');
    expect(apply('09:05', 'call.close', { reason: 'other', note: 'Flooded' })).toBe('ok');
    expect(call()).toMatchObject({ status: 'closed', closeNote: 'Flooded' });
    expect(apply('09:10', 'workday.end')).toBe('ok');
  });
});

describe('a call from an assignment', () => {
  test('copies its tasks, and its address labels the steps', () => {
    const loc = { lat: 48.85, lng: 2.35, accuracyM: 10, capturedAt: paris('09:00') };
    expect(scheduled(assignment, { loc }).call()).toMatchObject({
      tasks: [BINS, MOP],
      steps: [{ loc: { label: '12 quai' } }],
    });
  });

  test('takes an edit made since the phone’s copy, which an offline tick then beats', () => {
    const edited = { ...assignment, tasks: [{ ...BINS, title: 'Sort the bins' }], updatedAt: paris('08:30') };
    const { apply, call } = scheduled(edited, { tasks: [BINS, MOP], assignmentUpdatedAt: assignment.updatedAt });
    expect(call().tasks).toMatchObject(edited.tasks);
    expect(apply('09:10', 'task.check', tick(BINS))).toBe('conflict task_kept');
    expect(apply('09:20', 'task.check', tick(MOP))).toBe('conflict task_kept');
    expect(call().tasks).toEqual([
      { ...BINS, done: true, doneAt: paris('09:10') },
      { ...MOP, done: true, doneAt: paris('09:20') },
    ]);
  });

  test('stands with its own copy when the assignment is now a colleague’s', () => {
    const { apply, call } = openLedger({ assignment: { ...assignment, userId: 'luis' } });
    apply('08:00', 'workday.start');
    expect(apply('09:00', 'call.start', { assignmentId: ASSIGNMENT, tasks: [MOP] })).toBe('conflict assignment_gone');
    expect(call()).toMatchObject({ tasks: [MOP], address: undefined });
  });

  test('an edit changes only unticked tasks', () => {
    const { apply, call } = scheduled();
    apply('09:10', 'task.check', tick(BINS));
    const dust = { id: 'dust', title: 'Dust' };
    expect(withEditedTasks(call(), [dust, { ...BINS, title: 'Renamed' }]).tasks).toMatchObject([
      { ...BINS, done: true },
      dust,
    ]);
  });
});
