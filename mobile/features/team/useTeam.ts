import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { LocalDate } from '@domain/fields';
import { MINUTE_MS } from '@domain/time/instants';
import type { TeamMember } from '@domain/totals/team';
import { useAccount } from '@/features/sync/useAccount';
import { useServerRead, type ServerRead } from '@/features/sync/useServerRead';

export function useTeam(date: LocalDate): ServerRead<{ members: TeamMember[] }> {
  const { stale } = useAccount();
  // A phone that syncs with nothing to send raises no event, yet its last sync moves.
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => stale.emit('work'), MINUTE_MS);
      return () => clearInterval(timer);
    }, [stale]),
  );
  return useServerRead({
    name: `team/${date}`,
    topics: ['work', 'accounts'],
    fetch: (api) => api.get('/team', { date }),
  });
}
