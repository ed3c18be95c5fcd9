import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAuthorData } from '@/context/AuthorDataContext';
import type { DocumentKey } from '@/services/offline/DocumentCache';
import type { Documents } from '@/services/offline/schema';

/** The part of a query's result that screens use. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<{ error: Error | null }>;
}

export function useDocument<Key extends DocumentKey>(key: Key): Documents[Key] | undefined {
  const { cache } = useAuthorData();
  return useSyncExternalStore(cache.subscribe, () => cache.getDocument(key));
}

/** Returns a cached document at once, and refreshes it from the server whenever the screen gains focus. */
export function useServerDocument<Key extends DocumentKey>(
  key: Key,
  fetchDocument: (cachedDocument: Documents[Key] | undefined) => Promise<Documents[Key]>,
): Loadable<Documents[Key]> {
  const { cache } = useAuthorData();
  // The query holds the state of the request. The cache holds the data.
  const { error, refetch } = useQuery({
    queryKey: ['document', key],
    queryFn: () => cache.refreshDocument(key, fetchDocument).then(() => null),
    enabled: useIsFocused(),
  });
  return { data: useDocument(key), error, refetch };
}
