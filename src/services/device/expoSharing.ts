import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { getExportFile } from './cachedFiles';
import { ignoreCancellation } from './cancellation';
import type { LocalFile, MimeType, PrintJob, SharingServices } from './types';

const UNIFORM_TYPE_IDENTIFIERS: Record<MimeType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
};

/** Gives a file with a random name the name that its recipient should see. */
async function moveToCache(sourceUri: string, name: string, mimeType: MimeType): Promise<LocalFile> {
  const destination = getExportFile(name);
  await new File(sourceUri).move(destination, { overwrite: true });
  return { uri: destination.uri, name, mimeType };
}

async function renderPdf(job: PrintJob): Promise<string> {
  // Without textZoom, Android applies the system font scale, which would overflow the page.
  return (await printToFileAsync({ ...job, textZoom: 100 })).uri;
}

export const expoSharing: SharingServices = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareMessage(message) {
    // expo-sharing accepts only files on Android.
    await Share.share({ message });
  },

  async shareFile({ uri, name, mimeType }) {
    const { width, height } = Dimensions.get('window');
    // On iPad the sheet is a popover, which needs a point to open from.
    const anchor = { x: width / 2, y: height / 2 };
    await shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: name, anchor });
  },

  async createCsv(name, content) {
    const file = getExportFile(name);
    file.create({ overwrite: true });
    file.write(content);
    return { uri: file.uri, name, mimeType: 'text/csv' };
  },

  async createPdf(name, job) {
    return moveToCache(await renderPdf(job), name, 'application/pdf');
  },

  async createPng(name, view) {
    const path = await captureRef(view, { format: 'png' });
    // iOS returns a path, and Android a URI.
    return moveToCache(path.startsWith('file://') ? path : `file://${path}`, name, 'image/png');
  },

  async printPage(job) {
    await ignoreCancellation(printAsync({ uri: await renderPdf(job) }), 'ERR_PRINT_INCOMPLETE');
  },

  async saveToPhotos({ uri }) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
