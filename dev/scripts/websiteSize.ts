import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const MAX_INITIAL_SCRIPT_BYTES = 1_000_000;

export function listScriptPaths(html: string): string[] {
  const scriptPaths = html.match(/(?<=<script src=")[^"]+/g);
  if (scriptPaths === null) throw new Error('The HTML page has no <script src> element');
  return scriptPaths;
}

/** The gzipped size of the scripts that index.html loads, which are all that the Dashboard needs. */
export function measureInitialScriptBytes(exportDirectory: string): number {
  const html = readFileSync(path.join(exportDirectory, 'index.html'), 'utf8');
  return listScriptPaths(html)
    .map((scriptPath) => gzipSync(readFileSync(path.join(exportDirectory, scriptPath))))
    .reduce((byteCount, compressedScript) => byteCount + compressedScript.length, 0);
}

export function assertInitialScriptsWithinLimit(byteCount: number): void {
  if (byteCount > MAX_INITIAL_SCRIPT_BYTES) {
    throw new Error(
      `The website's initial scripts are ${byteCount} bytes gzipped, above the limit of ` +
        `${MAX_INITIAL_SCRIPT_BYTES}. Use import() for code that the Dashboard does not need.`,
    );
  }
}
