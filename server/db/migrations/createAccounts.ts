import type { Migration } from '../migrate';
import { primaryKey, required } from './columns';

export const createAccounts: Migration = async ({ schema }) => {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('display_name', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('locale', 'text', required)
    .addColumn('message_mails', 'integer', required)
    .addColumn('created_at', 'text', required)
    .addColumn('employee_until', 'text')
    .addColumn('last_sync_at', 'text')
    .execute();
};
