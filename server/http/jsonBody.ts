import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors';

export const MAX_JSON_DEPTH = 32;
export const MAX_JSON_VALUES = 250_000;
export const MAX_JSON_LIST = 5_000;

const tooLarge = (limit: string): HttpError => new HttpError(413, 'too_large', `The JSON has more than ${limit}.`);

function endOfString(json: string, start: number): number {
  let index = start + 1;
  while (index < json.length && json[index] !== '"') index += json[index] === '\\' ? 2 : 1;
  return index;
}

/**
 * Bounds what parsing and validating may cost, since a few megabytes of brackets take gigabytes. What is nested too
 * deeply becomes null, so that one such op is rejected by itself and its batch goes on.
 */
export function boundJson(json: string): string {
  const commasByDepth: number[] = [];
  let [kept, keepFrom, depth, values] = ['', 0, 0, 0];
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '"') {
      index = endOfString(json, index);
    } else if (character === '[' || character === '{') {
      depth += 1;
      if (depth <= MAX_JSON_DEPTH) commasByDepth[depth] = 0;
      if (depth === MAX_JSON_DEPTH + 1) kept += `${json.slice(keepFrom, index)}null`;
      if (depth <= MAX_JSON_DEPTH + 1) values += 1;
    } else if (character === ']' || character === '}') {
      if (depth === MAX_JSON_DEPTH + 1) keepFrom = index + 1;
      depth -= 1;
    } else if (character === ',' && depth <= MAX_JSON_DEPTH) {
      values += 1;
      commasByDepth[depth] = (commasByDepth[depth] ?? 0) + 1;
      if (commasByDepth[depth] === MAX_JSON_LIST) throw tooLarge(`${MAX_JSON_LIST} items in one list or object`);
    }
    if (values > MAX_JSON_VALUES) throw tooLarge(`${MAX_JSON_VALUES} values`);
    if (depth < 0) break;
  }
  return depth > MAX_JSON_DEPTH ? kept : kept + json.slice(keepFrom);
}

/** Keys that reach for a prototype are dropped, like any unknown key, so that they cannot fail a whole batch. */
export function acceptBoundedJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    let bounded: string;
    try {
      bounded = boundJson(json);
    } catch (error) {
      return done(error as HttpError);
    }
    void parse(request, bounded, done);
  });
}
