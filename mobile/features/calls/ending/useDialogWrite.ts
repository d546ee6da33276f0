import { useState } from 'react';
import { errorText } from '@/features/sync/errorText';

/** A write made from a dialog. Its failure shows in the dialog, since a toast would lie behind it. */
export function useDialogWrite(): { error?: string; write(action: () => Promise<void>): Promise<void> } {
  const [error, setError] = useState<string>();
  return { error, write: (action) => action().catch((failure: unknown) => setError(errorText(failure))) };
}
