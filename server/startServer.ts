import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { toInstant } from '@domain/time/instants';
import { buildApp, type AppOptions } from './app';
import type { ServerContext } from './context';
import { openDatabase, type DatabaseLocation } from './db/openDatabase';
import { loadSettings } from './db/settings';
import { createLocalEventBus, type EventBus } from './events/eventBus';

export interface ServerOptions
  extends DatabaseLocation, AppOptions, Partial<Pick<ServerContext, 'now' | 'mailer' | 'announce' | 'publicUrl'>> {
  host?: string;
  /** 0, the default, takes any free port. */
  port?: number;
  /** Used at the first start only. */
  timeZone?: string;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: ServerContext;
  /** Finishes the requests under way, then closes the database. */
  stop(): Promise<void>;
}

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

function urlOf(host: string, port: number): string {
  if (WILDCARD_HOSTS.includes(host)) return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

async function openEvents({ databaseUrl }: DatabaseLocation): Promise<EventBus> {
  if (!databaseUrl) return createLocalEventBus();
  return (await import('./events/postgresEventBus')).openPostgresEventBus(databaseUrl);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host = '127.0.0.1', port = 0 } = options;
  const database = await openDatabase(options);
  // Before the settings are read: from here on, no restore can start.
  const events = await openEvents(options);
  const context: ServerContext = {
    database,
    settings: await loadSettings(database, options.timeZone),
    events,
    now: options.now ?? (() => toInstant(Date.now())),
    mailer: options.mailer,
    announce: options.announce ?? ((line) => process.stdout.write(`${line}\n`)),
    publicUrl: options.publicUrl ?? urlOf(host, port),
  };
  const app = await buildApp(context, options);

  // A process cut off from PostgreSQL does not hold off a restore, so the epoch may have changed meanwhile.
  events.onGap(() =>
    loadSettings(database).then(
      (settings) => Object.assign(context.settings, settings),
      (err: unknown) => app.log.error({ err }, 'the settings were not read again'),
    ),
  );

  async function stop(): Promise<void> {
    await app.close();
    await events.close();
    await database.close();
  }

  try {
    await app.listen({ host, port });
  } catch (error) {
    await stop();
    throw error;
  }
  const url = urlOf(host, (app.server.address() as AddressInfo).port);
  context.publicUrl = options.publicUrl ?? url;
  return { url, app, context, stop };
}
