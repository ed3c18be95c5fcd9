import { GOOGLE_RETURN_URL } from '@core/shareCode';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { ignoreCancellation } from './cancellation';
import { generateNonce, type Nonce } from './nonce';
import type { ProviderCredential, SignInServices } from './types';

async function signInWithApple(nonce: Nonce): Promise<ProviderCredential | null> {
  const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
  const credential = await ignoreCancellation(
    signInAsync({ nonce: nonce.hash, requestedScopes }),
    'ERR_REQUEST_CANCELED',
  );
  if (!credential?.identityToken) return null;
  // Apple gives the name on the first sign-in only.
  const name = [credential.fullName?.givenName, credential.fullName?.familyName].join(' ').trim();
  return { token: credential.identityToken, nonce: nonce.value, name };
}

async function signInWithGoogle(authorizationUrl: string, nonce: Nonce): Promise<ProviderCredential | null> {
  const result = await openAuthSessionAsync(`${authorizationUrl}&nonce=${nonce.hash}`, GOOGLE_RETURN_URL);
  const token = result.type === 'success' && new URL(result.url).searchParams.get('id_token');
  return token ? { token, nonce: nonce.value } : null;
}

export const expoSignIn: SignInServices = {
  canSignInWith: ({ provider, authorizationUrl }) =>
    provider === 'apple' ? Platform.OS === 'ios' : authorizationUrl !== null,

  async requestCredential({ authorizationUrl }) {
    const nonce = await generateNonce();
    return authorizationUrl ? signInWithGoogle(authorizationUrl, nonce) : signInWithApple(nonce);
  },
};
