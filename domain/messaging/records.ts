import type { Role } from '../accounts/user';
import type { Instant } from '../fields';

export interface AttachedCall {
  id: string;
  clientName: string;
}

export interface Message {
  id: string;
  threadId: string;
  /** Its place in the thread: 1, 2, 3… with no gap. */
  seq: number;
  senderId: string;
  senderRole: Role;
  senderName: string;
  text: string;
  /** When the server stored it. */
  createdAt: Instant;
  writtenAt: Instant;
  clientTempId: string;
  call?: AttachedCall;
}

/** A thread's last message, with only the start of its text. */
export type Preview = Pick<Message, 'senderId' | 'senderRole' | 'senderName' | 'text'>;

export interface Thread {
  /** The employee's id. */
  id: string;
  employeeName: string;
  /** False once the employee is disabled or made an admin. The thread can still be read. */
  open: boolean;
  lastSeq: number;
  lastMessageAt?: Instant;
  preview?: Preview;
  employeeReadSeq: number;
  /** Admins share one read position. */
  adminsReadSeq: number;
  unreadForEmployee: number;
  unreadForAdmins: number;
}
