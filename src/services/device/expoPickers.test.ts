import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { expoPickers } from './expoPickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const HEIC_RESULT = {
  canceled: false as const,
  assets: [{ uri: 'file:///photo.heic', width: 3024, height: 4032, fileName: null }],
};
const storedFile = new File(Paths.cache, 'stored');
const resize = jest.fn();
const saveAsync = jest.fn(async () => ({ uri: storedFile.uri }));

beforeEach(() => {
  jest.clearAllMocks();
  storedFile.create({ overwrite: true });
  storedFile.write('12345');
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) } as never);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(HEIC_RESULT);
  jest.mocked(launchCameraAsync).mockResolvedValue(HEIC_RESULT);
});

test('a HEIC photo becomes a smaller JPEG', async () => {
  const photos = await expoPickers.pickPhotos(5);

  expect(resize).toHaveBeenCalledWith({ height: 2000 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(photos).toMatchObject([{ uri: storedFile.uri, mimeType: 'image/jpeg' }]);
});

test('the library asks for no permission', async () => {
  await expoPickers.pickPhotos(5);

  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a cancelled picker returns no photos', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPickers.pickPhotos(5)).toEqual([]);
});

test('an allowed camera returns its photo', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);

  expect(await expoPickers.takePhoto()).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

test('a denied camera is not opened', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);

  expect(await expoPickers.takePhoto()).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a PDF has a size and a type even if the picker reports neither', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: storedFile.uri, name: 'a.pdf', lastModified: 0 }],
  });

  expect(await expoPickers.pickPdf()).toMatchObject([{ byteCount: 5, mimeType: 'application/pdf' }]);
});

test("a form part has the shape that React Native's FormData takes", async () => {
  const part = await expoPickers.createFormPart({
    uri: storedFile.uri,
    name: 'a.pdf',
    mimeType: 'application/pdf',
  });

  expect(part).toEqual({ uri: storedFile.uri, name: 'upload', type: 'application/pdf' });
});

test('a file that the system has removed is reported by name', async () => {
  storedFile.delete();

  await expect(
    expoPickers.createFormPart({ uri: storedFile.uri, name: 'a.pdf', mimeType: 'application/pdf' }),
  ).rejects.toThrow('a.pdf is no longer on this device');
});
