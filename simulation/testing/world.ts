import { HOUR_MS, MINUTE_MS, SECOND_MS, toInstant } from '@domain/time/instants';
import { isUnanswered } from '@/services/sync/queueEntry';
import { insertUser } from '../../server/accounts/users';
import { buildApp } from '../../server/app';
import { openDatabase } from '../../server/db/openDatabase';
import { loadSettings } from '../../server/db/settings';
import { createLocalEventBus } from '../../server/events/eventBus';
import { auditPhone, auditServer } from './audit';
import { createChance } from './chance';
import { createNetwork, settle } from './network';
import { createPhone, type Phone } from './phone';
import { tap } from './taps';

const ROUNDS = 60;

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Safeguards to switch off, to show that the audit notices. */
export interface Sabotage {
  forgetOpIds?: boolean;
  succeedBeforeWriting?: boolean;
}

async function createWorld(seed: number, sabotage: Sabotage) {
  const chance = createChance(seed);
  const database = await openDatabase({});
  const settings = await loadSettings(database, 'Europe/Paris');
  const world = {
    chance,
    nowMs: Date.parse('2026-11-02T06:00:00Z'),
    faultRate: chance.pick([0.05, 0.15, 0.35]),
    faults: new Map<string, number>(),
    problems: [] as string[],
    /** Every op that a phone has shown as done, with its answer once that has come. */
    shown: new Map(),
    assignmentIds: new Map<string, string>(),
    server: undefined,
    network: undefined,
    count(fault: string) {
      world.faults.set(fault, (world.faults.get(fault) ?? 0) + 1);
      return fault;
    },
    witness(user, entries) {
      for (const { op, answer } of entries) {
        world.shown.set(op.id, { op, user, answer: world.shown.get(op.id)?.answer ?? answer });
      }
    },
    store: async (write, hardware) =>
      sabotage.succeedBeforeWriting ? void hardware.after(MINUTE_MS, () => write().catch(() => {})) : write(),
    afterRequest: sabotage.forgetOpIds
      ? () => database.write('company', (sql) => sql.deleteFrom('ops').execute())
      : undefined,
    async startServer() {
      await world.server?.app.close();
      const now = () => toInstant(world.nowMs);
      const context = { database, settings, events: createLocalEventBus(), now, announce() {}, publicUrl: '' };
      const scopes = [];
      const app = await buildApp(context, {
        beforeRoutes: (root) => root.addHook('onRegister', (scope) => void scopes.push(scope)),
      });
      await app.ready();
      world.server = { context, app, sockets: scopes.find((scope) => scope.injectWS) };
    },
    addPerson: (role, displayName: string) =>
      database.write('company', (sql) =>
        insertUser(
          sql,
          { id: chance.id(), role, displayName, email: `${displayName}@example.com` },
          toInstant(world.nowMs),
        ),
      ),
  };
  world.network = createNetwork(world);
  await world.startServer();
  return world;
}

function pass(world: World, phones: Phone[], ms: number) {
  world.nowMs += ms;
  phones.forEach((phone) => phone.hardware.pass(ms));
}

async function misfortune(world: World, phone: Phone) {
  const { chance } = world;
  const misfortunes = {
    'signal lost or back': () => (phone.hasSignal = !phone.hasSignal),
    kill: () => phone.kill(),
    'kill planned': () => (phone.writesToLive = chance.below(4)),
    'storage full or freed': () => (phone.hardware.storage.isFull = !phone.hardware.storage.isFull),
    'clock jump': () => phone.hardware.jump(chance.pick([-24, -1, -0.1, 0.1, 1, 24]) * HOUR_MS),
    'account switch': () => phone.switchTo(chance.pick(phone.owners)),
  };
  if (chance.odds(0.02)) return world.startServer(world.count('server restart'));
  await misfortunes[world.count(chance.pick(Object.keys(misfortunes)))]();
}

/** With every fault gone, lets the phone's owner open the app and wait until nothing moves. */
async function recover(world: World, phones: Phone[], phone: Phone) {
  if (!phone.app) await phone.launch();
  for (let round = 0; round < 20; round++) {
    await settle();
    await world.network.deliver(2_000);
    if (round > 0 && !phone.app.account.queue.entries().some(isUnanswered)) return;
    pass(world, phones, 31 * SECOND_MS);
  }
}

/** One seeded run: three employees and two admins, where Amina has two phones and shares one with Luis. */
export async function simulate(seed: number, sabotage: Sabotage = {}) {
  const world = await createWorld(seed, sabotage);
  const { chance, network } = world;
  const [amina, luis, mai] = await Promise.all(
    ['amina', 'luis', 'mai'].map((name) => world.addPerson('employee', name)),
  );
  const admins = await Promise.all(['claire', 'paul'].map((name) => world.addPerson('admin', name)));
  for (const { id } of [amina, luis, mai]) world.assignmentIds.set(id, chance.id());
  const phones = [[amina], [amina, luis], [mai], admins].map((owners) => createPhone(world, owners));

  for (let round = 0; round < ROUNDS; round++) {
    const phone = chance.pick(phones);
    if (chance.odds(world.faultRate)) await misfortune(world, phone);
    if (!phone.app) await phone.launch();
    for (let taps = 1 + chance.below(3); taps > 0 && phone.app; taps--) {
      tap(world, phone);
      await settle(1);
    }
    await network.deliver(chance.below(12));
    pass(world, phones, chance.odds(0.12) ? chance.below(90) * MINUTE_MS : chance.below(6) * SECOND_MS);
    await settle(1);
  }

  world.faultRate = 0;
  for (const phone of phones) {
    Object.assign(phone, { hasSignal: true, writesToLive: Infinity });
    phone.hardware.storage.isFull = false;
  }
  for (const phone of phones) {
    for (const owner of [phone.user, ...phone.owners.filter((other) => other !== phone.user)]) {
      if (owner !== phone.user) await phone.switchTo(owner);
      await recover(world, phones, phone);
    }
  }
  for (const phone of phones) void Promise.all([phone.app.refresh(), phone.app.messaging.refresh()]).catch(() => {});
  await settle();
  await network.deliver(2_000);
  for (const phone of phones) await auditPhone(world, phone);
  await auditServer(world);

  phones.forEach((phone) => phone.kill());
  await world.server.app.close();
  await world.server.context.database.close();
  return { problems: world.problems, faults: world.faults, ops: world.shown.size };
}
