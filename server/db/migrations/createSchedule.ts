import type { Migration } from '../migrate';
import { primaryKey, required, userReference } from './columns';

export const createSchedule: Migration = async ({ schema }) => {
  await schema
    .createTable('assignments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', (column) => column.references('users.id'))
    .addColumn('date', 'text')
    .addColumn('slot_date', 'text')
    .addColumn('record', 'text', required)
    .execute();
  await schema.createIndex('assignments_by_date').on('assignments').column('date').execute();
  await schema.createIndex('assignments_by_person').on('assignments').columns(['user_id', 'date']).execute();
  await schema.createIndex('assignments_by_slot').on('assignments').column('slot_date').execute();

  await schema
    .createTable('repeat_spans')
    .addColumn('stem', 'text', required)
    .addColumn('first_date', 'text', required)
    .addColumn('last_date', 'text', required)
    .addColumn('user_id', 'text', userReference)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('repeat_spans_key', ['stem', 'first_date'])
    .execute();
  await schema.createIndex('repeat_spans_by_end').on('repeat_spans').column('last_date').execute();
  await schema.createIndex('repeat_spans_by_person').on('repeat_spans').columns(['user_id', 'last_date']).execute();

  await schema
    .createTable('schedule_removals')
    .addColumn('user_id', 'text', userReference)
    .addColumn('date', 'text', required)
    .addColumn('assignment_id', 'text', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('schedule_removals_key', ['user_id', 'date', 'assignment_id'])
    .execute();
  await schema.createIndex('schedule_removals_by_date').on('schedule_removals').column('date').execute();

  await schema.createTable('schedule_mails').addColumn('change_key', 'text', primaryKey).execute();

  await schema
    .createTable('known_clients')
    .addColumn('site', 'text', primaryKey)
    .addColumn('used_at', 'text', required)
    .addColumn('record', 'text', required)
    .execute();
  await schema.createIndex('known_clients_by_use').on('known_clients').column('used_at').execute();
};
