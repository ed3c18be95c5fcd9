import type { PickedFile, PickerServices } from '@/services/device/types';

import { arePermissionsDenied } from './browserSystem';

function chooseFiles(attributes: Partial<HTMLInputElement>): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file' }, attributes);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<PickedFile> {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(file);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(jpeg), name: file.name, mimeType: 'image/jpeg', byteCount: jpeg.size };
}

async function choosePhotos(attributes: Partial<HTMLInputElement>): Promise<PickedFile[]> {
  return Promise.all((await chooseFiles({ accept: 'image/*', ...attributes })).map(convertToJpeg));
}

export const browserPickers: PickerServices = {
  async pickPdf() {
    const files = await chooseFiles({ accept: 'application/pdf' });
    return files.map((file) => ({
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: 'application/pdf',
      byteCount: file.size,
    }));
  },
  pickPhotos: () => choosePhotos({ multiple: true }),
  takePhoto: async () => (arePermissionsDenied() ? 'denied' : choosePhotos({ capture: 'environment' })),
  createFormPart: async ({ uri }) => (await fetch(uri)).blob(),
};
