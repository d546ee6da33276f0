import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Company, Person } from '../../testing/company';

const COMMENTS_A_CALL = 3;

export function postSync(url: string, token: string, ops: unknown[]) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return fetch(`${url}/sync`, { method: 'POST', headers, body: JSON.stringify({ ops }) });
}

/** A phone that records whole days and messages, and sends a batch again until it is acknowledged. */
export async function busyPhone(company: Company, person: Person) {
  const token = await person.token();
  const recorded = { days: [] as string[], comments: [] as string[], messages: [] as string[] };
  let clockMs = Date.now() - 900 * 86_400_000;
  const op = (kind: string, payload: object) => company.op(kind, payload, new Date((clockMs += 60_000)).toISOString());

  function nextDay() {
    const [workdayId, callId, clientTempId] = [randomUUID(), randomUUID(), randomUUID()];
    const commentIds = Array.from({ length: COMMENTS_A_CALL }, () => randomUUID());
    recorded.days.push(workdayId);
    recorded.comments.push(...commentIds);
    recorded.messages.push(clientTempId);
    return [
      op('workday.start', { workdayId }),
      op('call.start', { callId, workdayId, clientName: 'Sample client' }),
      ...commentIds.map((commentId) => op('comment.add', { commentId, callId, text: 'Sample comment. '.repeat(20) })),
      op('message.send', { threadId: person.id, clientTempId, text: 'Sample message' }),
      op('call.close', { callId, reason: 'no_access' }),
      op('workday.end', { workdayId }),
    ];
  }

  let waiting: unknown[] | undefined;
  const phone = {
    acknowledged: 0,
    /** Gives the HTTP status, or 0 when no whole answer came. */
    async send(url: string) {
      const ops = (waiting ??= nextDay());
      const answer = await postSync(url, token, ops)
        .then(async (response) => ({ status: response.status, body: await response.json() }))
        .catch(() => ({ status: 0, body: undefined }));
      if (answer.status !== 200) return answer.status;
      expect(answer.body.results).toMatchObject(ops.map(() => ({ status: 'ok' })));
      phone.acknowledged += ops.length;
      waiting = undefined;
      return 200;
    },
    /** Sends until the server fails it, and gives that status. */
    async sendUntilFailure(url: string) {
      for (;;) {
        const status = await phone.send(url);
        if (status !== 200) return status;
      }
    },
    /** Acknowledged batches are never sent again, so one that the server lost shows as missing. */
    async expectAllStoredOnce() {
      if (waiting) expect(await phone.send(company.url)).toBe(200);
      const { sql } = company.server.context.database;
      const days = await sql.selectFrom('workdays').select('id').where('user_id', '=', person.id).execute();
      const calls = await sql.selectFrom('calls').select('record').where('user_id', '=', person.id).execute();
      const messages = await sql.selectFrom('messages').selectAll().where('thread_id', '=', person.id).execute();
      const comments = calls.flatMap(({ record }) => JSON.parse(record).comments as { id: string }[]);
      expect(days.map(({ id }) => id).sort()).toEqual(recorded.days.toSorted());
      expect(comments.map(({ id }) => id).sort()).toEqual(recorded.comments.toSorted());
      expect(messages.map((row) => row.client_temp_id).sort()).toEqual(recorded.messages.toSorted());
    },
  };
  return phone;
}

export async function busyPhones(company: Company, count: number) {
  const people = await Promise.all(Array.from({ length: count }, () => company.addPerson('employee', 'Sample Person')));
  const phones = await Promise.all(people.map((person) => busyPhone(company, person)));
  return {
    phones,
    acknowledged: () => phones.reduce((sum, phone) => sum + phone.acknowledged, 0),
    sendUntilFailure: (url: string) => Promise.all(phones.map((phone) => phone.sendUntilFailure(url))),
    async expectAllStoredOnce() {
      for (const phone of phones) await phone.expectAllStoredOnce();
    },
  };
}
