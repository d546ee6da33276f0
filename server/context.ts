import type { Instant } from '@domain/fields';
import type { Database } from './db/database';
import type { CompanySettings } from './db/settings';
import type { EventBus } from './events/eventBus';
import type { Mailer } from './mail/mailer';

/** What every area of the server is handed. */
export interface ServerContext {
  database: Database;
  settings: CompanySettings;
  events: EventBus;
  now(): Instant;
  /** Absent when no SMTP server is set. */
  mailer?: Mailer;
  /** Tells the operator something, on standard output. */
  announce(line: string): void;
  /** The base of links in mail, with no trailing slash. */
  publicUrl: string;
}
