const HALF_AN_EMOJI = '\ud83e';

export const BAD_VALUES: unknown[] = [
  ...[undefined, null, true, [], [null], {}, { toString: null, length: 1 }],
  ...[0, -1, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', ' \u200b', 'a\0b', `a${HALF_AN_EMOJI}b`, `x'); --"\\u0000%`, '=🧹\u202e\r\nBcc: a', 'é'.repeat(3_000)],
  ...['constructor', '__proto__', '00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...['0000-01-01', '9999-12-31', '2026-02-30'],
  ...['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '0000-01-01T00:00:00+14:00', '1970-01-01T00:00:00Z'],
];

export type Path = string[];

/** The way to every value inside `value`, at any depth. */
export function pathsIn(value: unknown): Path[] {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, inner]) => [[key], ...pathsIn(inner).map((path) => [key, ...path])]);
}

export function replaced<Value>(value: Value, [key, ...rest]: Path, by: unknown): Value {
  if (key === undefined) return by as Value;
  if (typeof value !== 'object' || value === null) return value;
  const inner = replaced((value as Record<string, unknown>)[key], rest, by);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: inner }) as Value;
}

/** Every bad value in every place. */
export const spoilings = (value: unknown) => pathsIn(value).flatMap((path) => BAD_VALUES.map((bad) => ({ path, bad })));

export const describeSpoiling = ({ path, bad }: { path: Path; bad: unknown }) =>
  `${path.join('.')} = ${JSON.stringify(bad)?.slice(0, 40)}`;
