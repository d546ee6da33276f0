import type { Migration } from '../migrate';
import { primaryKey, required, userReference } from './columns';

export const createWork: Migration = async ({ schema }, engine) => {
  await schema
    .createTable('ops')
    .addColumn('user_id', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('verdict', 'text')
    .addPrimaryKeyConstraint('ops_key', ['user_id', 'id'])
    .execute();

  await schema
    .createTable('op_incidents')
    .addColumn('user_id', 'text', userReference)
    .addColumn('op_id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('code', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('received_at', 'text', required)
    .addPrimaryKeyConstraint('op_incidents_key', ['user_id', 'op_id'])
    .execute();
  await schema.createIndex('op_incidents_by_time').on('op_incidents').columns(['user_id', 'created_at']).execute();
  await schema.createIndex('op_incidents_by_status').on('op_incidents').columns(['status', 'received_at']).execute();

  await schema
    .createTable('workdays')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', userReference)
    .addColumn('date', 'text', required)
    .addColumn('start_at', 'text', required)
    .addColumn('runs_until', 'text', required)
    .addColumn('record', 'text', required)
    .execute();
  await schema.createIndex('workdays_by_person').on('workdays').columns(['user_id', 'date']).execute();
  await schema.createIndex('workdays_by_end').on('workdays').columns(['user_id', 'runs_until']).execute();
  await schema.createIndex('workdays_by_date').on('workdays').column('date').execute();

  await schema
    .createTable('workday_aliases')
    .addColumn('id', 'text', primaryKey)
    .addColumn('workday_id', 'text', (column) => column.notNull().references('workdays.id'))
    .execute();

  await schema
    .createTable('calls')
    .addColumn('id', 'text', primaryKey)
    .addColumn('workday_id', 'text', (column) => column.notNull().references('workdays.id'))
    .addColumn('user_id', 'text', userReference)
    .addColumn('assignment_id', 'text')
    .addColumn('status', 'text', required)
    .addColumn('start_at', 'text', required)
    .addColumn('record', 'text', required)
    .execute();
  await schema.createIndex('calls_by_day').on('calls').column('workday_id').execute();
  await schema.createIndex('calls_by_person').on('calls').columns(['user_id', 'start_at']).execute();
  await schema.createIndex('calls_by_status').on('calls').columns(['user_id', 'status']).execute();
  await schema
    .createIndex('calls_by_assignment')
    .on('calls')
    .column('assignment_id')
    .where('assignment_id', 'is not', null)
    .execute();

  await schema
    .createTable('signatures')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', userReference)
    .addColumn('call_id', 'text', required)
    .addColumn('png', engine === 'postgres' ? 'bytea' : 'blob', required)
    .addColumn('created_at', 'text', required)
    .execute();
  await schema.createIndex('signatures_by_call').on('signatures').column('call_id').execute();
};
