import type { SignInProvider } from '@core/api/generated';
import { useQuery } from '@tanstack/react-query';

import { useDevice, useServices } from '@/context/ServicesContext';
import * as authApi from '@/services/api/auth';

/** Returns the providers that the server has configured and this device supports. */
export function useSignInProviders(): SignInProvider[] {
  const device = useDevice();
  const { data } = useQuery({ queryKey: ['providers'], queryFn: authApi.fetchProviders });
  return data?.items.filter(device.canSignInWith) ?? [];
}

interface SignInMutations {
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  signInWithProvider(provider: SignInProvider): Promise<void>;
}

export function useSignInMutations(): SignInMutations {
  const { device, sessionStore } = useServices();
  return {
    requestCode: (email) => authApi.requestCode({ email }),
    async signInWithCode(email, code) {
      await sessionStore.startSession(await authApi.verifyCode({ email, code }));
    },
    async signInWithProvider(provider) {
      const credential = await device.requestCredential(provider);
      if (!credential) return;
      await sessionStore.startSession(
        await authApi.verifyProviderToken({ provider: provider.provider, ...credential }),
      );
    },
  };
}
