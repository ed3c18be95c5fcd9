/** Reads QR codes and PDFs with tools that share no code with the product's QR and PDF output. */

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Browser } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { pythonPath } from '../../scripts/python';

// Without the local binary, zxing-wasm downloads one.
prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'))).buffer,
  },
});

const READ_PDF_SCRIPT = `
import base64, io, json, sys, pypdfium2
document = pypdfium2.PdfDocument(sys.stdin.buffer.read())
page, image = document[0], io.BytesIO()
page.render(scale=3).to_pil().save(image, "PNG")
print(json.dumps({
    "pageCount": len(document),
    "pageSize": page.get_size(),
    # PDFium reports a hyphen at the end of a line as U+0002.
    "text": page.get_textpage().get_text_bounded().replace(chr(2), "-"),
    "image": base64.b64encode(image.getvalue()).decode(),
}))`;

export async function decodeQrCodes(image: Buffer): Promise<string[]> {
  return (await readBarcodes(image, { formats: ['QRCode'], maxNumberOfSymbols: 16 })).map(
    (result) => result.text,
  );
}

/** Returns the page count of a PDF, and the size, the text and a PNG of its first page. */
export function readPdf(pdf: Buffer): { pageCount: number; pageSize: number[]; text: string; image: Buffer } {
  const result = JSON.parse(
    execFileSync(pythonPath, ['-c', READ_PDF_SCRIPT], { input: pdf, encoding: 'utf8', maxBuffer: Infinity }),
  );
  return { ...result, image: Buffer.from(result.image, 'base64') };
}

export async function printToPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}
