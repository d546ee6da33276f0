import { router } from 'expo-router';

/** Back, or to the schedule when there is nothing to go back to, as after a reload. */
export function leave(): void {
  if (router.canDismiss()) router.back();
  else router.replace('/schedule');
}
