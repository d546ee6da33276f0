import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import type { Topic } from '@domain/wire';
import type { Account } from '@/services/sync/account';

/** An ack and the socket's word of the same change arrive together, and make one fetch. */
const GATHER_MS = 120;

/** Refetches the reads of topics that go stale, one round at a time, so a stream of changes cannot starve them. */
export function refreshStaleTopics(account: Account, queries: QueryClient): () => void {
  const staleTopics = new Set<Topic>();
  let cancelRound: (() => void) | undefined;

  async function runRound(): Promise<void> {
    const topics = [...staleTopics];
    staleTopics.clear();
    const filters: QueryFilters = {
      predicate: (query) => topics.some((topic) => (query.meta?.topics as Topic[] | undefined)?.includes(topic)),
    };
    // A first fetch under way began before the change, and invalidating alone would settle for it.
    await queries.cancelQueries(filters);
    await queries.invalidateQueries(filters);
    cancelRound = undefined;
    if (staleTopics.size > 0) planRound();
  }

  function planRound(): void {
    cancelRound ??= account.device.after(GATHER_MS, () => void runRound());
  }

  const unsubscribe = account.stale.subscribe((topic) => {
    staleTopics.add(topic);
    planRound();
  });
  return () => {
    unsubscribe();
    cancelRound?.();
  };
}
