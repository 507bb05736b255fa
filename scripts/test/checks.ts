import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {root} from '../lib/install.js';
import {attempt} from '../lib/processes';

export const parts = ['lint', 'types', 'server', 'app', 'browser'] as const;
export type Part = (typeof parts)[number];

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

export interface Check {
  name: string;
  part: Part;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** Reads the runner's JSON report. Without one, the check counts as a test. */
  tally?: () => Tally;
}

const reports = join(root, '.cache/reports', String(process.pid));
const reportFile = (part: Part): string => join(reports, `${part}.json`);
const readReport = <Report>(part: Part): Report =>
  JSON.parse(readFileSync(reportFile(part), 'utf8')) as Report;

/** Vitest writes Jest's format. */
function jestTally(part: Part): Tally {
  const report =
    readReport<Record<`num${'Passed' | 'Failed' | 'Pending'}Tests`, number>>(
      part,
    );
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests,
  };
}

function playwrightTally(): Tally {
  const {stats} = readReport<{
    stats: Record<'expected' | 'unexpected' | 'skipped', number>;
  }>('browser');
  return {
    passed: stats.expected,
    failed: stats.unexpected,
    skipped: stats.skipped,
  };
}

/** Every check, slowest first, with `workers` processes for Jest and Vitest. */
export function allChecks(workers: number): Check[] {
  return [
    {
      name: 'app tests',
      part: 'app',
      command: 'jest',
      args: [
        `--maxWorkers=${workers}`,
        '--json',
        `--outputFile=${reportFile('app')}`,
      ],
      cwd: 'app',
      tally: () => jestTally('app'),
    },
    {
      name: 'server tests',
      part: 'server',
      command: 'vitest',
      args: [
        'run',
        `--maxWorkers=${workers}`,
        '--reporter=default',
        '--reporter=json',
        `--outputFile.json=${reportFile('server')}`,
      ],
      tally: () => jestTally('server'),
    },
    {
      name: 'lint',
      part: 'lint',
      command: 'eslint',
      args: ['--cache', '--cache-location=.cache/eslint', '--max-warnings=0'],
    },
    ...['app', 'app/tsconfig.web.json', 'server', 'tsconfig.json'].map(
      (project): Check => ({
        name: `types of ${project}`,
        part: 'types',
        command: 'tsc',
        args: ['-p', project],
      }),
    ),
    {
      name: 'format',
      part: 'lint',
      command: 'prettier',
      args: ['--check', '--cache', '--cache-location=.cache/prettier', '.'],
    },
    {
      name: 'browser tests',
      part: 'browser',
      command: 'playwright',
      args: ['test', '--reporter=list,json'],
      env: {PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile('browser')},
      tally: playwrightTally,
    },
  ];
}

/** Runs one check. Unless `live`, its output is held back and printed whole. */
export async function runCheck(check: Check, live: boolean): Promise<Tally> {
  mkdirSync(reports, {recursive: true});
  const started = performance.now();
  const {ok, output} = await attempt(check.command, check.args, {
    cwd: join(root, check.cwd ?? ''),
    env: check.env,
    ...(live && {stdio: 'inherit'}),
  });
  const seconds = ((performance.now() - started) / 1000).toFixed(0);
  console.log(`${output}${ok ? 'ok' : 'FAILED'}: ${check.name} (${seconds} s)`);

  const tally =
    check.tally && existsSync(reportFile(check.part))
      ? check.tally()
      : {passed: Number(ok), failed: 0, skipped: 0};
  // A runner can fail with no failed test, as when a file does not load.
  return {...tally, failed: Math.max(tally.failed, Number(!ok))};
}

export function removeReports(): void {
  rmSync(reports, {recursive: true, force: true});
}
