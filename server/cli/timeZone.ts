import { InvalidArgumentError } from 'commander';

/** Gives the zone's usual spelling: europe/paris is Europe/Paris. */
export function parseTimeZone(typed: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: typed.trim() }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError('Expected a zone name such as Europe/Paris or America/Montreal.');
  }
}
