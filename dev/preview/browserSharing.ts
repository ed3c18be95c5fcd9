import { PDFDocument } from '@cantoo/pdf-lib';
import { toPng } from 'html-to-image';

import { showSuccessToast } from '@/components/common/Toast';
import type { LocalFile, PrintJob, SharingServices } from '@/services/device/types';

import { arePermissionsDenied } from './browserSystem';

const FRAME_ID = 'print-frame';

async function downloadFile({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Lays out a print job in an off-screen frame, and resolves with the frame's window. */
function loadFrame({ html, width, height }: PrintJob): Promise<Window> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = `position: fixed; left: 100%; width: ${width}pt; height: ${height}pt`;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow!);
    document.body.append(frame);
  });
}

export const browserSharing: SharingServices = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareFile: downloadFile,
  printPage: async (job) => (await loadFrame(job)).print(),

  async shareMessage(message) {
    await navigator.clipboard.writeText(message);
    showSuccessToast('Copied. A phone opens its share sheet here.');
  },

  async createCsv(name, content) {
    return { uri: URL.createObjectURL(new Blob([content])), name, mimeType: 'text/csv' };
  },

  // A page cannot print to a file, so this PDF holds a picture of the flyer. Print gives the vector one.
  async createPdf(name, job) {
    const { document: page, innerWidth, innerHeight } = await loadFrame(job);
    const pdf = await PDFDocument.create();
    const image = await pdf.embedPng(
      await toPng(page.body, { width: innerWidth, height: innerHeight, pixelRatio: 2 }),
    );
    pdf.addPage([job.width, job.height]).drawImage(image, { width: job.width, height: job.height });
    pdf.setTitle(page.title);
    return { uri: await pdf.saveAsBase64({ dataUri: true }), name, mimeType: 'application/pdf' };
  },

  async createPng(name, view) {
    return { uri: await toPng(view as unknown as HTMLElement), name, mimeType: 'image/png' };
  },

  async saveToPhotos(file) {
    if (arePermissionsDenied()) return 'denied';
    await downloadFile(file);
    return 'saved';
  },
};
