import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { MimeType, PickedFile, PickerServices } from './types';

const MAX_PHOTO_SIDE_PIXELS = 2000;

function describeFile(uri: string, name: string, mimeType: MimeType): PickedFile {
  return { uri, name, mimeType, byteCount: new File(uri).size };
}

/** Re-encodes photos as upright JPEG files. The iOS picker returns HEIC, which the server cannot read. */
async function convertPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  // One at a time, because a decoded photo takes up to 200 MB.
  for (const { uri, width, height } of assets ?? []) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
      context.resize(width > height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS });
    }
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    files.push(describeFile(jpeg.uri, 'photo.jpg', 'image/jpeg'));
  }
  return files;
}

export const expoPickers: PickerServices = {
  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf' });
    return (assets ?? []).map(({ uri, name }) => describeFile(uri, name, 'application/pdf'));
  },

  // The system's photo picker needs no permission.
  async pickPhotos(maxCount) {
    return convertPhotos(
      await ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    );
  },

  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? convertPhotos(await ImagePicker.launchCameraAsync()) : 'denied';
  },

  async createFormPart({ uri, name, mimeType }) {
    // The system can clear the cache directory between choosing a file and sending it.
    if (!new File(uri).exists) throw new Error(`${name} is no longer on this device. Choose it again.`);
    // React Native's FormData takes this object in place of a Blob. The server ignores the name.
    return { uri, name: 'upload', type: mimeType } as unknown as Blob;
  },
};
