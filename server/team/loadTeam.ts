import type { LocalDate } from '@domain/fields';
import { dateAt } from '@domain/time/calendar';
import { teamMember, type TeamMember } from '@domain/totals/team';
import type { Workday } from '@domain/work/records';
import type { ServerContext } from '../context';
import { loadDays } from '../workdays/workStore';
import { selectDaysTouching } from './daysTouching';
import { everybodyByName } from './people';
import { countRecentRejections } from './rejections';

/** Every active employee, and anybody else who worked on that date. */
export async function loadTeam({ database, settings, now }: ServerContext, asked?: LocalDate): Promise<TeamMember[]> {
  const { sql } = database;
  const today = dateAt(now(), settings.timeZone);
  const date = asked ?? today;
  const touching = selectDaysTouching(sql, { from: date, to: date }, settings.timeZone);
  const daysOf = new Map<string, Workday[]>();
  for (const day of await loadDays(sql, touching.where('user_id', 'in', sql.selectFrom('users').select('id')))) {
    daysOf.set(day.userId, [...(daysOf.get(day.userId) ?? []), day]);
  }
  const rejections = await countRecentRejections(sql, now());
  return (await everybodyByName(sql))
    .filter((user) => (user.role === 'employee' && user.active) || daysOf.has(user.id))
    .map((user) => teamMember(user, daysOf.get(user.id) ?? [], rejections.get(user.id) ?? 0, today));
}
