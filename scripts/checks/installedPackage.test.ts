import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { withProgram } from '../support/runningProgram';

// Only the package stage runs this file, after it has installed the program.
const program = process.env.INSTALLED_PROGRAM!;

const op = (kind: string, payload: object) => ({
  id: randomUUID(),
  kind,
  payload,
  createdAt: new Date().toISOString(),
});

test('a person made with add-user signs in, then starts and ends a day', () =>
  withProgram(program, async ({ signUp, call }) => {
    const employee = await signUp('employee@example.com');
    const workdayId = randomUUID();
    const ops = [op('workday.start', { workdayId }), op('workday.end', { workdayId })];

    expect(await call('/sync', { body: { ops }, as: employee })).toMatchObject({
      results: [{ status: 'ok' }, { status: 'ok' }],
    });
    expect(await call(`/workdays/${workdayId}`, { as: employee })).toMatchObject({ status: 'ended' });
  }));

test('the page, its scripts and all that it keeps for offline use come from inside the package', () =>
  withProgram(program, async ({ url }) => {
    const page = await (await fetch(`${url}/history`, { headers: { accept: 'text/html' } })).text();
    const worker = await (await fetch(`${url}/service-worker.js`)).text();
    const scripts = [...page.matchAll(/<script src="\/([^"]+)"/g)].map((match) => match[1]);
    const kept = [...worker.matchAll(/url:"([^"]+)"/g)].map((match) => match[1]);

    expect(scripts).toContainEqual(expect.stringMatching(/entry-.*\.js$/));
    expect(kept).toEqual(
      expect.arrayContaining([...scripts, 'canvaskit.wasm', expect.stringMatching(/NotoSans.*\.ttf$/)]),
    );
    for (const path of kept) {
      const file = await fetch(`${url}/${path}`);
      expect([path, file.status]).toEqual([path, 200]);
      expect((await file.arrayBuffer()).byteLength).toBeGreaterThan(0);
    }
  }));
