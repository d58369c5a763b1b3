import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';

/** A comma-separated list in the URL. It keeps its identity until the parameter changes. */
export function useListParam(name: string): [string[], (items: string[]) => void] {
  const router = useRouter();
  const text = String(useLocalSearchParams()[name] ?? '');
  const items = useMemo(() => text.split(',').filter((item) => item !== ''), [text]);
  return [items, (newItems) => router.setParams({ [name]: newItems.join(',') })];
}
