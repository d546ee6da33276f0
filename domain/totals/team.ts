import type { User } from '../accounts/user';
import type { ErrorCode } from '../errorCodes';
import type { Instant, LocalDate } from '../fields';
import { isOpen } from '../work/callFacts';
import type { ServiceCall, Workday } from '../work/records';
import { countDays } from './countedDays';
import { isWarning, type DayWarning } from './dayFlags';
import { lastLocationOf, type LastLocation } from './lastLocation';

export const MEMBER_STATUSES = ['active', 'not_started', 'ended'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** How long the team list points at a rejected change. The person's page keeps it for good. */
export const REJECTION_NOTICE_DAYS = 7;

export interface TeamMember {
  userId: string;
  displayName: string;
  status: MemberStatus;
  /** The active day, or else the latest. */
  workday?: Pick<Workday, 'id' | 'date' | 'startAt' | 'endAt'>;
  currentCall?: Pick<ServiceCall, 'id' | 'clientName' | 'status'>;
  lastLocation?: LastLocation;
  lastSyncAt?: Instant;
  warnings: DayWarning[];
  recentRejections: number;
}

/** A change that the server refused, as the phone sent it: nothing in it is known to be well formed. */
export interface Rejection {
  id: string;
  kind: string;
  payload: unknown;
  createdAt: Instant;
  receivedAt: Instant;
  code: ErrorCode;
}

/** The answer of `GET /team/:id`. */
export interface MemberDay extends Pick<User, 'displayName' | 'lastSyncAt'> {
  /** The date's days, and earlier ones that run into it. */
  workdays: Workday[];
  /** Made on this date. */
  rejections: Rejection[];
  /** The dates that have rejections, last received first. */
  rejectionDates: LocalDate[];
}

function currentCallOf(days: readonly Workday[]): TeamMember['currentCall'] {
  const open = days.flatMap((day) => day.calls.filter(isOpen)).reverse();
  const call = open.find(({ status }) => status === 'in_progress') ?? open[0];
  return call && { id: call.id, clientName: call.clientName, status: call.status };
}

/** `workdays` are the person's days that touch the date in question, wherever they began. */
export function teamMember(user: User, workdays: Workday[], recentRejections: number, today: LocalDate): TeamMember {
  const counted = countDays(workdays, today);
  const days = counted.map(({ day }) => day);
  const shown = days.find((day) => day.status === 'active') ?? days[days.length - 1];
  return {
    userId: user.id,
    displayName: user.displayName,
    status: shown?.status ?? 'not_started',
    workday: shown && { id: shown.id, date: shown.date, startAt: shown.startAt, endAt: shown.endAt },
    currentCall: currentCallOf(days),
    lastLocation: lastLocationOf(days),
    lastSyncAt: user.lastSyncAt,
    warnings: [...new Set(counted.flatMap(({ flags }) => flags.filter(isWarning)))],
    recentRejections,
  };
}
