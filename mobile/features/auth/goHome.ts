import { router } from 'expo-router';

/** A link may have opened on top of other screens, which must not stay behind the app's. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
