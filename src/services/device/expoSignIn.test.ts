import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { expoSignIn } from './expoSignIn';

jest.mock('expo-apple-authentication');
jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => 'nonce',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}-of-${text}`,
}));

const APPLE = { provider: 'apple', authorizationUrl: null } as const;
const GOOGLE = {
  provider: 'google',
  authorizationUrl: 'https://accounts.example.com/auth?client_id=1',
} as const;

test('Apple is offered on iOS only', () => {
  expect(expoSignIn.canSignInWith(APPLE)).toBe(Platform.OS === 'ios');
});

test('Apple gets the hash of the nonce that the credential carries', async () => {
  jest
    .mocked(signInAsync)
    .mockResolvedValue({ identityToken: 'a.b.c', fullName: { givenName: 'Ada', familyName: null } } as never);

  expect(await expoSignIn.requestCredential(APPLE)).toEqual({ token: 'a.b.c', nonce: 'nonce', name: 'Ada' });
  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'sha256-of-nonce' }));
});

test('Google gets the hash of the nonce that the credential carries', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: 'success', url: 'quizfern://auth/google?id_token=a.b.c' });

  expect(await expoSignIn.requestCredential(GOOGLE)).toEqual({ token: 'a.b.c', nonce: 'nonce' });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    `${GOOGLE.authorizationUrl}&nonce=sha256-of-nonce`,
    'quizfern://auth/google',
  );
});

test.each([APPLE, GOOGLE])('a cancelled $provider sign-in gives no credential', async (provider) => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' } as never);

  expect(await expoSignIn.requestCredential(provider)).toBeNull();
});
