import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';

import { generateNonce } from '@/services/device/nonce';
import type { DisplayServices, SignInServices, SystemServices } from '@/services/device/types';

/** Set `localStorage['preview.denyPermissions'] = 'yes'` to see what a denied permission looks like. */
export function arePermissionsDenied(): boolean {
  return localStorage.getItem('preview.denyPermissions') !== null;
}

export const browserSystem: SystemServices = {
  secureStorage: AsyncStorage,
  storage: AsyncStorage,
  openDatabase: () => openDatabaseAsync('quizfern.db'),
  // The preview's files are in memory.
  deleteCachedFiles: () => undefined,
  generateId: () => crypto.randomUUID(),
  getRegionCode: () => new Intl.Locale(navigator.language).region ?? null,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  openSettings: async () => localStorage.removeItem('preview.denyPermissions'),
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), { signal: controller.signal });
    addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export const browserDisplay: DisplayServices = {
  // A browser can keep the screen on, where it is allowed to, but cannot change the brightness.
  async startPresentation() {
    const wakeLock = await navigator.wakeLock.request().catch(() => null);
    return async () => wakeLock?.release();
  },
  maximizeBrightness: async () => async () => undefined,
};

/** Produces the token that server/dev/fake_identity_provider.py accepts. */
export const browserSignIn: SignInServices = {
  canSignInWith: () => true,
  async requestCredential() {
    const nonce = await generateNonce();
    return { token: `preview.${nonce.hash}`, nonce: nonce.value };
  },
};
