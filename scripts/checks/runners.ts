import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exitCodeOf, tool } from '../support/processes';
import { withTempFolder } from '../support/tempFolder';
import { ONE_FAILURE, ONE_PASS, withExitCode, type Tally } from './tally';

/** Vitest writes Jest's format. */
interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numPendingTests: number;
  numTodoTests: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number; flaky: number; skipped: number };
}

/** A tool with no tests of its own counts as one check. */
export async function runCheck(...command: Parameters<typeof exitCodeOf>): Promise<Tally> {
  return (await exitCodeOf(...command)) === 0 ? ONE_PASS : ONE_FAILURE;
}

export function runVitest(args: string[], env?: NodeJS.ProcessEnv): Promise<Tally> {
  return countTests(tallyOfJest, (report) =>
    exitCodeOf(tool('vitest'), ['run', ...args, '--reporter=default', '--reporter=json', `--outputFile=${report}`], {
      env,
    }),
  );
}

export function runJest(args: string[]): Promise<Tally> {
  return countTests(tallyOfJest, (report) =>
    exitCodeOf(tool('jest'), [...args, '--json', `--outputFile=${report}`], { cwd: 'mobile' }),
  );
}

export function runPlaywright(args: string[]): Promise<Tally> {
  return countTests(tallyOfPlaywright, (report) =>
    exitCodeOf(tool('playwright'), ['test', ...args, '--reporter=list,json'], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    }),
  );
}

function countTests<Report>(
  tallyOf: (report: Report) => Tally,
  runTests: (reportFile: string) => Promise<number>,
): Promise<Tally> {
  return withTempFolder(async (folder) => {
    const file = join(folder, 'report.json');
    const exitCode = await runTests(file);
    if (!existsSync(file)) return ONE_FAILURE;
    return withExitCode(tallyOf(JSON.parse(readFileSync(file, 'utf8')) as Report), exitCode);
  });
}

function tallyOfJest(report: JestReport): Tally {
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests + report.numTodoTests,
  };
}

function tallyOfPlaywright({ stats }: PlaywrightReport): Tally {
  return { passed: stats.expected, failed: stats.unexpected + stats.flaky, skipped: stats.skipped };
}
