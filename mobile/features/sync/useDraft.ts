import { useState } from 'react';
import { saved } from './errorText';
import { useAccount } from './useAccount';

export interface Draft<Value> {
  value: Value;
  set(value: Value): void;
  /** Forgets the stored draft, once it has become an op, and starts again from `initial`. */
  clear(): void;
}

/** State that survives Back, rotation and a kill. `name` is read once: give the component a `key` if it can change. */
export function useDraft<Value>(name: string, initial: () => Value): Draft<Value> {
  const { drafts } = useAccount();
  const [value, setValue] = useState(() => drafts.get<Value>(name) ?? initial());
  return {
    value,
    set(next) {
      setValue(next);
      void saved(drafts.set(name, next));
    },
    clear() {
      setValue(initial());
      void saved(drafts.clear(name));
    },
  };
}
