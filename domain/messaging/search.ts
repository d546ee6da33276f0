import { cleanLine, searchKey } from '../text';

const WORDS_BEFORE_MATCH = 4;

export const searchWords = (typed: string): string[] => searchKey(typed).split(' ').filter(Boolean);

export function holdsEveryWord(text: string, words: string[]): boolean {
  const key = searchKey(text);
  return words.every((word) => key.includes(word));
}

/** A found message on one line, from shortly before its first match, with the matching words marked. */
export function snippetOf(text: string, words: string[]): { text: string; isMatch: boolean }[] {
  const parts = cleanLine(text)
    .split(' ')
    .map((part) => ({ text: `${part} `, isMatch: words.some((word) => searchKey(part).includes(word)) }));
  const start = parts.findIndex((part) => part.isMatch) - WORDS_BEFORE_MATCH;
  return start > 0 ? [{ text: '… ', isMatch: false }, ...parts.slice(start)] : parts;
}
