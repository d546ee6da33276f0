import { useRef, useState } from 'react';

export const REPEAT_WINDOW_MS = 400;
/** A save to the phone's storage ends sooner than this, and should not flash a spinner. */
const SLOW_AFTER_MS = 200;

export type PressHandler = () => unknown;

/** Drops a press that comes right after another, or while the promise of the last one is pending. */
export function useSinglePress(onPress: PressHandler, repeatable = false): { press: PressHandler; slow: boolean } {
  const lastPressAt = useRef(-Infinity);
  const pending = useRef(false);
  const [slow, setSlow] = useState(false);

  function press(): unknown {
    if (repeatable) return onPress();
    // The distance either way, since the phone's clock can be set back.
    if (pending.current || Math.abs(Date.now() - lastPressAt.current) < REPEAT_WINDOW_MS) return undefined;
    lastPressAt.current = Date.now();
    const result = onPress();
    if (!(result instanceof Promise)) return result;
    pending.current = true;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return result.finally(() => {
      pending.current = false;
      clearTimeout(timer);
      setSlow(false);
    });
  }

  return { press, slow };
}
