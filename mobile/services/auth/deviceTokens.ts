import * as SecureStore from 'expo-secure-store';
import type { DeviceTokens } from '@/services/api/tokenStore';

const KEY = 'refreshToken';
/** Readable in a pocket, and never carried to another phone by a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokens: DeviceTokens = {
  read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined,
  write: (refreshToken) => SecureStore.setItemAsync(KEY, refreshToken, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
