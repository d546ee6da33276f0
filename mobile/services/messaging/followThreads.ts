import { READ_SEQ } from '@domain/messaging/threadRules';
import type { Role } from '@domain/accounts/user';
import type { ServerFrame } from '@domain/messaging/wire';
import type { Op } from '@domain/ops';
import { createCourier } from '../socket/courier';
import type { SocketClient } from '../socket/socketClient';
import type { Account } from '../sync/account';
import type { CatchUp } from './catchUp';
import { lastSeqOf, type ThreadStore } from './threadStore';

interface Parts {
  account: Account;
  side: Role;
  socket: SocketClient;
  store: ThreadStore;
  catchUp: CatchUp;
}

/** Feeds the store from the socket, and from REST for whatever the socket missed. Returns what stops it. */
export function followThreads({ account, side, socket, store, catchUp }: Parts): () => void {
  /** Each answered op makes 'messages' stale. These many are in the store already, and need no fetch. */
  let echoes = 0;

  function holds(op: Op): boolean {
    if (op.kind === 'thread.read')
      return (store.threads.get(op.payload.threadId)?.[READ_SEQ[side]] ?? 0) >= op.payload.seq;
    if (op.kind !== 'message.send') return false;
    return store.history(op.payload.threadId)?.messages.at(-1)?.clientTempId === op.payload.clientTempId;
  }

  function onStale(): void {
    const isEcho = echoes > 0;
    if (isEcho) echoes -= 1;
    if (isEcho && catchUp.isLevel()) store.takeList([], account.queue.latestMark());
    else void catchUp.everything();
  }

  function onFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') store.adoptEpoch(frame.epoch);
    if (frame.type === 'message.new') {
      const { threadId } = frame.message;
      const hasGap = !store.extend(threadId, [frame.message]);
      if (hasGap && store.watchedIds().includes(threadId)) void catchUp.everything();
    }
    if (frame.type === 'thread.unread' && frame.thread) {
      const { id, lastSeq } = frame.thread;
      store.takeThread(frame.thread);
      if (store.watchedIds().includes(id) && lastSeqOf(store.history(id)) < lastSeq) void catchUp.watchedThreads();
    }
  }

  account.sender.setCourier(createCourier(account, socket, (op) => holds(op) && (echoes += 1)));
  const stops = [
    account.stale.subscribe((topic) => {
      if (topic === 'messages') onStale();
      // The list shows names, and who is disabled.
      if (topic === 'accounts' && side === 'admin') void catchUp.everything();
    }),
    socket.frames.subscribe(onFrame),
    () => account.sender.setCourier(undefined),
    catchUp.stop,
    store.save,
  ];
  void catchUp.everything();
  return () => stops.forEach((stop) => stop());
}
