import { createContext, use } from 'react';

import type { AuthorData } from '@/services/offline/authorData';

export const AuthorDataContext = createContext<AuthorData | null>(null);

export function useAuthorData(): AuthorData {
  const data = use(AuthorDataContext);
  if (!data) throw new Error('useAuthorData requires a signed-in session');
  return data;
}
