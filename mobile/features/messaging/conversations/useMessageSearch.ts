import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Message } from '@domain/messaging/records';
import { searchWords } from '@domain/messaging/search';
import { MAX_SEARCH_CHARACTERS, type SearchResponse } from '@domain/messaging/wire';
import { useAccount } from '@/features/sync/useAccount';

const TYPING_PAUSE_MS = 250;
const ENOUGH_HITS = 10;

export interface MessageSearch {
  messages: Message[];
  state: 'searching' | 'failed' | 'more' | 'done';
  goOn(): void;
}

/** The server searches a stretch of history a request. This goes on by itself until there is enough to show. */
export function useMessageSearch(typed: string): MessageSearch {
  const { api } = useAccount();
  const wanted = searchWords(typed).join(' ').slice(0, MAX_SEARCH_CHARACTERS);
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['message-search', q],
    enabled: q !== '',
    gcTime: 0,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) => api.get<SearchResponse>('/threads/search', { q, cursor: pageParam }),
    getNextPageParam: (page) => page.cursor,
  });
  const messages = (q === wanted && data?.pages.flatMap((page) => page.messages)) || [];
  const goesOn = q === wanted && hasNextPage && !isFetching && !isError && messages.length < ENOUGH_HITS;
  useEffect(() => {
    if (goesOn) void fetchNextPage();
  }, [goesOn, data, fetchNextPage]);

  const settled = isError ? 'failed' : hasNextPage ? 'more' : 'done';
  return {
    messages,
    state: q !== wanted || isFetching || goesOn ? 'searching' : settled,
    goOn: () => void (hasNextPage ? fetchNextPage() : refetch()),
  };
}
