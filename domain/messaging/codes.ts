export const MESSAGING_CODES = [
  'message_blank',
  'message_too_long',
  'thread_closed',
  'recipients_required',
  'recipients_too_many',
  'recipients_skipped',
] as const;
