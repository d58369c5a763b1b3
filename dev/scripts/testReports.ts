import type { JSONReport } from '@playwright/test/reporter';

export interface TestCounts {
  passedCount: number;
  failedCount: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

type PlaywrightReport = { stats: Pick<JSONReport['stats'], 'expected' | 'unexpected'> };
export type TestReport = JestReport | PlaywrightReport;

function readCounts(report: TestReport): TestCounts {
  if ('stats' in report) {
    return { passedCount: report.stats.expected, failedCount: report.stats.unexpected };
  }
  const failedCount = report.numFailedTests + report.numRuntimeErrorTestSuites;
  return { passedCount: report.numPassedTests, failedCount };
}

/** A run that failed outside any test, such as in its build, counts as one failure. */
export function countTests(report: TestReport | null, hasSucceeded: boolean): TestCounts {
  if (report === null) return { passedCount: 0, failedCount: 1 };
  const { passedCount, failedCount } = readCounts(report);
  return { passedCount, failedCount: hasSucceeded ? failedCount : Math.max(1, failedCount) };
}

export function formatTestCounts(counts: TestCounts[]): string {
  const passedCount = counts.reduce((total, count) => total + count.passedCount, 0);
  const failedCount = counts.reduce((total, count) => total + count.failedCount, 0);
  return `${passedCount} passed, ${failedCount} failed`;
}
