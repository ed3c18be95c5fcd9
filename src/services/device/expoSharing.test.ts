import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deleteCachedFiles } from './cachedFiles';
import { expoSharing } from './expoSharing';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const A4_JOB = { html: 'first', width: 595, height: 842 };
const VIEW = {} as View;

function writeTemporaryFile(content: string): string {
  const file = new File(Paths.cache, `temporary-${Math.random()}`);
  file.create();
  file.write(content);
  return file.uri;
}

/** Refuses what the native modules refuse: anything but the file:// URI of an existing file. */
async function requireFileUri(uri: string): Promise<never> {
  if (!uri.startsWith('file://') || !new File(uri).exists) throw new Error(`${uri} is not a local file`);
  return undefined as never;
}

function setPhotoPermission(granted: boolean) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(shareAsync).mockImplementation(requireFileUri);
  jest.mocked(Asset.create).mockImplementation(requireFileUri);
  jest
    .mocked(printToFileAsync)
    .mockImplementation(async (job) => ({ uri: writeTemporaryFile(job!.html!), numberOfPages: 1 }));
  jest.mocked(captureRef).mockImplementation(async () => {
    const uri = writeTemporaryFile('image');
    return Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  });
});

test('a link is shared in the message, because Android drops the url field', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expoSharing.shareMessage('https://quiz.example.edu/q/K7M2XQ9D');

  expect(share).toHaveBeenCalledWith({ message: 'https://quiz.example.edu/q/K7M2XQ9D' });
});

test('a PDF is shared under its name, with its type and an iPad anchor', async () => {
  await expoSharing.shareFile(await expoSharing.createPdf('Plants.pdf', A4_JOB));

  expect(shareAsync).toHaveBeenCalledWith(
    `${Paths.cache.uri}exports/Plants.pdf`,
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf', anchor: expect.anything() }),
  );
});

test('a second PDF of the same name replaces the first', async () => {
  await expoSharing.createPdf('光合作用 - poster.pdf', A4_JOB);

  const { uri } = await expoSharing.createPdf('光合作用 - poster.pdf', { ...A4_JOB, html: 'second' });

  expect(await new File(uri).text()).toBe('second');
});

test('a second CSV of the same name replaces the first', async () => {
  await expoSharing.createCsv('Plants.csv', new Uint8Array([1, 2, 3]));

  const { uri } = await expoSharing.createCsv('Plants.csv', new Uint8Array([4]));

  expect([...(await new File(uri).bytes())]).toEqual([4]);
});

test('an exported CSV is deleted with the cached files', async () => {
  const { uri } = await expoSharing.createCsv('Plants.csv', new Uint8Array([1]));

  deleteCachedFiles();

  expect(new File(uri).exists).toBe(false);
});

test('an image is saved with the write-only permission', async () => {
  setPhotoPermission(true);

  const outcome = await expoSharing.saveToPhotos(await expoSharing.createPng('Plants.png', VIEW));

  expect(outcome).toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('a denied permission saves nothing', async () => {
  setPhotoPermission(false);

  const outcome = await expoSharing.saveToPhotos(await expoSharing.createPng('Plants.png', VIEW));

  expect(outcome).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('a cancelled print is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(expoSharing.printPage(A4_JOB)).resolves.toBeUndefined();
});

test('a failed print is an error', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('No printer'));

  await expect(expoSharing.printPage(A4_JOB)).rejects.toThrow('No printer');
});
