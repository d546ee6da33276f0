import type { Migration } from '../migrate';
import { primaryKey, required, userReference } from './columns';

export const createSignIn: Migration = async ({ schema }) => {
  await schema
    .createTable('sign_in_codes')
    .addColumn('user_id', 'text', (column) => userReference(column).primaryKey())
    .addColumn('code_hash', 'text', required)
    .addColumn('link_hash', 'text', (column) => column.notNull().unique())
    .addColumn('wrong_tries', 'integer', required)
    .addColumn('locale', 'text')
    .addColumn('expires_at', 'text', required)
    .execute();
  await schema
    .createTable('sign_in_attempts')
    .addColumn('user_id', 'text', userReference)
    .addColumn('kind', 'text', required)
    .addColumn('at', 'text', required)
    .execute();
  await schema.createIndex('attempts_by_user').on('sign_in_attempts').columns(['user_id', 'kind', 'at']).execute();
  await schema
    .createTable('first_sign_ins')
    .addColumn('user_id', 'text', (column) => userReference(column).primaryKey())
    .addColumn('at', 'text', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', userReference)
    .addColumn('token_hash', 'text', (column) => column.notNull().unique())
    .addColumn('previous_hash', 'text', (column) => column.unique())
    .addColumn('revoked', 'integer', required)
    .addColumn('expires_at', 'text', required)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();
};
