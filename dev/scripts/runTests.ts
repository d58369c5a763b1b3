import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { runCommandsInOrder } from './runCommands';
import { runScript } from './runScript';
import { countTests, formatTestCounts, type TestCounts, type TestReport } from './testReports';
import { TEST_SUITES, type SuiteName } from './testSuites';

const REPORT_DIRECTORY = 'dist/test/reports';
const SUITE_NAMES = Object.keys(TEST_SUITES) as SuiteName[];

function selectSuites(requestedName: string | undefined): SuiteName[] {
  const suiteNames = SUITE_NAMES.filter((name) => name === (requestedName ?? name));
  if (suiteNames.length === 0) {
    throw new Error(
      `Unknown suite "${requestedName}". Usage: npm test -- [${SUITE_NAMES.join('|')}] [runner arguments]`,
    );
  }
  return suiteNames;
}

function readReport(reportPath: string): TestReport | null {
  return existsSync(reportPath)
    ? (JSON.parse(readFileSync(reportPath, 'utf8')) as TestReport)
    : null;
}

async function runSuite(suiteName: SuiteName, runnerArgs: string[]): Promise<TestCounts> {
  const reportPath = `${REPORT_DIRECTORY}/${suiteName}.json`;
  mkdirSync(REPORT_DIRECTORY, { recursive: true });
  rmSync(reportPath, { force: true });
  const outcome = await runCommandsInOrder(await TEST_SUITES[suiteName](runnerArgs, reportPath));
  if (outcome === 'interrupted') throw new Error(`The ${suiteName} suite was interrupted.`);
  return countTests(readReport(reportPath), outcome === 'succeeded');
}

runScript(async () => {
  const [requestedName, ...runnerArgs] = process.argv.slice(2);
  const results: (TestCounts & { suiteName: SuiteName })[] = [];
  for (const suiteName of selectSuites(requestedName)) {
    console.log(`\nRunning the ${suiteName} suite\n`);
    results.push({ suiteName, ...(await runSuite(suiteName, runnerArgs)) });
  }

  const failedResults = results.filter(({ failedCount }) => failedCount > 0);
  if (failedResults.length > 0) {
    console.log(`\nFailed suites: ${failedResults.map(({ suiteName }) => suiteName).join(', ')}`);
    process.exitCode = 1;
  }
  console.log(`\n${formatTestCounts(results)}`);
});
