import { randomUUID } from 'node:crypto';
import type { Role, User } from '@domain/accounts/user';
import { MINUTE_MS, toInstant } from '@domain/time/instants';
import type { OpResult } from '@domain/wire';
import { insertUser } from '../accounts/users';
import { issueAccessToken } from '../auth/accessTokens';
import { startServer, type ServerOptions } from '../startServer';
import { signaturePng } from './signaturePng';
import { createTestDatabase } from './testDatabase';

export interface CompanyOptions extends ServerOptions {
  /** Where the server's clock starts. It then runs at normal speed. */
  startAt?: string;
}

export type Company = Awaited<ReturnType<typeof startCompany>>;
export type Person = Awaited<ReturnType<Company['addPerson']>>;

/** The real server on a loopback port and a database of its own, in Europe/Paris, with a clock that tests can move. */
export async function startCompany({ startAt, ...options }: CompanyOptions = {}) {
  const testDatabase = await createTestDatabase();
  let clockOffsetMs = startAt ? Date.parse(startAt) - Date.now() : 0;
  const now = () => toInstant(Date.now() + clockOffsetMs);
  const announced: string[] = [];
  const serverOptions = {
    timeZone: 'Europe/Paris',
    databaseUrl: testDatabase.databaseUrl,
    now,
    announce: (line: string) => void announced.push(line),
    ...options,
  };
  let server = await startServer(serverOptions);

  /** A Buffer goes as a PNG, any other body as JSON. */
  async function request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isPng = Buffer.isBuffer(body);
    const response = await fetch(server.url + path, {
      method,
      headers: { ...(body !== undefined && { 'content-type': isPng ? 'image/png' : 'application/json' }), ...headers },
      body: isPng ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, bytes, body: isJson && JSON.parse(bytes.toString()) };
  }

  const op = (kind: string, payload: unknown, createdAt = now()) => ({ id: randomUUID(), kind, payload, createdAt });

  function actAs(user: User) {
    const token = () => issueAccessToken(server.context, user.id);
    const call = async (method: string, path: string, body?: unknown) =>
      request(method, path, body, { authorization: `Bearer ${await token()}` });
    const sync = async (...ops: unknown[]): Promise<OpResult[]> => (await call('POST', '/sync', { ops })).body.results;
    return {
      ...user,
      token,
      get: (path: string) => call('GET', path),
      post: (path: string, body?: unknown) => call('POST', path, body),
      sync,
      /** Sends one op and returns its result. */
      send: async (kind: string, payload: unknown, createdAt?: string) => (await sync(op(kind, payload, createdAt)))[0],
      uploadSignature: async (callId: string, png = signaturePng()): Promise<string> =>
        (await call('POST', `/media/signature?callId=${callId}`, png)).body.signatureUrl,
    };
  }

  return {
    get server() {
      return server;
    },
    url: server.url,
    /** What the server printed for its operator. */
    announced,
    now,
    advance(minutes: number) {
      clockOffsetMs += minutes * MINUTE_MS;
    },
    request,
    op,
    actAs,
    async addPerson(role: Role, displayName: string, more: Partial<User> = {}) {
      const person = { role, displayName, email: `${role}-${randomUUID().slice(0, 8)}@example.com`, ...more };
      const user = await server.context.database.write('company', (sql) => insertUser(sql, person, now()));
      if (!user) throw new Error(`${person.email} is taken`);
      return actAs(user);
    },
    /** Stops and starts on the same port. On SQLite the company needs a `dataDir` to survive it. */
    async restart(whileStopped?: () => Promise<unknown>) {
      const port = Number(new URL(server.url).port);
      await server.stop();
      await whileStopped?.();
      server = await startServer({ ...serverOptions, port });
    },
    async stop() {
      await server.stop();
      await testDatabase.drop();
    },
  };
}
