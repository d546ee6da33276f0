import type { AccountTables } from '../accounts/tables';
import type { AuthTables } from '../auth/tables';
import type { MessagingTables } from '../messaging/tables';
import type { ScheduleTables } from '../schedule/tables';
import type { SyncTables } from '../sync/tables';
import type { WorkTables } from '../workdays/tables';

interface SettingTables {
  settings: { name: string; value: string };
}

/** Columns are text, integer or binary only, which SQLite and PostgreSQL read back alike. Flags are 0 or 1. */
export type Tables = SettingTables &
  AccountTables &
  AuthTables &
  SyncTables &
  WorkTables &
  ScheduleTables &
  MessagingTables;
