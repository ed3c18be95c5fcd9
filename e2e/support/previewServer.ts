import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sirv from 'sirv';

/** Serves the output of `npm run build:preview` on a free port, until the process exits. */
export async function servePreview(): Promise<string> {
  const server = createServer(sirv(path.resolve(__dirname, '../../dev/preview/dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function connectPreview(page: Page, apiUrl: string): Promise<void> {
  await page.addInitScript(`if (location.hostname) localStorage.setItem('preview.apiUrl', '${apiUrl}')`);
}
