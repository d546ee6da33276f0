import { CodedError } from '@domain/errorCodes';
import { parseOp, type Op, type OpKind, type PayloadOf } from '@domain/ops';
import { recordsLocation } from '@domain/work/ops';
import type { Clock } from './clock';
import type { Device, Drawing } from './device';
import type { Positions } from './positions';
import type { NewEntry, Queue } from './queue';

export type Action = { [Kind in OpKind]: { kind: Kind; payload: PayloadOf<Kind>; drawing?: Drawing } }[OpKind];

export interface Recorder {
  /**
   * Stores one tap's actions as ops and starts sending them. It resolves once they are stored, never waiting for the
   * network or a position, and rejects with a CodedError.
   * `plan` and `screen` run after every earlier tap is stored, so a double tap sees what its first half did.
   * `screen` returns the ops worth keeping, or throws.
   */
  record(plan: Action[] | (() => Action[]), screen?: (ops: Op[]) => Op[]): Promise<Op[]>;
}

interface RecorderParts {
  queue: Queue;
  clock: Clock;
  positions: Positions;
  device: Device;
  onStored(): void;
}

export function createRecorder({ queue, clock, positions, device, onStored }: RecorderParts): Recorder {
  let earlierTaps: Promise<unknown> = Promise.resolve();

  async function store(actions: Action[], createdAt: string, screen: (ops: Op[]) => Op[]): Promise<Op[]> {
    const entries = actions.map(({ kind, payload, drawing }): NewEntry => {
      const parsed = parseOp({ id: device.newId(), kind, payload, createdAt });
      if ('refusal' in parsed) throw new CodedError(parsed.refusal.code, parsed.refusal.message);
      const { op } = parsed;
      return { op, locating: recordsLocation(op) || undefined, signature: drawing && { drawing, uploaded: false } };
    });
    const ops = screen(entries.map((entry) => entry.op));
    const kept = entries.filter((entry) => ops.includes(entry.op));
    if (kept.length === 0) return [];

    await queue.add(kept);
    const locatingIds = kept.filter((entry) => entry.locating).map((entry) => entry.op.id);
    if (locatingIds.length > 0) positions.attachTo(locatingIds);
    void clock.save();
    onStored();
    return ops;
  }

  return {
    record(plan, screen = (ops) => ops) {
      const tappedAt = clock.now();
      const stored = earlierTaps.then(() => store(typeof plan === 'function' ? plan() : plan, tappedAt, screen));
      earlierTaps = stored.catch(() => undefined);
      return stored;
    },
  };
}
