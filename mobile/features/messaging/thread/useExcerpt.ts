import { useInfiniteQuery } from '@tanstack/react-query';
import type { Message } from '@domain/messaging/records';
import type { MessagesResponse } from '@domain/messaging/wire';
import { useAccount } from '@/features/sync/useAccount';

export const MESSAGES_PAST_FOUND = 10;

interface Excerpt {
  messages: Message[];
  isLoaded: boolean;
  error: unknown;
  loadOlder(): Promise<unknown>;
  refresh(): Promise<unknown>;
}

/** The messages around an old one, fetched without all those that came after it. */
export function useExcerpt(threadId: string, aroundSeq: number | undefined): Excerpt {
  const { api } = useAccount();
  const { data, error, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['excerpt', threadId, aroundSeq],
    enabled: aroundSeq !== undefined,
    initialPageParam: (aroundSeq ?? 0) + MESSAGES_PAST_FOUND + 1,
    queryFn: ({ pageParam }) => api.get<MessagesResponse>(`/threads/${threadId}/messages`, { before: pageParam }),
    getNextPageParam: ({ messages }) => messages[0]?.seq,
  });
  return {
    messages: [...(data?.pages ?? [])].reverse().flatMap((page) => page.messages),
    isLoaded: data !== undefined,
    error,
    loadOlder: () => fetchNextPage({ throwOnError: true }),
    refresh: refetch,
  };
}
