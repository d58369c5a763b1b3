import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { context, type BuildContext, type BuildOptions, type Plugin } from 'esbuild';

/**
 * esbuild's own writer deletes the output when a rebuild fails. The Functions emulator reloads a
 * changed file but not a recreated one, so it would miss the edit that fixes the error.
 */
function createWriterPlugin(): Plugin {
  const hashesByPath = new Map<string, string>();
  return {
    name: 'write-successful-builds',
    setup: (build) =>
      build.onEnd(({ outputFiles = [] }) => {
        for (const { path, hash, contents } of outputFiles) {
          if (hashesByPath.get(path) === hash) continue;
          hashesByPath.set(path, hash);
          mkdirSync(dirname(path), { recursive: true });
          writeFileSync(path, contents);
        }
      }),
  };
}

/** Resolves once the first build has been written. */
export async function watchBundle(options: BuildOptions): Promise<BuildContext> {
  const buildContext = await context({ ...options, write: false, plugins: [createWriterPlugin()] });
  await buildContext.rebuild();
  await buildContext.watch();
  return buildContext;
}
