import { availableParallelism } from 'node:os';

import { LOOPBACK_ADDRESS, type Environment } from '../emulators/environments';

/** By default Metro uses one worker on a computer with two cores. */
export const EXPO_EXPORT_ARGS = ['expo', 'export', '--max-workers', String(availableParallelism())];

/** Turns off Expo's telemetry, version checks, DevTools download and LAN discovery. */
export const EXPO_OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** The variables with which Expo bundles the dev entry point. */
export function getExpoVariables(
  environment: Environment,
  host = LOOPBACK_ADDRESS,
): Record<string, string> {
  return {
    ...EXPO_OFFLINE_VARIABLES,
    EXPO_PUBLIC_TONKLA_ENVIRONMENT: environment.name,
    EXPO_PUBLIC_EMULATOR_HOST: host,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    // Metro cannot serve a lazily loaded module from outside the project root, which is dev/.
    EXPO_NO_METRO_LAZY: '1',
  };
}
