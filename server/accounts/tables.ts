import type { Role } from '@domain/accounts/user';
import type { Language } from '@domain/fields';

export interface UserRow {
  id: string;
  email: string;
  display_name: string;
  role: Role;
  active: 0 | 1;
  locale: Language;
  message_mails: 0 | 1;
  created_at: string;
  /** Set on promotion to admin: work recorded before it may still be on its way. */
  employee_until: string | null;
  last_sync_at: string | null;
}

export interface AccountTables {
  users: UserRow;
}
