import type { Instant } from '../../fields';
import type { OpOf } from '../../ops';
import { dateAt } from '../../time/calendar';
import { earlierOf, laterOf, msBetween, wholeMinutes } from '../../time/instants';
import { lastWorkOnDay, latestEventOnDay } from '../activity';
import { isSufficientReason } from '../adjustment';
import { isOpen } from '../callFacts';
import { MAX_RECORD_ENTRIES } from '../limits';
import type { Workday } from '../records';
import {
  accept,
  findDay,
  keepLate,
  notingClock,
  possibleTime,
  refuse,
  settle,
  UNCHANGED,
  type RuleResult,
  type WorkContext,
} from './rule';

function endedAt(day: Workday, endAt: Instant): Workday {
  return { ...day, status: 'ended', endAt, totalMinutes: wholeMinutes(msBetween(day.startAt, endAt)) };
}

export function endedProvisionally(day: Workday): Workday {
  return { ...endedAt(day, latestEventOnDay(day)), provisionalEnd: true };
}

const contains = (day: Workday, at: Instant): boolean => day.startAt <= at && (!day.endAt || at < day.endAt);

export function startWorkday(days: readonly Workday[], op: OpOf<'workday.start'>, context: WorkContext): RuleResult {
  const { workdayId, endedWorkdayId, loc } = op.payload;
  if (findDay(days, workdayId)) return UNCHANGED;
  const time = possibleTime(op.createdAt, context);

  const endedOnPhone = findDay(days, endedWorkdayId);
  const awaitingItsEnd =
    endedOnPhone?.status === 'active' && endedOnPhone.startAt <= time.at ? endedOnPhone : undefined;
  const host = days.find((day) => day !== awaitingItsEnd && contains(day, time.at));
  if (host) {
    if (host.opIds.length >= MAX_RECORD_ENTRIES) return refuse('record_full');
    const joined = { ...host, aliases: [...host.aliases, workdayId], opIds: [...host.opIds, op.id] };
    return keepLate('day_joined', notingClock(joined, time));
  }

  const day: Workday = {
    id: workdayId,
    userId: context.userId,
    date: dateAt(time.at, context.timeZone),
    status: 'active',
    startAt: time.at,
    startLoc: loc,
    phoneStartAt: time.phoneAt,
    totalMinutes: 0,
    clockSuspect: time.phoneAt !== undefined,
    lateWork: false,
    aliases: [],
    opIds: [op.id],
    lateEntries: [],
    replacedEnds: [],
    calls: [],
  };
  if (days.some((stored) => stored.startAt > time.at)) return keepLate('day_arrived_late', endedProvisionally(day));
  return awaitingItsEnd ? accept(endedProvisionally(awaitingItsEnd), day) : accept(day);
}

export function endWorkday(days: readonly Workday[], op: OpOf<'workday.end'>, context: WorkContext): RuleResult {
  const { workdayId, statedEndAt, reason, noOpenCallSeen, loc } = op.payload;
  const day = findDay(days, workdayId);
  if (!day) return refuse('unknown_workday');
  if (statedEndAt && !isSufficientReason(reason)) return refuse('reason_required');
  if (day.opIds.length >= 2 * MAX_RECORD_ENTRIES) return refuse('record_full');

  const lastWorkAt = lastWorkOnDay(day);
  const tap = possibleTime(op.createdAt, context, lastWorkAt);
  const wantedEnd = earlierOf(statedEndAt ?? tap.at, tap.at);
  const endAt = laterOf(wantedEnd, lastWorkAt);
  const noted = { ...day, opIds: [...day.opIds, op.id] };
  const ended: Workday = {
    ...notingClock(endedAt(noted, endAt), tap),
    endLoc: loc,
    phoneEndAt: tap.phoneAt,
    statedEnd: statedEndAt && reason ? { tappedAt: tap.at, reason } : undefined,
    provisionalEnd: undefined,
  };

  if (day.endAt && !day.provisionalEnd) {
    if (endAt <= day.endAt) return keepLate('day_already_ended', noted);
    return keepLate('day_end_moved', { ...ended, replacedEnds: [...day.replacedEnds, day.endAt] });
  }

  const openCalls = day.calls.filter(isOpen);
  if (openCalls.length > 0) {
    const couldHaveKnown = !noOpenCallSeen && openCalls.some((call) => call.steps[0].at <= op.createdAt);
    return couldHaveKnown ? refuse('call_open') : keepLate('ended_with_open_call', ended);
  }
  return endAt === wantedEnd ? accept(ended) : settle('stated_time_moved', ended);
}
