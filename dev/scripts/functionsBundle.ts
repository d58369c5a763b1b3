import type { BuildOptions } from 'esbuild';

import type { Environment } from '../emulators/environments';

/** Bundles the dev entry point into the directory that the environment's emulator loads. */
export function getFunctionsBuildOptions({ config }: Environment): BuildOptions {
  return {
    entryPoints: ['dev/functions/index.ts'],
    outdir: `${config.functions.source}/lib`,
    bundle: true,
    platform: 'node',
    packages: 'external',
    sourcemap: true,
    logLevel: 'warning',
  };
}
