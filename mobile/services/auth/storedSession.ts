import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { userSchema } from '@domain/accounts/user';

export const SESSION_KEY = 'session';

const storedSessionSchema = z.object({
  user: userSchema.optional(),
  /** What to tell the person who was last signed out. */
  farewell: z.object({ cause: z.enum(['chosen', 'unauthorized', 'account_disabled']), waiting: z.number() }).optional(),
  /** A code is on its way. Phones kill the app while its user reads their mail. */
  awaitedCode: z.object({ email: z.string(), sentAt: z.number() }).optional(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;
export type Farewell = NonNullable<StoredSession['farewell']>;

/** Undefined when the storage cannot be read, which is not the same as nobody being signed in. */
export async function readStoredSession(): Promise<StoredSession | undefined> {
  try {
    return storedSessionSchema.parse(JSON.parse((await AsyncStorage.getItem(SESSION_KEY)) ?? '{}'));
  } catch {
    return undefined;
  }
}

export function writeStoredSession(session: StoredSession): Promise<void> {
  return AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
}
