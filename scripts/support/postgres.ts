import { execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './freePort';
import { run } from './processes';
import { POSTGRES, requireProgram } from './systemPrograms';
import { waitForOutput } from './waitForOutput';

/** Runs `work` against a PostgreSQL of its own, on a loopback port, and removes it afterwards. */
export async function withPostgres<T>(work: (adminUrl: string) => Promise<T>): Promise<T> {
  const programs = await requireProgram(POSTGRES);
  const folder = mkdtempSync(join(tmpdir(), 'field-service-postgres-'));
  try {
    const owner = unprivilegedOwner();
    if (owner) chownSync(folder, owner.uid, owner.gid);
    const options: SpawnOptions = { ...owner, cwd: folder, env: { LC_ALL: 'C' } };
    const password = randomUUID();
    writeFileSync(join(folder, 'password'), password);
    const access = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'];
    await run(join(programs, 'initdb'), ['--pgdata=data', '--encoding=UTF8', '--no-sync', ...access], {
      ...options,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

    const port = await freePort();
    const listening = ['-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'];
    const server = spawn(join(programs, 'postgres'), ['-D', 'data', ...listening], options);
    const ended = once(server, 'exit');
    try {
      await waitForOutput(server, /ready to accept connections/);
      return await work(`postgres://postgres:${password}@127.0.0.1:${port}/postgres`);
    } finally {
      server.kill('SIGQUIT');
      await ended;
    }
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}
