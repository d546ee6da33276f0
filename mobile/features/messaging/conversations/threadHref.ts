import type { Href } from 'expo-router';

/** A desk shows the thread beside the list. A phone opens it as a screen of its own. */
export function threadHref(threadId: string, isWide: boolean, seq?: number): Href {
  if (isWide) return { pathname: '/conversations', params: { thread: threadId, seq } };
  return { pathname: '/conversations/[id]', params: { id: threadId, seq } };
}
