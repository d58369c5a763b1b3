import { mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import type { BuildContext } from 'esbuild';

import { watchBundle } from './watchBundle';

describe('watchBundle', () => {
  const directory = mkdtempSync(`${tmpdir()}/watch-bundle-`);
  const sourcePath = `${directory}/source.ts`;
  const outfile = `${directory}/lib/index.js`;
  let buildContext: BuildContext;

  beforeEach(async () => {
    writeFileSync(sourcePath, 'first();');
    buildContext = await watchBundle({ entryPoints: [sourcePath], outfile, logLevel: 'silent' });
  });
  afterEach(() => buildContext.dispose());
  afterAll(() => rmSync(directory, { recursive: true }));

  async function rebuildWithSource(source: string) {
    // A rename is atomic, so the watcher never builds a truncated file.
    writeFileSync(`${sourcePath}.tmp`, source);
    renameSync(`${sourcePath}.tmp`, sourcePath);
    // The first call can join the watcher's initial build, which read the previous source.
    await Promise.allSettled([buildContext.rebuild()]);
    await Promise.allSettled([buildContext.rebuild()]);
  }

  it('writes a successful rebuild', async () => {
    await rebuildWithSource('second();');

    expect(readFileSync(outfile, 'utf8')).toBe('second();\n');
  });

  it('keeps the previous output when a rebuild fails', async () => {
    await rebuildWithSource('second(');

    expect(readFileSync(outfile, 'utf8')).toBe('first();\n');
  });
});
