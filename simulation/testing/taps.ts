import { CodedError } from '@domain/errorCodes';
import { isOpen } from '@domain/work/callFacts';
import { SAMPLE_DRAWING } from '@/services/sync/testing/fakeDevice';
import type { Phone } from './phone';
import type { World } from './world';

const TASKS = ['bins', 'mop', 'dust'].map((id) => ({ id, title: `Task ${id}` }));

/** Only what the screens offer for what this phone shows: every tap is honest. */
export function employeeChoices({ chance, assignmentIds }: World, { app, user }: Phone) {
  const { work } = app.account;
  const say = () => app.messaging.send(user.id, chance.id());
  const call = chance.pick(work.days().flatMap((day) => day.calls.filter(isOpen)));
  const assignmentId = assignmentIds.get(user.id);
  const startCall = () =>
    work.startCall({ callId: chance.id(), clientName: 'Cabinet Morel', assignmentId, tasks: TASKS }, true);
  const isWorking = work.days().some((day) => day.status === 'active');
  if (!call) return isWorking ? [startCall, startCall, () => work.endWorkday(), say] : [work.startWorkday];

  const task = chance.pick(call.tasks);
  const notes = [
    () => task && work.checkTask(call.id, task, !task.done),
    () => work.addComment(call.id, chance.id(), 'Tap leaks'),
    say,
  ];
  if (call.status === 'awaiting_signoff') {
    const validate = () => work.validateCall(call, { rating: 4, drawing: SAMPLE_DRAWING });
    const adjust = () => work.adjustCall(call.id, call.computedMinutes + chance.below(241), 'Long job');
    return [chance.pick(notes), adjust, validate, validate, () => work.closeCall(call.id, 'client_absent')];
  }
  const toggle = () => (call.status === 'paused' ? work.resumeCall(call.id, true) : work.pauseCall(call.id));
  const finish = () => work.finishCall(call.id);
  return [...notes, toggle, finish, finish, isWorking && chance.odds(0.3) ? startCall : finish];
}

function adminChoices({ chance, assignmentIds }: World, { app }: Phone) {
  const [userId, assignmentId] = chance.pick([...assignmentIds]);
  const tasks = TASKS.filter(() => chance.odds(0.7)).map(({ id }) => ({ id, title: `${id} ${chance.below(3)}` }));
  const payload = { assignmentId, userId, date: '2026-11-02', clientName: 'Cabinet Morel', address: '', tasks };
  return [
    () => app.account.record([{ kind: 'assignment.save', payload }]),
    () => app.messaging.send(userId, chance.id()),
  ];
}

/** Not awaited, since the app may die in the middle of it. */
export function tap(world: World, phone: Phone) {
  const choices = (phone.user.role === 'admin' ? adminChoices : employeeChoices)(world, phone);
  void Promise.resolve(world.chance.pick(choices)()).catch((error) => {
    const isToldNotSaved = error instanceof CodedError && error.code === 'storage_failed';
    if (!isToldNotSaved) world.problems.push(`a tap was refused: ${error.message}`);
  });
}
