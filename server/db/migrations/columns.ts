import type { ColumnDefinitionBuilder } from 'kysely';

type Column = ColumnDefinitionBuilder;

export const required = (column: Column): Column => column.notNull();
export const primaryKey = (column: Column): Column => column.primaryKey().notNull();
export const userReference = (column: Column): Column => column.notNull().references('users.id');
