import { QueryClientProvider } from '@tanstack/react-query';
import { ApiError } from '@/services/api/api';
import { openAccount } from '@/services/sync/account';
import { createFakeDevice } from '@/services/sync/testing/fakeDevice';
import { renderScreen } from '@/testing/renderScreen';
import { createQueryClient } from '../createQueryClient';
import { AccountContext } from '../useAccount';

export const sampleUser = (role = 'employee') => ({
  id: '00000000-0000-4000-8000-000000000001',
  email: 'amina@example.com',
  displayName: 'Amina Sample',
  role,
  active: true,
  locale: 'en',
  messageMails: true,
  createdAt: '2027-01-01T08:00:00.000Z',
});

/** The real queue and rules on a phone with no signal. `reads` answers GETs by path: a body, or a function of the query. */
export async function openOfflineAccount({ user = sampleUser(), at = '2027-01-06T08:00:00.000Z', reads = {} } = {}) {
  const offline = () => Promise.reject(new ApiError('no_connection'));
  const get = async (path, query) => {
    if (!(path in reads)) return offline();
    return typeof reads[path] === 'function' ? reads[path](query) : reads[path];
  };
  const device = createFakeDevice(at);
  const api = { get, getBytes: offline, post: offline, postPng: offline, accessToken: offline };
  const account = await openAccount(user, api, device);
  account.clock.measure({ serverTime: at, timeZone: 'Europe/Paris' }, device.steadyMs(), []);
  return { ...account, device, user };
}

export function renderSignedIn(ui, account, options = {}) {
  const queries = createQueryClient();
  // Otherwise the cache's clean-up timers keep Jest running.
  queries.setQueryDefaults([], { gcTime: Infinity });
  return renderScreen(
    <AccountContext value={account}>
      <QueryClientProvider client={queries}>{ui}</QueryClientProvider>
    </AccountContext>,
    { user: account.user, ...options },
  );
}
