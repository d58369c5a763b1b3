import { countTests, formatTestCounts } from './testReports';

describe('countTests', () => {
  it('counts a Jest file that did not load as a failure', () => {
    const report = { numPassedTests: 7, numFailedTests: 2, numRuntimeErrorTestSuites: 1 };

    expect(countTests(report, false)).toEqual({ passedCount: 7, failedCount: 3 });
  });

  it('reads a Playwright report', () => {
    expect(countTests({ stats: { expected: 5, unexpected: 0 } }, true)).toEqual({
      passedCount: 5,
      failedCount: 0,
    });
  });

  it('counts one failure for a failed run whose tests all passed', () => {
    expect(countTests({ stats: { expected: 5, unexpected: 0 } }, false).failedCount).toBe(1);
  });

  it('counts one failure for a run without a report', () => {
    expect(countTests(null, true)).toEqual({ passedCount: 0, failedCount: 1 });
  });
});

describe('formatTestCounts', () => {
  it('sums the suites', () => {
    const counts = [
      { passedCount: 7, failedCount: 1 },
      { passedCount: 5, failedCount: 2 },
    ];

    expect(formatTestCounts(counts)).toBe('12 passed, 3 failed');
  });
});
