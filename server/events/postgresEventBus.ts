import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { SECOND_MS } from '@domain/time/instants';
import { HOLD_SERVER_PRESENCE } from '../db/serverPresence';
import { createLocalEventBus, type EventBus, type ServerEvent } from './eventBus';
import { joinParts, splitIntoParts } from './notifications';

export const LISTENER_NAME = 'field-service-staff events';
const CHANNEL = 'field_service_events';
const RECONNECT_MS = SECOND_MS;
/** A connection that the network has dropped looks open until something is asked of it. */
const HEARTBEAT_MS = 15 * SECOND_MS;

interface Batch {
  sender: string;
  events: ServerEvent[];
  /** The sender was cut off, and dropped the events of that time. */
  afterGap?: boolean;
}

/** Events reach this process's listeners at once, and other processes in the same order, through LISTEN and NOTIFY. */
export async function openPostgresEventBus(url: string): Promise<EventBus> {
  const local = createLocalEventBus();
  const sender = randomUUID();
  const gapListeners: (() => void)[] = [];
  const outbox: ServerEvent[] = [];
  let client: pg.Client | undefined;
  let sending = Promise.resolve();
  let isClosed = false;

  const reportGap = (): void => gapListeners.forEach((listener) => listener());

  function receive(batch: Batch): void {
    if (batch.sender === sender) return;
    if (batch.afterGap) reportGap();
    batch.events.forEach(local.publish);
  }

  async function listen(): Promise<void> {
    const fresh = new pg.Client({
      connectionString: url,
      application_name: LISTENER_NAME,
      connectionTimeoutMillis: HEARTBEAT_MS,
      query_timeout: HEARTBEAT_MS,
    });
    const takePart = joinParts(receive);
    fresh.on('notification', ({ payload = '' }) => takePart(payload));
    fresh.on('error', () => void replace(fresh));
    try {
      await fresh.connect();
      await fresh.query(`${HOLD_SERVER_PRESENCE}; listen ${CHANNEL}`);
    } catch (error) {
      void fresh.end();
      throw error;
    }
    if (isClosed) await fresh.end();
    else client = fresh;
  }

  async function replace(broken: pg.Client): Promise<void> {
    if (broken !== client) return;
    client = undefined;
    void broken.end();
    while (!isClosed && !client) await listen().catch(() => pause(RECONNECT_MS));
    if (isClosed) return;
    inTurn(() => notify({ sender, events: [], afterGap: true }));
    reportGap();
  }

  async function ask(text: string, values?: unknown[]): Promise<void> {
    const asked = client;
    await asked?.query(text, values).catch(() => void replace(asked));
  }

  const notify = (batch: Batch): Promise<void> =>
    ask('select pg_notify($1, part) from unnest($2::text[]) as part', [CHANNEL, splitIntoParts(batch)]);
  const inTurn = (send: () => Promise<void>): void => void (sending = sending.then(send));

  await listen();
  const heartbeat = setInterval(() => inTurn(() => ask('select 1')), HEARTBEAT_MS).unref();

  return {
    publish(event) {
      // Events that pile up behind one notification share the next.
      if (outbox.push(event) === 1) inTurn(() => notify({ sender, events: outbox.splice(0) }));
      local.publish(event);
    },
    subscribe: local.subscribe,
    onGap: (listener) => void gapListeners.push(listener),
    async close() {
      isClosed = true;
      clearInterval(heartbeat);
      await sending;
      await client?.end();
      await local.close();
    },
  };
}
