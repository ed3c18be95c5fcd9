import { expect } from '@playwright/test';
import sharp from 'sharp';

import { decodeQrCodes } from './support/documents';
import { test } from './support/fixtures';

const VIEWPORTS = { portrait: { width: 390, height: 844 }, landscape: { width: 844, height: 390 } };

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the QR code on Share decodes in ${colorScheme} mode`, async ({ page, appUser, signIn, author }) => {
    const quiz = await author.publishQuiz();
    await page.emulateMedia({ colorScheme });
    await signIn();

    await appUser.pressControl('Share Plants');

    await expect.poll(async () => decodeQrCodes(await page.screenshot())).toEqual([quiz.shareUrl]);
  });
}

for (const [orientation, viewport] of Object.entries(VIEWPORTS)) {
  test(`the full-screen QR code decodes in ${orientation}`, async ({ page, appUser, signIn, author }) => {
    const quiz = await author.publishQuiz();
    await signIn();
    await appUser.pressControl('Share Plants');

    await appUser.pressControl('Show full screen');
    await page.setViewportSize(viewport);

    await appUser.expectText('Scan, or enter the code at');
    await expect.poll(async () => decodeQrCodes(await page.screenshot())).toEqual([quiz.shareUrl]);
  });

  test(`the projector page decodes in ${orientation}`, async ({ page, pageUser, author }) => {
    const quiz = await author.publishQuiz();
    await page.setViewportSize(viewport);
    await pageUser.openPath('/');

    await pageUser.fillField('Quiz code', quiz.shareCode);
    await pageUser.pressControl('Show on projector');

    await pageUser.expectText('Scan, or enter the code at');
    expect(await decodeQrCodes(await page.screenshot())).toEqual([quiz.shareUrl]);
  });
}

test('the saved image is a large opaque PNG that decodes', async ({ appUser, signIn, author }) => {
  const quiz = await author.publishQuiz();
  await signIn();
  await appUser.pressControl('Share Plants');

  const { content } = await appUser.downloadFile('Save QR image');

  expect(await sharp(content).metadata()).toMatchObject({ format: 'png', width: 1200 });
  expect(await sharp(content).stats()).toMatchObject({ isOpaque: true });
  expect(await decodeQrCodes(content)).toEqual([quiz.shareUrl]);
});
