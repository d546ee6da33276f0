export type MessagingEvent = never;
