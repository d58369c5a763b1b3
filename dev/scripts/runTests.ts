import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { SECOND_MS } from '@/domain/time';

import { runCommandsInOrder } from './runCommands';
import { runScript } from './runScript';
import { countTests, formatTestCounts, type TestCounts, type TestReport } from './testReports';
import { TEST_SUITES, type SuiteName } from './testSuites';

interface SuiteResult extends TestCounts {
  suiteName: SuiteName;
  durationSeconds: number;
}

const REPORT_DIRECTORY = 'dist/test/reports';

/** The sequences run in parallel. The suites of the second one share the emulators' ports. */
const SUITE_SEQUENCES: SuiteName[][] = [
  ['unit', 'screens'],
  ['server', 'e2e'],
];

function parseSuiteName(text: string): SuiteName {
  const suiteNames = SUITE_SEQUENCES.flat();
  const suiteName = suiteNames.find((name) => name === text);
  if (suiteName === undefined) {
    throw new Error(
      `Unknown suite "${text}". Usage: npm test -- [${suiteNames.join('|')}] [runner arguments]`,
    );
  }
  return suiteName;
}

function readReport(reportPath: string): TestReport | null {
  return existsSync(reportPath)
    ? (JSON.parse(readFileSync(reportPath, 'utf8')) as TestReport)
    : null;
}

async function runSuite(suiteName: SuiteName, runnerArgs: string[] = []): Promise<SuiteResult> {
  const startTime = Date.now();
  const reportPath = `${REPORT_DIRECTORY}/${suiteName}.json`;
  mkdirSync(REPORT_DIRECTORY, { recursive: true });
  rmSync(reportPath, { force: true });
  const commands = await TEST_SUITES[suiteName](runnerArgs, reportPath);
  const outcome = await runCommandsInOrder(commands, `[${suiteName}] `);
  if (outcome === 'interrupted') throw new Error(`The ${suiteName} suite was interrupted.`);
  return {
    suiteName,
    durationSeconds: Math.round((Date.now() - startTime) / SECOND_MS),
    ...countTests(readReport(reportPath), outcome === 'succeeded'),
  };
}

async function runSuitesInOrder(suiteNames: SuiteName[]): Promise<SuiteResult[]> {
  const results: SuiteResult[] = [];
  for (const suiteName of suiteNames) results.push(await runSuite(suiteName));
  return results;
}

async function runAllSuites(): Promise<SuiteResult[]> {
  const sequenceRuns = SUITE_SEQUENCES.map(runSuitesInOrder);
  // An error exits this process, which must not leave the other sequence's processes running.
  await Promise.allSettled(sequenceRuns);
  return (await Promise.all(sequenceRuns)).flat();
}

runScript(async () => {
  const [requestedName, ...runnerArgs] = process.argv.slice(2);
  const results =
    requestedName === undefined
      ? await runAllSuites()
      : [await runSuite(parseSuiteName(requestedName), runnerArgs)];

  console.log();
  for (const result of results) {
    console.log(`${result.suiteName}: ${formatTestCounts([result])} (${result.durationSeconds} s)`);
  }
  console.log(`\n${formatTestCounts(results)}`);
  if (results.some(({ failedCount }) => failedCount > 0)) process.exitCode = 1;
});
