import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '../../functions/src');

/** Matches `setDocument('name'`, `collection('name'` and `getCollection(firestore, 'name'`. */
const COLLECTION_NAME_PATTERN =
  /(?:setDocument\(|\.collection\(|getCollection\(\s*[\w.]+,)\s*'(\w+)'/g;

/** Reads the server's source, because its list of collections is a type with no run-time value. */
export function listUsedCollectionNames() {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
  const names = Array.from(source.matchAll(COLLECTION_NAME_PATTERN), ([, name]) => name);
  return [...new Set(names)].sort();
}
