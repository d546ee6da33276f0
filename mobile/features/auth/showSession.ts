import { apiFor } from '@/services/api/apiFor';
import type { StoredSession } from '@/services/auth/storedSession';
import { store } from '@/store';
import { sessionChanged } from '@/store/session';

/** Whoever this replaces loses their access token at once. */
export function showSession(session: StoredSession): void {
  const former = store.getState().session.user;
  if (former && former.id !== session.user?.id) apiFor(former.id).resetAccessToken();
  store.dispatch(sessionChanged(session));
}
