export type MessagingTables = Record<never, never>;
