import type { UserRow } from '../../accounts/tables';
import type { Peer } from './peer';

/** This process's sockets, and who is behind each. */
export interface Audience {
  all: ReadonlySet<Peer>;
  add(peer: Peer): void;
  signIn(peer: Peer, actor: UserRow): void;
  remove(peer: Peer): void;
  countSigningIn(): number;
  socketsOf(userId: string): Peer[];
  /** The only sockets that may hear of a person's records: their own, and the admins'. */
  concernedBy(userId: string): Set<Peer>;
}

export function createAudience(): Audience {
  const all = new Set<Peer>();
  const signingIn = new Set<Peer>();
  const admins = new Set<Peer>();
  const byPerson = new Map<string, Peer[]>();
  const socketsOf = (userId: string): Peer[] => byPerson.get(userId) ?? [];

  return {
    all,
    add(peer) {
      all.add(peer);
      signingIn.add(peer);
    },
    signIn(peer, actor) {
      signingIn.delete(peer);
      byPerson.set(actor.id, [...socketsOf(actor.id), peer]);
      if (actor.role === 'admin') admins.add(peer);
    },
    remove(peer) {
      [all, signingIn, admins].forEach((group) => group.delete(peer));
      const userId = peer.session?.actor.id;
      if (!userId) return;
      const others = socketsOf(userId).filter((other) => other !== peer);
      if (others.length > 0) byPerson.set(userId, others);
      else byPerson.delete(userId);
    },
    countSigningIn: () => signingIn.size,
    socketsOf,
    concernedBy: (userId) => new Set([...socketsOf(userId), ...admins]),
  };
}
