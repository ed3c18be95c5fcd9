import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The provider gets `hash` and only our server gets `value`, so an intercepted ID token is useless. */
export interface Nonce {
  value: string;
  hash: string;
}

export async function generateNonce(): Promise<Nonce> {
  const value = randomUUID();
  return { value, hash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, value) };
}
