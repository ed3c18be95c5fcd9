import AsyncStorage from '@react-native-async-storage/async-storage';
import * as NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { deleteCachedFiles } from './cachedFiles';
import type { SqlDatabase, SystemServices } from './types';

// NetInfo would otherwise poll a Google address. The server can be on a LAN that has no internet access.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Opened once: on Android, garbage-collecting any handle closes the connection that all of them share.
let database: Promise<SqlDatabase> | undefined;

export const expoSystem: SystemServices = {
  secureStorage: {
    // A value can become unreadable, for example after a restore from a backup.
    getItem: (key) => SecureStore.getItemAsync(key).catch(() => null),
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  storage: AsyncStorage,
  openDatabase: () => (database ??= openDatabaseAsync('quizfern.db')),
  deleteCachedFiles,
  generateId: randomUUID,
  getRegionCode: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone,
  openSettings,
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
