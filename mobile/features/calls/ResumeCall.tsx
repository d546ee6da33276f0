import * as Linking from 'expo-linking';
import { router, useGlobalSearchParams, usePathname, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';
import { isOpen } from '@domain/work/callFacts';
import { useAccount } from '@/features/sync/useAccount';
import { bestEffort } from '@/services/sync/shelf';
import { endCall, hasDrafts } from './callDrafts';
import { resumeTrail } from './resumeTrail';

const PLACE = 'place';

// Read before the first redirect. An address that names a screen wins over the remembered one.
const launchUrl = Linking.getLinkingURL();
const wasOpenedAtHome = !launchUrl || !Linking.parse(launchUrl).path;

/** Remembers which screen of a call is showing, and returns there when the app is reopened. */
export function ResumeCall(): null {
  const account = useAccount();
  const pathname = usePathname();
  const { assignmentId } = useGlobalSearchParams<{ assignmentId?: string }>();
  const hasArrived = useRef(false);

  useEffect(() => {
    if (pathname === '/') return;
    const { drafts, work } = account;
    const isReopened = !hasArrived.current && wasOpenedAtHome && pathname === '/today';
    hasArrived.current = true;
    if (isReopened) resumeTrail(drafts.get(PLACE), work.days()).forEach((path) => router.push(path as Href));
    const place = pathname === '/call/new' && assignmentId ? `${pathname}?assignmentId=${assignmentId}` : pathname;
    void bestEffort(place.startsWith('/call/') ? drafts.set(PLACE, place) : drafts.clear(PLACE));
  }, [account, pathname, assignmentId]);

  // Another phone may have ended a call that has drafts here. Its comment is still added, and the rest goes.
  useEffect(() => {
    const ended = account.work.days().flatMap((day) => day.calls.filter((call) => !isOpen(call)));
    for (const { id } of ended) if (hasDrafts(account, id)) void bestEffort(endCall(account, id));
  }, [account]);

  return null;
}
