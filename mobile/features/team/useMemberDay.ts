import { useLocalSearchParams } from 'expo-router';
import type { LocalDate } from '@domain/fields';
import type { MemberDay } from '@domain/totals/team';
import { dateOr } from '@/features/history/period';
import { useToday } from '@/features/sync/useCompanyTime';
import { useServerRead, type ServerRead } from '@/features/sync/useServerRead';

/** The person and the date in the address. */
export function useMemberDay(): { userId: string; date: LocalDate; read: ServerRead<MemberDay> } {
  const { userId, date: askedDate } = useLocalSearchParams<{ userId: string; date?: string }>();
  const date = dateOr(useToday(), askedDate);
  const read = useServerRead<MemberDay>({
    name: `member/${userId}/${date}`,
    topics: ['work', 'accounts'],
    fetch: (api) => api.get(`/team/${encodeURIComponent(userId)}`, { date }),
  });
  return { userId, date, read };
}
