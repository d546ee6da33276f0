import type { DeviceTokens } from '@/services/api/tokenStore';

const KEY = 'hasRefreshCookie';

export const deviceTokens: DeviceTokens = {
  inCookie: true,
  read: async () => localStorage.getItem(KEY) ?? undefined,
  write: async () => localStorage.setItem(KEY, 'yes'),
  clear: async () => localStorage.removeItem(KEY),
};
