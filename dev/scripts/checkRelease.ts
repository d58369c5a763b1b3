import { readdirSync, readFileSync } from 'node:fs';

import type { Metafile } from 'esbuild';

import { EXPO_EXPORT_ARGS, EXPO_OFFLINE_VARIABLES } from './expoCli';
import { assertOnlyUsedFonts } from './releaseFonts';
import { assertOnlyShippedModules } from './releaseModules';
import { runCommandsInOrder, type Command } from './runCommands';
import { runScript } from './runScript';
import { assertInitialScriptsWithinLimit, measureInitialScriptBytes } from './websiteSize';

const OUTPUT_DIRECTORY = 'dist/release-check';
const METAFILE_PATH = `${OUTPUT_DIRECTORY}/functions.json`;
const PHONE_DIRECTORY = `${OUTPUT_DIRECTORY}/phone`;
const WEB_DIRECTORY = `${OUTPUT_DIRECTORY}/web`;
const EXPORT_DIRECTORIES = { ios: PHONE_DIRECTORY, android: PHONE_DIRECTORY, web: WEB_DIRECTORY };

/** Compiling to bytecode finds syntax that Hermes rejects. Linux on Arm has no compiler. */
const BYTECODE_ARGS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

function buildExportCommand(outputDirectory: string, args: string[]): Command {
  return {
    name: 'expo',
    args: [...EXPO_EXPORT_ARGS, ...args, '--source-maps', '--output-dir', outputDirectory],
    variables: EXPO_OFFLINE_VARIABLES,
  };
}

const BUILD_COMMANDS: Command[] = [
  buildExportCommand(WEB_DIRECTORY, ['--platform', 'web']),
  buildExportCommand(PHONE_DIRECTORY, [
    '--platform',
    'ios',
    '--platform',
    'android',
    ...BYTECODE_ARGS,
  ]),
  {
    name: 'functions',
    args: ['npm', 'run', 'build:functions', '--', `--metafile=${METAFILE_PATH}`],
  },
];

function listAppModules(platform: string, exportDirectory: string): string[] {
  const bundleDirectory = `${exportDirectory}/_expo/static/js/${platform}`;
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
  for (const [platform, exportDirectory] of Object.entries(EXPORT_DIRECTORIES)) {
    assertOnlyShippedModules(platform, '/index.tsx', listAppModules(platform, exportDirectory));
  }
  assertOnlyShippedModules('functions', 'functions/src/index.ts', listFunctionsModules());
  console.log('The iOS, Android, web and functions bundles contain no development module.');

  assertOnlyUsedFonts(readdirSync(WEB_DIRECTORY, { recursive: true, encoding: 'utf8' }));
  const byteCount = measureInitialScriptBytes(WEB_DIRECTORY);
  assertInitialScriptsWithinLimit(byteCount);
  console.log(
    `The website has no unused font and starts with ${byteCount} bytes of gzipped script.`,
  );
});
