import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { quote } from 'shell-quote';

import type { Environment } from '../emulators/environments';
import type { Command } from './runCommands';

type EmulatorName = 'auth' | 'firestore' | 'functions';

/**
 * Gives the Firebase CLI settings without a login or analytics consent. The CLI has no option that
 * disables its daily "message of the day" request, so they mark that message as already fetched.
 */
function createCliSettingsDirectory({ name }: Environment): string {
  const settingsDirectory = path.resolve('.firebase', name);
  const settingsPath = path.join(settingsDirectory, 'configstore', 'firebase-tools.json');
  mkdirSync(path.dirname(settingsPath), { recursive: true });
  writeFileSync(settingsPath, JSON.stringify({ motd: { fetched: Date.now() } }));
  return settingsDirectory;
}

/**
 * Returns a command that starts the emulators, runs `command` and stops the emulators.
 * Do not add `--inspect-functions`: in that mode the CLI sends the function's name and the request
 * over separate channels, so under load a request can be handled by the previous function.
 */
export function wrapWithEmulators(
  command: Command,
  environment: Environment,
  emulatorNames: EmulatorName[] = ['auth', 'firestore', 'functions'],
): Command {
  const settingsDirectory = createCliSettingsDirectory(environment);
  return {
    name: command.name,
    args: [
      ['firebase', 'emulators:exec', quote(command.args)],
      ['--config', environment.configPath],
      ['--project', environment.projectId],
      ['--only', emulatorNames.join(',')],
      ['--log-verbosity', 'QUIET'],
    ].flat(),
    variables: {
      ...command.variables,
      TONKLA_ENVIRONMENT: environment.name,
      XDG_CONFIG_HOME: settingsDirectory,
      NO_UPDATE_NOTIFIER: '1',
      METADATA_SERVER_DETECTION: 'none',
      // By default the CLI discovers functions through a server that listens on every interface.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: settingsDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // In the Firestore emulator a transaction's query locks its whole collection, so concurrent
      // requests of unrelated organisations would deadlock.
      FUNCTIONS_EMULATOR_PARALLEL: '1',
    },
  };
}
