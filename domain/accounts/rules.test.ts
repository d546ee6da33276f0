import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isActiveAdmin, replayAccountOps } from './rules';

const createdAt = '2026-11-04T08:00:00.000Z';
const founder = { id: 'a', email: 'a@x', displayName: 'A', role: 'admin', active: true, locale: 'en', createdAt };

const fields = {
  userId: fc.constantFrom('a', 'b', 'c'),
  email: fc.constantFrom('a@x', 'b@x', 'c@x'),
  role: fc.constantFrom('admin', 'employee'),
};
const op = (kind, payload) => fc.record({ kind: fc.constant(kind), payload });
const anyOp = fc.oneof(
  op('user.create', fc.record(fields)),
  op('user.update', fc.record({ ...fields, active: fc.boolean() }, { requiredKeys: ['userId'] })),
);

test('whatever admins do, an active admin remains and no id or e-mail is shared', () => {
  fc.assert(
    fc.property(fc.array(anyOp, { maxLength: 30, size: 'max' }), (ops) => {
      const people = replayAccountOps([founder], ops);
      expect(people.some(isActiveAdmin)).toBe(true);
      expect(new Set(people.map((person) => person.email)).size).toBe(people.length);
      expect(new Set(people.map((person) => person.id)).size).toBe(people.length);
    }),
    { seed: 4, numRuns: 500 },
  );
});
