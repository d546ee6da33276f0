import type { Migration } from '../migrate';
import { primaryKey, required, userReference } from './columns';

export const createMessaging: Migration = async ({ schema }) => {
  await schema
    .createTable('threads')
    .addColumn('id', 'text', (column) => primaryKey(column).references('users.id'))
    .addColumn('record', 'text', required)
    .addColumn('remind_employee_at', 'text')
    .addColumn('remind_admin_at', 'text')
    .execute();

  await schema
    .createTable('messages')
    .addColumn('thread_id', 'text', userReference)
    .addColumn('seq', 'integer', required)
    .addColumn('sender_id', 'text', required)
    .addColumn('sender_role', 'text', required)
    .addColumn('client_temp_id', 'text', required)
    .addColumn('place', 'text', required)
    .addColumn('search_key', 'text', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('messages_key', ['thread_id', 'seq'])
    .addUniqueConstraint('messages_once', ['sender_id', 'client_temp_id'])
    .execute();
  await schema.createIndex('messages_by_place').on('messages').column('place').execute();
};
