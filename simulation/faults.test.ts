import { expect, test } from 'vitest';
import { simulate, type Sabotage } from './testing/world';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SEEDS ?? 40);
const MS_A_SEED = 10_000;

test(
  'under faults nothing is lost, doubled or rejected, and phones equal the server',
  { timeout: SEEDS * MS_A_SEED },
  async () => {
    const faults: Record<string, number> = {};
    const problems = [];
    let ops = 0;
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      const run = await simulate(seed);
      ops += run.ops;
      run.faults.forEach((count, fault) => (faults[fault] = (faults[fault] ?? 0) + count));
      problems.push(...new Set(run.problems.map((problem) => `seed ${seed}: ${problem}`)));
    }
    console.info(JSON.stringify({ seeds: SEEDS, ops, faults }));
    expect(problems).toEqual([]);
    expect(ops).toBeGreaterThan(SEEDS * 50);
  },
);

async function firstProblem(sabotage: Sabotage, wanted: RegExp) {
  for (let seed = 1; seed <= 30; seed++) {
    const found = (await simulate(seed, sabotage)).problems.find((problem) => wanted.test(problem));
    if (found) return found;
  }
}

test('it notices when the server forgets which ops it has applied', async () => {
  expect(await firstProblem({ forgetOpIds: true }, /^doubled/)).toBeDefined();
});

test('it notices when a tap is shown as done before it is stored', async () => {
  expect(await firstProblem({ succeedBeforeWriting: true }, /^lost/)).toBeDefined();
});
