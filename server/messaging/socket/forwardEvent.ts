import type { Thread } from '@domain/messaging/records';
import type { ServerFrame } from '@domain/messaging/wire';
import type { ServerEvent } from '../../events/eventBus';
import type { Audience } from './audience';

export function unreadFrame(thread: Thread): ServerFrame {
  const { id: threadId, unreadForEmployee, unreadForAdmins } = thread;
  return { type: 'thread.unread', threadId, unreadForEmployee, unreadForAdmins, thread };
}

export function forwardEvent(event: ServerEvent, audience: Audience): void {
  if (event.type === 'changed') audience.concernedBy(event.userId).forEach((peer) => peer.noteChange(event.topic));
  if (event.type !== 'thread') return;
  const { thread, message } = event;
  const peers = audience.concernedBy(thread.id);
  const frames: ServerFrame[] = message ? [{ type: 'message.new', message }] : [];
  for (const frame of [...frames, unreadFrame(thread)]) {
    const json = JSON.stringify(frame);
    peers.forEach((peer) => peer.sendJson(json));
  }
}
