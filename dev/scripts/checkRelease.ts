import { readdirSync, readFileSync } from 'node:fs';

import type { Metafile } from 'esbuild';

import { EXPO_EXPORT_ARGS, EXPO_OFFLINE_VARIABLES } from './expoCli';
import { assertOnlyShippedModules } from './releaseModules';
import { runCommandsInOrder, type Command } from './runCommands';
import { runScript } from './runScript';

const OUTPUT_DIRECTORY = 'dist/release-check';
const METAFILE_PATH = `${OUTPUT_DIRECTORY}/functions.json`;
const PLATFORMS = ['ios', 'android', 'web'];

const BUILD_COMMANDS: Command[] = [
  {
    name: 'app',
    // Hermes has no bytecode compiler for Linux on Arm.
    args: [...EXPO_EXPORT_ARGS, '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY],
    variables: EXPO_OFFLINE_VARIABLES,
  },
  {
    name: 'functions',
    args: ['npm', 'run', 'build:functions', '--', `--metafile=${METAFILE_PATH}`],
  },
];

function listAppModules(platform: string): string[] {
  const bundleDirectory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(`${bundleDirectory}/${fileName}`, 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

function listFunctionsModules(): string[] {
  return Object.keys((JSON.parse(readFileSync(METAFILE_PATH, 'utf8')) as Metafile).inputs);
}

runScript(async () => {
  const outcome = await runCommandsInOrder(BUILD_COMMANDS);
  if (outcome !== 'succeeded') throw new Error('A production build failed; its output is above.');
  for (const platform of PLATFORMS) {
    assertOnlyShippedModules(platform, '/index.tsx', listAppModules(platform));
  }
  assertOnlyShippedModules('functions', 'functions/src/index.ts', listFunctionsModules());
  console.log('The iOS, Android, web and functions bundles contain no development module.');
});
