import { expect, test as base } from '@playwright/test';
import { DevServer } from '@tests/support/devServer';
import type { TestAuthor } from '@tests/support/testAuthor';

import { BrowserUser } from './browserUser';
import { connectPreview, servePreview } from './previewServer';

interface WorkerFixtures {
  server: DevServer;
  previewOrigin: string;
}

interface TestFixtures {
  /** A new, empty account. */
  author: TestAuthor;
  /** Someone who uses the app's browser preview. */
  appUser: BrowserUser;
  /** Someone who uses the pages that the server serves. */
  pageUser: BrowserUser;
  /** Which of the two `participant` is. */
  client: 'app' | 'page';
  participant: BrowserUser;
  /** Signs appUser in with an emailed code, by default as `author`. */
  signIn(email?: string, server?: DevServer): Promise<void>;
}

export const CLIENTS = ['page', 'app'] as const;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = new DevServer();
      await server.start();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  previewOrigin: [async ({}, provide) => provide(await servePreview()), { scope: 'worker' }],

  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on(
      'console',
      (message) => message.text().includes('Content Security Policy') && errors.push(message.text()),
    );
    await provide(page);
    expect(errors).toEqual([]);
  },
  author: async ({ server }, provide) => provide(await server.createAuthor()),
  appUser: async ({ page, server, previewOrigin }, provide) => {
    await connectPreview(page, server.apiUrl);
    await provide(new BrowserUser(page, previewOrigin));
  },
  pageUser: ({ page, server }, provide) => provide(new BrowserUser(page, server.origin)),
  client: ['page', { option: true }],
  participant: ({ client, appUser, pageUser }, provide) => provide(client === 'app' ? appUser : pageUser),
  signIn: ({ appUser, author, server: defaultServer }, provide) =>
    provide(async (email = author.session.author.email!, server = defaultServer) => {
      await appUser.openPath('/');
      await appUser.fillField('Email', email);
      await appUser.pressControl('Email me a code');
      await appUser.fillField('6-digit code', await server.readSignInCode(email));
      await appUser.expectText('Your quizzes');
    }),
});
