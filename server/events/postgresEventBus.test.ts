import { sql as raw } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { connect } from '../db/openDatabase';
import { emptyLocation, onPostgres } from '../trust/testing/program';
import type { ServerEvent } from './eventBus';
import { joinParts, splitIntoParts } from './notifications';
import { LISTENER_NAME, openPostgresEventBus } from './postgresEventBus';

const PATIENCE = { timeout: 30_000 };
const event = (userId: string): ServerEvent => ({ type: 'changed', topic: 'work', userId });

test('a long value travels in parts that PostgreSQL accepts and does not merge', () => {
  const value = '🧹'.repeat(20_000);
  const parts = splitIntoParts(value);
  expect(Math.max(...parts.map((part) => Buffer.byteLength(part)))).toBeLessThan(8_000);
  expect(new Set(parts).size).toBe(parts.length);
  const delivered: unknown[] = [];
  [...parts, ...splitIntoParts('next')].forEach(joinParts((joined) => delivered.push(joined)));
  expect(delivered).toEqual([value, 'next']);
});

async function openBus(url: string) {
  const bus = await openPostgresEventBus(url);
  onTestFinished(() => bus.close());
  const seen = { events: [] as ServerEvent[], gaps: 0 };
  bus.subscribe((heard) => seen.events.push(heard));
  bus.onGap(() => seen.gaps++);
  return { ...bus, seen };
}

describe.runIf(onPostgres)('between processes', () => {
  test('events of any size arrive once and in order, from two senders at once', async () => {
    const { databaseUrl } = await emptyLocation();
    const buses = await Promise.all([0, 1, 2].map(() => openBus(databaseUrl!)));
    const sent = ['a', 'b'].map((name) =>
      Array.from({ length: 200 }, (_, index) => event(name + (index % 7 ? index >> 1 : '🧹'.repeat(5_000)))),
    );
    for (let index = 0; index < 200; index++) {
      sent.forEach((events, sender) => buses[sender].publish(events[index]));
      if (index % 5 === 0) await new Promise(setImmediate);
    }
    for (const { seen } of buses) {
      await vi.waitUntil(() => seen.events.length >= 400, PATIENCE);
      const from = (name: string) => seen.events.filter((heard) => 'userId' in heard && heard.userId?.startsWith(name));
      expect([from('a'), from('b')]).toEqual(sent);
    }
  });

  test('a dropped connection comes back, and both sides learn of the gap', async () => {
    const location = await emptyLocation();
    const [first, second] = await Promise.all([0, 1].map(() => openBus(location.databaseUrl!)));
    const database = await connect(location);
    await raw`select pg_terminate_backend((select min(pid) from pg_stat_activity
      where application_name = ${LISTENER_NAME} and datname = current_database()))`.execute(database.sql);
    await database.close();

    await vi.waitUntil(() => first.seen.gaps === 1 && second.seen.gaps === 1, PATIENCE);
    first.publish(event('a'));
    second.publish(event('b'));
    await vi.waitUntil(() => first.seen.events.length === 2 && second.seen.events.length === 2, PATIENCE);
  });
});
