import { useOwnAccountRead } from './useOwnAccount';

/** Brings a change of the person's name or role to the open app, whatever screen it shows. */
export function ProfileRuntime(): null {
  useOwnAccountRead();
  return null;
}
