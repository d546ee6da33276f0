import type { Message, Thread } from '@domain/messaging/records';
import { revisionOf } from '@domain/messaging/threadRules';
import type { Device } from '../sync/device';
import { createSignal, type Signal } from '../sync/signal';
import type { History, ThreadCache } from './threadCache';

/** A burst of frames makes one write to storage. */
const SAVE_AFTER_MS = 200;

/** What the server has said about threads, in whatever order and however often it said it. */
export interface ThreadStore {
  epoch(): string;
  /** False until the list has been fetched once, now or in an earlier run. */
  isLoaded(): boolean;
  mark(): number;
  threads: ReadonlyMap<string, Thread>;
  history(threadId: string): History | undefined;
  /** After a restore nothing held can be trusted, so it is all dropped. */
  adoptEpoch(epoch: string): void;
  takeList(threads: Thread[], mark: number): void;
  takeThread(thread: Thread): void;
  /** Adds consecutive messages. False, with nothing added, if they would leave a gap. */
  extend(threadId: string, messages: Message[]): boolean;
  replace(threadId: string, messages: Message[]): void;
  /** Keeps a thread's messages in memory, and up to date, until the returned function is called. */
  watch(threadId: string): () => void;
  watchedIds(): string[];
  save(): void;
  changed: Signal;
  /** Emits a thread that has gained a message. */
  grown: Signal<Thread>;
}

export const lastSeqOf = (history: History | undefined): number => history?.messages.at(-1)?.seq ?? 0;

export function createThreadStore(cache: ThreadCache, device: Device): ThreadStore {
  const kept = cache.list();
  let { epoch = '', mark = 0 } = kept ?? {};
  let isLoaded = kept !== undefined;
  const threads = new Map(kept?.threads.map((thread) => [thread.id, thread]));
  const watched = new Map<string, { watchers: number; history?: History }>();
  const changed = createSignal();
  const grown = createSignal<Thread>();
  let cancelSave: (() => void) | undefined;

  function save(): void {
    if (!cancelSave) return;
    cancelSave();
    cancelSave = undefined;
    if (isLoaded) cache.saveList({ epoch, threads: [...threads.values()], mark });
    watched.forEach(({ history }, id) => history && cache.saveHistory(id, epoch, history));
  }

  function commit(): void {
    for (const [id, { history }] of watched) {
      if (history && lastSeqOf(history) >= (threads.get(id)?.lastSeq ?? 0)) history.mark = mark;
    }
    cancelSave ??= device.after(SAVE_AFTER_MS, save);
    changed.emit();
  }

  function merge(thread: Thread): boolean {
    const held = threads.get(thread.id);
    if (held && (revisionOf(held) > revisionOf(thread) || JSON.stringify(held) === JSON.stringify(thread)))
      return false;
    threads.set(thread.id, thread);
    if (thread.lastSeq > (held?.lastSeq ?? 0)) grown.emit(thread);
    return true;
  }

  function replace(threadId: string, messages: Message[]): void {
    const watch = watched.get(threadId);
    if (!watch) return;
    watch.history = { messages, mark: watch.history?.mark ?? mark };
    commit();
  }

  return {
    epoch: () => epoch,
    isLoaded: () => isLoaded,
    mark: () => mark,
    threads,
    history: (threadId) => watched.get(threadId)?.history ?? cache.history(threadId, epoch),
    adoptEpoch(current) {
      if (current === epoch) return;
      epoch = current;
      isLoaded = false;
      threads.clear();
      watched.forEach((watch) => delete watch.history);
      commit();
    },
    takeList(fetched, fetchedMark) {
      const hasNews = fetched.filter(merge).length > 0 || fetchedMark > mark || !isLoaded;
      mark = Math.max(mark, fetchedMark);
      isLoaded = true;
      if (hasNews) commit();
    },
    takeThread(thread) {
      if (merge(thread)) commit();
    },
    extend(threadId, added) {
      const history = watched.get(threadId)?.history;
      if (!history) return false;
      const [first, last] = [history.messages[0]?.seq ?? 1, lastSeqOf(history)];
      const older = added.filter(({ seq }) => seq < first);
      const newer = added.filter(({ seq }) => seq > last);
      if ((older.at(-1)?.seq ?? first - 1) !== first - 1 || (newer[0]?.seq ?? last + 1) !== last + 1) return false;
      if (older.length + newer.length > 0) replace(threadId, [...older, ...history.messages, ...newer]);
      return true;
    },
    replace,
    watch(threadId) {
      const watch = watched.get(threadId) ?? { watchers: 0, history: cache.history(threadId, epoch) };
      watch.watchers += 1;
      watched.set(threadId, watch);
      return () => {
        save();
        if (--watch.watchers === 0) watched.delete(threadId);
      };
    },
    watchedIds: () => [...watched.keys()],
    save,
    changed,
    grown,
  };
}
