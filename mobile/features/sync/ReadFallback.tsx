import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { errorText } from './errorText';
import type { ServerRead } from './useServerRead';

/** The loading, offline or error state of a read that has no data yet. */
export function ReadFallback({ read }: { read: Omit<ServerRead<unknown>, 'data' | 'mark'> }): ReactElement | null {
  if (read.state === 'ready') return null;
  if (read.state === 'loading') return <LoadingState />;
  if (read.state === 'offline') return <ErrorState offline onRetry={read.refresh} />;
  return <ErrorState text={errorText(read.error)} onRetry={read.refresh} />;
}
