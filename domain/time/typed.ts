const HOURS_AND_MINUTES = /^(\d{1,3})(?:h|hr|hrs|hours?|heures?|:)(?:([0-5]?\d)(?:m|mn|mins?|minutes?)?)?$/;
const MINUTES = /^(\d{1,5})(?:m|mn|mins?|minutes?)?$/;
const DECIMAL_HOURS = /^(\d{1,3})[.,](\d{1,2})(?:h|hr|hrs|hours?|heures?)$/;
const CLOCK_TIME = /^(\d{1,2})(?:[h:. ]?([0-5]\d)|h)?(am|pm)?$/;

/** Drops spaces, except between two digits, where one would change the number. */
function compact(typed: string): string {
  return typed.trim().toLowerCase().replace(/\s+/g, ' ').replace(/(\D) /g, '$1').replace(/ (\D)/g, '$1');
}

/** Reads `90`, `90 min`, `1h30`, `1 h 30`, `1:30` and `1,5 h` as minutes. `1.30` is ambiguous and is not read. */
export function parseDuration(typed: string): number | undefined {
  const text = compact(typed);
  const minutes = MINUTES.exec(text);
  if (minutes) return Number(minutes[1]);
  const mixed = HOURS_AND_MINUTES.exec(text);
  if (mixed) return Number(mixed[1]) * 60 + Number(mixed[2] ?? 0);
  const decimal = DECIMAL_HOURS.exec(text);
  const isPlainFraction = decimal && ['0', '00', '5', '25', '75'].includes(decimal[2] ?? '');
  return isPlainFraction ? Number(`${decimal[1]}.${decimal[2]}`) * 60 : undefined;
}

/** Reads `17:30`, `17h30`, `17.30`, `1730`, `17h` and `5:30 pm` as HH:mm. */
export function parseClockTime(typed: string): string | undefined {
  const match = CLOCK_TIME.exec(compact(typed));
  if (!match) return undefined;
  const [, typedHours, minutes = '00', half] = match;
  if (Number(typedHours) > (half ? 12 : 23)) return undefined;
  const hours = half ? (Number(typedHours) % 12) + (half === 'pm' ? 12 : 0) : Number(typedHours);
  return `${String(hours).padStart(2, '0')}:${minutes}`;
}
