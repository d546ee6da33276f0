import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from './freePort';
import { run } from './processes';
import { withTempFolder } from './tempFolder';
import { waitForOutput } from './waitForOutput';

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: { id: string; email: string };
}

export interface RunningProgram {
  url: string;
  pid: number;
  dataDir: string;
  /** Makes an account with `add-user`, then signs in with the code that the server prints. */
  signUp(email: string, role?: 'employee' | 'admin'): Promise<Session>;
  /** A GET, or with a body a POST, that must succeed. */
  call<Answer>(path: string, options?: { body?: unknown; as?: Session }): Promise<Answer>;
}

/** Runs `work` against `PROGRAM serve` as a process of its own, on an empty company in a temporary folder. */
export function withProgram<T>(
  program: string,
  work: (server: RunningProgram) => Promise<T>,
  settings: NodeJS.ProcessEnv = {},
): Promise<T> {
  const env = { DATABASE_URL: undefined, SMTP_URL: undefined, PUBLIC_URL: undefined, ...settings };
  return withTempFolder(async (dataDir) => {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const child = spawn(program, ['serve', '--data', dataDir, '--port', String(port)], {
      cwd: dataDir,
      env: { ...process.env, ...env },
    });
    const ended = once(child, 'exit');

    const call: RunningProgram['call'] = (path, { body, as } = {}) => callApi(url + path, body, as);

    async function signUp(email: string, role = 'employee'): Promise<Session> {
      const account = ['--email', email, '--name', 'Sample Person', '--role', role];
      await run(program, ['add-user', ...account, '--data', dataDir], { env, stdio: ['ignore', 'ignore', 'inherit'] });
      const codeLine = new RegExp(`sign-in code for ${email.replace(/\W/g, '\\$&')}: (\\d{6})`);
      const [[, code]] = await Promise.all([
        waitForOutput(child, codeLine),
        call('/auth/request', { body: { email } }),
      ]);
      return call('/auth/verify', { body: { email, code } });
    }

    try {
      await waitForOutput(child, new RegExp(`:${port}`));
      return await work({ url, pid: child.pid!, dataDir, signUp, call });
    } finally {
      child.kill();
      await ended;
    }
  });
}

async function callApi<Answer>(url: string, body: unknown, session: Session | undefined): Promise<Answer> {
  const response = await fetch(url, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(session && { authorization: `Bearer ${session.accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Answer;
}
