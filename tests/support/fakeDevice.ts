import { createHash, randomUUID } from 'node:crypto';

import { createMemoryStorage } from '@core/storage';

import type { DeviceServices, LocalFile, MimeType } from '@/services/device/types';

import { openMemoryDatabase } from './sqlite';

export type FakeDevice = jest.MockedObjectDeep<DeviceServices> & { setConnectivity(isOnline: boolean): void };

function createFileMock(mimeType: MimeType) {
  return jest.fn(async (name: string): Promise<LocalFile> => ({ uri: `file:///${name}`, name, mimeType }));
}

/** Returns a device whose storage outlives the app, and whose system sheets record their calls. */
export async function createFakeDevice(): Promise<FakeDevice> {
  const database = await openMemoryDatabase();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isConnected = true;

  const services: DeviceServices = {
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    openDatabase: async () => database,
    deleteCachedFiles: jest.fn(),
    generateId: jest.fn(() => randomUUID()),
    getRegionCode: jest.fn(() => 'GB'),
    getTimeZone: () => 'Asia/Kolkata',
    openSettings: jest.fn(),
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(isConnected);
      return () => connectivityListeners.delete(listener);
    },
    copyText: jest.fn(),
    shareMessage: jest.fn(async () => undefined),
    shareFile: jest.fn(),
    createCsv: createFileMock('text/csv'),
    createPdf: createFileMock('application/pdf'),
    createPng: createFileMock('image/png'),
    printPage: jest.fn(async () => undefined),
    saveToPhotos: jest.fn(async () => 'saved'),
    startPresentation: jest.fn(async () => jest.fn()),
    maximizeBrightness: jest.fn(async () => jest.fn()),
    pickPdf: jest.fn(),
    pickPhotos: jest.fn(),
    takePhoto: jest.fn(),
    createFormPart: async ({ name }) => new Blob([name]),
    canSignInWith: ({ provider }) => provider === 'google',
    // The token that server/dev/fake_identity_provider.py accepts.
    async requestCredential() {
      const nonce = randomUUID();
      return { nonce, token: `preview.${createHash('sha256').update(nonce).digest('hex')}` };
    },
  };

  return {
    ...jest.mocked(services),
    setConnectivity(isOnline) {
      isConnected = isOnline;
      connectivityListeners.forEach((listener) => listener(isOnline));
    },
  };
}
