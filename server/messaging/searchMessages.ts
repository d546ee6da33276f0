import { sql as raw } from 'kysely';
import { searchWords } from '@domain/messaging/search';
import type { SearchResponse } from '@domain/messaging/wire';
import type { Sql } from '../db/database';
import { readMessage } from './messageStore';

const HITS_A_REQUEST = 30;
/** One request looks this far back and then hands over a cursor, so it takes no longer as history grows. */
const MESSAGES_A_REQUEST = 20_000;

const containing = (word: string): string => `%${word.replace(/[!%_]/g, '!$&')}%`;

/** Messages that hold every word, newest first. */
export async function searchMessages(
  sql: Sql,
  { q, cursor }: { q: string; cursor?: string },
  depth = MESSAGES_A_REQUEST,
): Promise<SearchResponse> {
  const words = searchWords(q);
  if (words.length === 0) return { messages: [] };
  const newestFirst = sql.selectFrom('messages').orderBy('place', 'desc');
  const remaining = cursor ? newestFirst.where('place', '<', cursor) : newestFirst;
  const edge = await remaining
    .select('place')
    .limit(1)
    .offset(depth - 1)
    .executeTakeFirst();

  const rows = await remaining
    .select(['place', 'record'])
    .where('place', '>=', edge?.place ?? '')
    .where(({ and }) => and(words.map((word) => raw<boolean>`search_key like ${containing(word)} escape '!'`)))
    .limit(HITS_A_REQUEST)
    .execute();
  return { messages: rows.map(readMessage), cursor: (rows[HITS_A_REQUEST - 1] ?? edge)?.place };
}
