import { copyFileSync } from 'node:fs';

import { build } from 'esbuild';

import { WEB_BUILD_DIRECTORY } from '@/e2e/support/settings';

import { listPorts, TEST_ENVIRONMENT } from '../emulators/environments';
import { wrapWithEmulators } from './emulatorCommand';
import { EXPO_EXPORT_ARGS, getExpoVariables } from './expoCli';
import { getFunctionsBuildOptions } from './functionsBundle';
import { assertEmulatorToolsInstalled, assertPortsFree, findChromiumPath } from './prerequisites';
import type { Command } from './runCommands';

/** Returns the commands to run in order. The last one writes a JSON report to `reportPath`. */
type PrepareSuite = (runnerArgs: string[], reportPath: string) => Promise<Command[]>;

function buildJestCommand(
  projectNames: string[],
  runnerArgs: string[],
  reportPath: string,
): Command {
  const reportArgs = ['--json', '--outputFile', reportPath];
  return {
    name: 'jest',
    args: ['jest', ...runnerArgs, ...reportArgs, '--selectProjects', ...projectNames],
  };
}

async function assertEmulatorsCanStart(): Promise<void> {
  assertEmulatorToolsInstalled();
  await assertPortsFree(listPorts(TEST_ENVIRONMENT));
}

const prepareServerSuite: PrepareSuite = async (runnerArgs, reportPath) => {
  await assertEmulatorsCanStart();
  const jestCommand = buildJestCommand(['server', 'sdk'], runnerArgs, reportPath);
  return [wrapWithEmulators(jestCommand, TEST_ENVIRONMENT, ['auth', 'firestore'])];
};

const prepareEndToEndSuite: PrepareSuite = async (runnerArgs, reportPath) => {
  const chromiumPath = findChromiumPath();
  await assertEmulatorsCanStart();
  await build(getFunctionsBuildOptions(TEST_ENVIRONMENT));
  copyFileSync(
    'dev/functions/package.json',
    `${TEST_ENVIRONMENT.config.functions.source}/package.json`,
  );

  const exportCommand = {
    name: 'expo',
    args: [
      ...EXPO_EXPORT_ARGS,
      '--platform',
      'web',
      '--output-dir',
      `../${WEB_BUILD_DIRECTORY}`,
      'dev',
    ],
    variables: getExpoVariables(TEST_ENVIRONMENT),
  };
  // Playwright would otherwise run its whole teardown project after the selected tests.
  const selectionArgs = runnerArgs.length > 0 ? ['--no-deps', '--workers', '1', ...runnerArgs] : [];
  const playwrightCommand = {
    name: 'playwright',
    args: ['playwright', 'test', '--reporter', 'list,json', ...selectionArgs],
    variables: { CHROMIUM_PATH: chromiumPath, PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
  };
  return [exportCommand, wrapWithEmulators(playwrightCommand, TEST_ENVIRONMENT)];
};

export const TEST_SUITES = {
  unit: async (runnerArgs, reportPath) => [buildJestCommand(['unit'], runnerArgs, reportPath)],
  server: prepareServerSuite,
  screens: async (runnerArgs, reportPath) => [
    buildJestCommand(['ios', 'android'], runnerArgs, reportPath),
  ],
  e2e: prepareEndToEndSuite,
} satisfies Record<string, PrepareSuite>;

export type SuiteName = keyof typeof TEST_SUITES;
