import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { DAY_MS } from '@/domain/time';

import type { CsvFile } from './csvFile';

/** On Android the receiving app can still be reading a file after the share sheet has closed. */
const FILE_RETENTION_MS = DAY_MS;

/** Each file has its own directory, whose name starts with its creation time. */
function createFileDirectory(): Directory {
  const rootDirectory = new Directory(Paths.cache, 'exports');
  rootDirectory.create({ idempotent: true });
  for (const entry of rootDirectory.list()) {
    if (Date.now() - Number.parseInt(entry.name, 10) > FILE_RETENTION_MS) entry.delete();
  }

  const directory = new Directory(rootDirectory, `${Date.now()}-${randomUUID()}`);
  directory.create();
  return directory;
}

export function createCsvFile(fileName: string): CsvFile {
  const directory = createFileDirectory();
  const file = new File(directory, fileName);
  file.create();

  return {
    // Bytes are written, so that no native string conversion can drop the byte order mark.
    append: (text) => file.write(new TextEncoder().encode(text), { append: true }),
    deliver: () =>
      shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
        dialogTitle: fileName,
      }),
    discard() {
      if (directory.exists) directory.delete();
    },
  };
}
