import type { ErrorCode } from '@domain/errorCodes';
import type { UserRow } from '../../accounts/tables';
import { findUserRow } from '../../accounts/users';
import { createAccessTokenReader } from '../../auth/accessTokens';
import type { ServerContext } from '../../context';
import type { Audience } from './audience';
import { MAX_SOCKETS_A_PERSON, TOKEN_WARNING_MS } from './limits';
import type { Peer } from './peer';

type Standing = Pick<UserRow, 'id' | 'role' | 'active'>;

/** Why a socket opened by `actor` may not go on, now that the account stands as `current`. */
export function accountFault(actor: Standing, current: Standing | undefined): ErrorCode | undefined {
  if (current && !current.active) return 'account_disabled';
  return current?.id === actor.id && current.role === actor.role ? undefined : 'unauthorized';
}

export interface Sessions {
  /** The first `auth` frame opens the session. A later one, from the same person, prolongs it. */
  signIn(peer: Peer, accessToken: unknown): Promise<void>;
  /** Closes a person's sockets if they were disabled or their role changed. */
  checkPerson(userId: string): Promise<void>;
  /** The same for everybody, and it also deals with dead links and tokens near their end. */
  checkAll(): Promise<void>;
}

export function createSessions(context: ServerContext, audience: Audience): Sessions {
  const { sql } = context.database;
  const readToken = createAccessTokenReader(context);

  function check(peer: Peer, current: Standing | undefined): void {
    if (!peer.session) return;
    const leftMs = peer.session.expiresAtMs - Date.parse(context.now());
    const fault = accountFault(peer.session.actor, current) ?? (leftMs <= 0 ? 'unauthorized' : undefined);
    if (fault) peer.dismiss(fault);
    else if (leftMs < TOKEN_WARNING_MS) peer.send({ type: 'auth.expiring' });
  }

  return {
    async signIn(peer, accessToken) {
      const grant = typeof accessToken === 'string' ? await readToken(accessToken) : undefined;
      const actor = grant && (await findUserRow(sql, 'id', grant.userId));
      if (!peer.isOpen()) return;
      if (!grant || !actor) return peer.dismiss('unauthorized');
      const fault = accountFault(peer.session?.actor ?? actor, actor);
      if (fault) return peer.dismiss(fault);
      if (!peer.session) {
        if (audience.socketsOf(actor.id).length >= MAX_SOCKETS_A_PERSON) return peer.dismiss('too_many_requests');
        audience.signIn(peer, actor);
      }
      peer.session = { actor, expiresAtMs: grant.expiresAtMs };
      peer.send({ type: 'ready', epoch: context.settings.epoch });
    },

    async checkPerson(userId) {
      const peers = audience.socketsOf(userId);
      const current = peers.length > 0 ? await findUserRow(sql, 'id', userId) : undefined;
      peers.forEach((peer) => check(peer, current));
    },

    async checkAll() {
      const peers = [...audience.all].filter((peer) => peer.session && peer.isOpen());
      if (peers.length === 0) return;
      peers.forEach((peer) => peer.probe());
      const people = await sql.selectFrom('users').select(['id', 'role', 'active']).execute();
      const byId = new Map(people.map((person) => [person.id, person]));
      peers.forEach((peer) => check(peer, byId.get(peer.session?.actor.id ?? '')));
    },
  };
}
