import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

export type Chance = ReturnType<typeof createChance>;

export function createChance(seed: number) {
  let draws = 0;
  const bytes = () => createHash('md5').update(`${seed}/${draws++}`).digest();
  const fraction = () => bytes().readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    fraction,
    below,
    odds: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]): Item => items[below(items.length)],
    id: () => v4({ random: bytes() }),
  };
}
