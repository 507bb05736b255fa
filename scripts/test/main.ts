// npm test [-- PART... | PART ARGS]: ARGS go to that part's test runner.
import {availableParallelism} from 'node:os';
import {
  allChecks,
  parts,
  removeReports,
  runCheck,
  type Part,
  type Tally,
} from './checks';

const isPart = (word: string): word is Part => parts.includes(word as Part);

const words = process.argv.slice(2);
const chosen = words.length > 0 ? words.filter(isPart) : parts;
const runnerArgs = words.filter(word => !isPart(word));
if (runnerArgs.length > 0 && chosen.length !== 1) {
  console.error(`Usage: npm test [-- ${parts.join('|')} [ARGS]]`);
  process.exit(2);
}

const cores = availableParallelism();
const workers = chosen.length === 1 ? cores : Math.ceil(cores / 2);
const checks = allChecks(workers)
  .filter(check => chosen.includes(check.part))
  .map(check => ({...check, args: [...check.args, ...runnerArgs]}));

const total: Tally = {passed: 0, failed: 0, skipped: 0};
const failures: string[] = [];

// Browser tests go last and alone: on starved cores they would time out.
const stages = [
  checks.filter(check => check.part !== 'browser'),
  checks.filter(check => check.part === 'browser'),
];
for (const stage of stages) {
  // The lanes share one iterator, so each takes the next check when it is free.
  const waiting = stage.values();
  const lane = async (): Promise<void> => {
    for (const check of waiting) {
      const {passed, failed, skipped} = await runCheck(
        check,
        stage.length === 1,
      );
      total.passed += passed;
      total.failed += failed;
      total.skipped += skipped;
      if (failed > 0) failures.push(check.name);
    }
  };
  await Promise.all(Array.from({length: cores}, lane));
}
removeReports();

if (failures.length > 0) console.log(`\nFailed: ${failures.join(', ')}`);
const skipped = total.skipped > 0 ? `, ${total.skipped} skipped` : '';
console.log(`\n${total.passed} passed, ${total.failed} failed${skipped}`);
process.exitCode = total.failed > 0 ? 1 : 0;
