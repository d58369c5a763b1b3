import { MINUTE_MS } from '@/domain/time';

import type { CsvFile } from './csvFile';

export function createCsvFile(fileName: string): CsvFile {
  // A browser can keep blobs on disk, which it cannot do with strings.
  let parts: Blob[] = [];

  return {
    append(text) {
      parts.push(new Blob([text]));
    },
    async deliver() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: 'text/csv;charset=utf-8' }));
      link.download = fileName;
      link.click();
      // Safari reads the URL only after the user has confirmed the download.
      setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
    },
    discard() {
      parts = [];
    },
  };
}
