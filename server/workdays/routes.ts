import { idParamsSchema, personRangeSchema } from '@domain/wire';
import type { Workday, WorkSnapshot } from '@domain/work/records';
import { listedPerson, requireOwnerOrAdmin } from '../http/access';
import { HttpError, notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { loadWorkSnapshot } from './workSnapshot';
import { loadCall, loadDay, loadDays, selectDays } from './workStore';

/** A month of 200 staff, or three years of one. Longer lists are what the exports are for. */
const MAX_LISTED_DAYS = 7_000;

export const workdayRoutes: Routes = (api, context) => {
  const { sql } = context.database;

  api.get(
    '/me/work',
    { schema: { summary: 'The caller’s recent and unfinished workdays, whole, and recent clients' } },
    ({ actor }): Promise<WorkSnapshot> => loadWorkSnapshot(sql, actor.id, context.now()),
  );

  api.get(
    '/workdays',
    {
      schema: {
        summary: 'Workdays that started in a range of dates, with their calls',
        querystring: personRangeSchema,
      },
    },
    async ({ actor, query }): Promise<{ workdays: Workday[] }> => {
      const userId = listedPerson(actor, query.userId);
      const inRange = selectDays(sql).where('date', '>=', query.from).where('date', '<=', query.to);
      const listed = userId ? inRange.where('user_id', '=', userId) : inRange;
      if (await listed.limit(1).offset(MAX_LISTED_DAYS).executeTakeFirst()) {
        throw new HttpError(
          400,
          'range_too_long',
          `Over ${MAX_LISTED_DAYS} workdays: shorten the range or name a userId.`,
        );
      }
      return { workdays: await loadDays(sql, listed.orderBy('date').orderBy('start_at')) };
    },
  );

  api.get(
    '/workdays/:id',
    { schema: { summary: 'One workday with its calls', params: idParamsSchema } },
    async ({ actor, params }): Promise<Workday> => {
      const day = await loadDay(sql, params.id);
      if (!day) throw notFound('workday');
      requireOwnerOrAdmin(actor, day.userId);
      return day;
    },
  );

  api.get(
    '/calls/:id',
    { schema: { summary: 'One service call', params: idParamsSchema } },
    async ({ actor, params }) => {
      const call = await loadCall(sql, params.id);
      if (!call) throw notFound('service call');
      requireOwnerOrAdmin(actor, call.userId);
      return call;
    },
  );
};
