import type { Instant, LocalDate } from '../fields';
import type { CallTask, CloseReason, GeoPoint } from './fields';
import type { WorkOp } from './ops';

export type CallStatus = 'in_progress' | 'paused' | 'awaiting_signoff' | 'validated' | 'closed';
export type StepType = 'arrival' | 'pause' | 'resume' | 'finish' | 'validated' | 'closed';

/** "I stopped earlier": the record carries the stated time, and this says when and why it was stated. */
export interface Statement {
  tappedAt: Instant;
  reason: string;
}

export interface CallStep {
  /** The id of the op that recorded it. */
  id: string;
  callId: string;
  type: StepType;
  at: Instant;
  loc?: GeoPoint;
  /** What the phone's clock said, when that was impossible and `at` had to differ. */
  phoneAt?: Instant;
  stated?: Statement;
}

export interface CallComment {
  id: string;
  callId: string;
  authorId: string;
  authorName: string;
  text: string;
  createdAt: Instant;
  /** Arrived after the call was validated or closed. */
  late?: true;
}

export interface ServiceCall {
  id: string;
  workdayId: string;
  userId: string;
  assignmentId?: string;
  clientName: string;
  address?: string;
  status: CallStatus;
  /** Worked time up to the last step. */
  computedMinutes: number;
  adjustedMinutes?: number;
  adjustReason?: string;
  rating?: number;
  feedback?: string;
  signatureUrl?: string;
  validatedAt?: Instant;
  closeReason?: CloseReason;
  closeNote?: string;
  steps: [CallStep, ...CallStep[]];
  tasks: CallTask[];
  comments: CallComment[];
}

export interface Workday {
  id: string;
  userId: string;
  date: LocalDate;
  status: 'active' | 'ended';
  startAt: Instant;
  startLoc?: GeoPoint;
  phoneStartAt?: Instant;
  endAt?: Instant;
  endLoc?: GeoPoint;
  phoneEndAt?: Instant;
  statedEnd?: Statement;
  /** Its own end has not arrived: `endAt` follows its latest event. */
  provisionalEnd?: true;
  /** 0 while the day is active. */
  totalMinutes: number;
  /** A phone's time was impossible and was moved. */
  clockSuspect: boolean;
  /** Work arrived after the record had moved on. */
  lateWork: boolean;
  /** Ids under which other phones started this same day. */
  aliases: string[];
  /** The starts and ends that this record holds. */
  opIds: string[];
  /** Actions that could no longer change their call, kept beside it. */
  lateEntries: WorkOp[];
  /** Ends that a later one replaced. */
  replacedEnds: Instant[];
  calls: ServiceCall[];
}

export interface RecentClient {
  clientName: string;
  address?: string;
}

/** What an employee's phone needs to work: recent and unfinished days, whole. */
export interface WorkSnapshot {
  workdays: Workday[];
  /** Latest first. */
  recentClients: RecentClient[];
}
