import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** A dialog lies above every screen, so one with a link in it must step aside until its own screen is back. */
export function useIsInFront(): boolean {
  const [isInFront, setInFront] = useState(true);
  useFocusEffect(
    useCallback(() => {
      setInFront(true);
      return () => setInFront(false);
    }, []),
  );
  return isInFront;
}
