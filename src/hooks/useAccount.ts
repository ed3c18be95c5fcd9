import type { AuthorResponse, ProfileUpdate } from '@core/api/generated';

import { useAuthorData } from '@/context/AuthorDataContext';
import { useServices } from '@/context/ServicesContext';
import * as accountApi from '@/services/api/account';

import { useServerDocument } from './useDocument';

export function useAuthor(): AuthorResponse {
  // SessionStore starts a session only once this document exists.
  return useServerDocument('author', accountApi.fetchAccount).data!;
}

interface AccountMutations {
  saveProfile(profile: ProfileUpdate): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function useAccountMutations(): AccountMutations {
  const { cache } = useAuthorData();
  const { sessionStore } = useServices();
  return {
    async saveProfile(profile) {
      await cache.setDocument('author', await accountApi.saveProfile(profile));
    },
    async deleteAccount() {
      await accountApi.deleteAccount();
      await sessionStore.signOut();
    },
  };
}
