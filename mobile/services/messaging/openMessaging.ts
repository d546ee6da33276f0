import type { User } from '@domain/accounts/user';
import type { Thread } from '@domain/messaging/records';
import { READ_SEQ, UNREAD } from '@domain/messaging/threadRules';
import type { Connect } from '../socket/link';
import { followChanges } from '../socket/liveUpdates';
import { createSocketClient } from '../socket/socketClient';
import type { Account } from '../sync/account';
import { createSignal, type Signal } from '../sync/signal';
import { createCatchUp } from './catchUp';
import { followThreads } from './followThreads';
import type { Outgoing } from './outgoing';
import { createSendTimers } from './sendTimers';
import { openThreadCache } from './threadCache';
import { createThreadStore } from './threadStore';
import { createThreadViews, type ThreadViews } from './threadViews';

/** One person's messages on one device. A write resolves once it is in the queue, and rejects with a CodedError. */
export interface Messaging extends Pick<ThreadViews, 'list' | 'thread'> {
  /** Opens the socket and starts fetching. Returns what stops it. */
  start(): () => void;
  subscribe(listener: () => void): () => void;
  /** Emits a thread in which the other side has just written. */
  arrived: Signal<Thread>;
  /** Keeps a thread's messages up to date until the returned function is called. An employee's own always is. */
  watch(threadId: string): () => void;
  send(threadId: string, text: string, callId?: string): Promise<unknown>;
  broadcast(threadIds: string[], text: string): Promise<unknown>;
  retry(message: Outgoing): Promise<void>;
  /** Moves the read position to the last message on the phone, if any is unread. */
  markRead(threadId: string): Promise<unknown>;
  loadOlder(threadId: string): Promise<void>;
  refresh(): Promise<void>;
  /** Whether the device has a network. */
  setConnected(isConnected: boolean): void;
  setInFront(isInFront: boolean): void;
}

export function openMessaging(account: Account, user: User, connect: Connect): Messaging {
  const { queue, sender, device } = account;
  const side = user.role;
  const socket = createSocketClient(account, connect);
  const store = createThreadStore(openThreadCache(account, user), device);
  const catchUp = createCatchUp(account, store);
  const timers = createSendTimers(account, store.changed.emit);
  const views = createThreadViews({ user, queue, store, timers, error: catchUp.error });
  const arrived = createSignal<Thread>();
  const state = { isStarted: false, isConnected: true, isInFront: true };

  store.changed.subscribe(views.forget);
  store.grown.subscribe((thread) => {
    const isNews = catchUp.hasFetchedList() && store.isLoaded();
    if (isNews && thread.preview?.senderRole !== side && thread[UNREAD[side]] > 0) arrived.emit(thread);
  });
  if (side === 'employee') store.watch(user.id);

  function review(): void {
    timers.review(state.isStarted && state.isConnected);
    store.changed.emit();
  }

  function change(changes: Partial<typeof state>): void {
    Object.assign(state, changes);
    if (state.isStarted && state.isConnected) socket.wake();
    else socket.sleep();
    review();
  }

  return {
    list: views.list,
    thread: views.thread,
    subscribe: store.changed.subscribe,
    arrived,
    start() {
      const stops = [
        followChanges(account, socket, () => state.isInFront),
        followThreads({ account, side, socket, store, catchUp }),
        queue.subscribe(review),
        sender.subscribe(review),
        () => change({ isStarted: false }),
      ];
      change({ isStarted: true });
      return () => stops.forEach((stop) => stop());
    },
    watch(threadId) {
      const unwatch = store.watch(threadId);
      if (state.isStarted) void catchUp.watchedThreads();
      return unwatch;
    },
    send: (threadId, text, callId) =>
      account.record([
        { kind: 'message.send', payload: { threadId, text, clientTempId: device.newId(), ...(callId && { callId }) } },
      ]),
    broadcast: (threadIds, text) =>
      account.record([{ kind: 'message.broadcast', payload: { threadIds, text, clientTempId: device.newId() } }]),
    async retry({ opId, refusal }) {
      const op = queue.entries().find((entry) => entry.op.id === opId)?.op;
      if (refusal && op?.kind === 'message.send') {
        await account.record([{ kind: op.kind, payload: op.payload }]);
        return queue.dismiss(opId);
      }
      timers.restart(opId);
      change({});
      void sender.send();
    },
    markRead: (threadId) =>
      account.record(() => {
        const { thread, messages } = views.thread(threadId);
        const seq = messages.at(-1)?.seq ?? 0;
        if (!thread?.[UNREAD[side]] || seq <= thread[READ_SEQ[side]]) return [];
        return [{ kind: 'thread.read', payload: { threadId, seq } }];
      }),
    loadOlder: catchUp.loadOlder,
    refresh: catchUp.everything,
    setConnected: (isConnected) => change({ isConnected }),
    setInFront(isInFront) {
      change({ isInFront });
      if (isInFront) void catchUp.everything();
      else store.save();
    },
  };
}
