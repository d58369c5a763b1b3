import { useCallback, useEffect, useState } from 'react';

import { readStoredValue, writeStoredValue } from '@/platform/storage';

interface StoredValue<Value> {
  isRestored: boolean;
  /** Null until it is restored, and when nothing valid is stored. */
  value: Value | null;
  setValue: (value: Value | null) => void;
}

/** State that survives a restart. `parseValue` must be stable, and returns null for a bad value. */
export function useStoredValue<Value>(
  key: string,
  parseValue: (storedValue: unknown) => Value | null,
): StoredValue<Value> {
  const [entry, setEntry] = useState<{ value: Value | null } | null>(null);

  useEffect(() => {
    void readStoredValue(key).then((storedValue) => {
      // A value that was set in the meantime is newer than the stored one.
      setEntry((currentEntry) => currentEntry ?? { value: parseValue(storedValue) });
    });
  }, [key, parseValue]);

  const setValue = useCallback(
    (value: Value | null) => {
      setEntry({ value });
      void writeStoredValue(key, value);
    },
    [key],
  );

  return { isRestored: entry !== null, value: entry?.value ?? null, setValue };
}
