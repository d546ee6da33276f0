export const ACCOUNT_CODES = [
  'no_account',
  'account_disabled',
  'code_invalid',
  'mail_failed',
  'setup_done',
  'email_invalid',
  'email_taken',
  'name_required',
  'name_too_long',
  'last_admin',
] as const;
