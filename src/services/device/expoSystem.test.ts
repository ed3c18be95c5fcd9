import NetInfo from '@react-native-community/netinfo';
import { getItemAsync } from 'expo-secure-store';

import { expoSystem } from './expoSystem';

jest.mock('expo-secure-store');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => ({}) }));

test('every session shares one database handle', async () => {
  expect(await expoSystem.openDatabase()).toBe(await expoSystem.openDatabase());
});

test('an unreadable secure value counts as absent', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await expoSystem.secureStorage.getItem('quizfern.accessToken')).toBeNull();
});

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('the network state %j is online: %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  expoSystem.subscribeToConnectivity(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as never);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
