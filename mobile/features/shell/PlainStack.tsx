import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A stack without the navigator's header, since each Screen draws its own. */
export function PlainStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
