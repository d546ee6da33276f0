import { QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@domain/time/instants';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A read is tried even when the phone thinks it is offline. After a failure, reconnecting fetches it again.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        staleTime: MINUTE_MS,
      },
    },
  });
}
