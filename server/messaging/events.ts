import type { Message, Thread } from '@domain/messaging/records';

/** A thread gained a message, or was read. */
export interface MessagingEvent {
  type: 'thread';
  thread: Thread;
  message?: Message;
}
