import type { User } from '@domain/accounts/user';
import { requireAdmin } from '../http/access';
import type { Routes } from '../http/routes';
import { toUser } from './users';

export const accountRoutes: Routes = (api, { database }) => {
  api.get('/me', { schema: { summary: 'The caller’s own account' } }, ({ actor }): User => toUser(actor));

  api.get(
    '/users',
    { schema: { summary: 'Every account (admins)' } },
    async ({ actor }): Promise<{ users: User[] }> => {
      requireAdmin(actor);
      const rows = await database.sql.selectFrom('users').selectAll().execute();
      return { users: rows.map(toUser).sort((a, b) => a.displayName.localeCompare(b.displayName)) };
    },
  );
};
