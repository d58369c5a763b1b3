import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import {
  assertInitialScriptsWithinLimit,
  listScriptPaths,
  measureInitialScriptBytes,
} from './websiteSize';

describe('measureInitialScriptBytes', () => {
  const EMPTY_GZIP_BYTES = 20;
  const directory = mkdtempSync(`${tmpdir()}/website-size-`);
  afterAll(() => rmSync(directory, { recursive: true }));

  it('sums only the scripts that index.html loads', () => {
    for (const name of ['common', 'entry', 'chart']) writeFileSync(`${directory}/${name}.js`, '');
    writeFileSync(
      `${directory}/index.html`,
      '<script src="/common.js" defer></script><script src="/entry.js" defer></script>',
    );

    expect(measureInitialScriptBytes(directory)).toBe(2 * EMPTY_GZIP_BYTES);
  });
});

describe('listScriptPaths', () => {
  it('rejects a page without scripts', () => {
    expect(() => listScriptPaths('<html></html>')).toThrow('has no <script src> element');
  });
});

describe('assertInitialScriptsWithinLimit', () => {
  it('accepts 1 MB', () => {
    expect(() => assertInitialScriptsWithinLimit(1_000_000)).not.toThrow();
  });

  it('rejects one byte more', () => {
    expect(() => assertInitialScriptsWithinLimit(1_000_001)).toThrow('1000001 bytes gzipped');
  });
});
