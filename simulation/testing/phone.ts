import type { User } from '@domain/accounts/user';
import { createApi } from '@/services/api/createApi';
import { openMessaging } from '@/services/messaging/openMessaging';
import { openAccount } from '@/services/sync/account';
import { leaveStorage } from '@/services/sync/leave';
import { createFakeDevice, PARIS_FIX } from '@/services/sync/testing/fakeDevice';
import { WORK_PATH, WORK_READ } from '@/services/sync/workView';
import { openSession } from '../../server/auth/sessions';
import { signaturePng } from '../../server/testing/signaturePng';
import type { World } from './world';

const PNG = signaturePng(0, 12, 6);
const never = () => new Promise<never>(() => {});

export type Phone = ReturnType<typeof createPhone>;

/** The app's real queue, API client and socket client, on a device that can lose signal, fill up and be killed. */
export function createPhone(world: World, owners: User[]) {
  const { chance, network } = world;
  const hardware = createFakeDevice(new Date(world.nowMs).toISOString());
  const disk = hardware.storage;
  const refreshTokens = new Map<string, string>();
  let launches = 0;

  const phone = {
    owners,
    hardware,
    user: owners[0],
    hasSignal: true,
    /** The app dies at that many more storage writes. */
    writesToLive: Infinity,
    app: undefined,

    kill() {
      launches++;
      hardware.dropTimers();
      phone.app = undefined;
      phone.writesToLive = Infinity;
    },

    async switchTo(user: User) {
      phone.app?.account.close();
      phone.kill();
      await leaveStorage(disk, phone.user.id);
      phone.user = user;
    },

    async launch() {
      const { user } = phone;
      const launch = ++launches;
      const isAlive = () => launch === launches;
      const line = { isAlive, hasSignal: () => phone.hasSignal };

      async function writeEach<Item>(items: Item[], write: (one: Item[]) => Promise<void>) {
        for (const item of items) {
          if (isAlive() && phone.writesToLive-- === 0) phone.kill(world.count('kill between writes'));
          if (!isAlive()) return never();
          await write([item]);
        }
      }
      const storage = {
        ...disk,
        multiSet: (pairs) => world.store(() => writeEach(pairs, disk.multiSet), hardware),
        multiRemove: (keys) => writeEach(keys, disk.multiRemove),
      };
      const device = {
        ...hardware,
        storage,
        after: (ms, task) => hardware.after(ms, () => isAlive() && task()),
        random: chance.fraction,
        newId: chance.id,
        locate: async () => (chance.odds(0.2) ? never() : PARIS_FIX),
        renderSignature: async () => PNG,
      };

      if (!refreshTokens.has(user.id)) {
        const { database, now } = world.server.context;
        const session = await database.write('company', (sql) => openSession(sql, user.id, now()));
        refreshTokens.set(user.id, session.refreshToken);
      }
      const api = createApi({
        baseUrl: '',
        userId: user.id,
        adapter: network.adapterFor(line),
        tokenStore: {
          read: async () => refreshTokens.get(user.id),
          write: async (token) => void refreshTokens.set(user.id, token),
        },
        onSignedOut: () => world.problems.push(`${user.displayName} was signed out`),
        onUser: () => {},
      });
      const account = await openAccount(user, api, device);
      const messaging = openMessaging(account, user, network.connectFor(line));
      const refresh = () => account.read(WORK_READ, () => api.get(WORK_PATH)).catch(() => undefined);
      account.stale.subscribe((topic) => topic === 'work' && user.role === 'employee' && void refresh());
      account.queue.subscribe(() => isAlive() && world.witness(user, account.queue.entries()));
      phone.app = { account, messaging, refresh };
      messaging.start();
      void account.sender.checkIn();
    },
  };
  return phone;
}
