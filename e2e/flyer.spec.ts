import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { buildFlyerPrintJob } from '@/utils/flyer/flyerHtml';
import type { Flyer } from '@/utils/flyer/flyerOptions';
import type { SharedQuiz } from '@/utils/sharedQuiz';

import { decodeQrCodes, printToPdf, readPdf } from './support/documents';
import { HOSTILE_TEXT, repeatToLength } from './support/sampleText';

const SHARE_URL = 'https://quiz.example.edu/q/K7M2XQ9D';
const PAGE_SIZES = { A4: [595, 842], Letter: [612, 792] };
const QR_CODE_COUNTS = { poster: 1, handouts: 8 };

function buildLongestContent(text: string) {
  return {
    title: repeatToLength(text, 120),
    description: repeatToLength(text, 1000),
    organization: repeatToLength(text, 80),
  };
}

const CONTENTS = {
  ordinary: {
    title: 'Photosynthesis check-in',
    description: 'Light, leaves and glucose.',
    organization: 'Northfield Academy',
  },
  markup: { title: HOSTILE_TEXT, description: HOSTILE_TEXT, organization: HOSTILE_TEXT },
  'longest Latin': buildLongestContent('W'),
  'longest Chinese': buildLongestContent('测验'),
  'longest emoji, Arabic and line breaks': {
    ...buildLongestContent('🌿\nاختبار '),
    title: repeatToLength('Mmmmmmmmmmmmmmmmmm\n', 120),
  },
};

function buildHtml(
  { organization, ...texts }: typeof CONTENTS.ordinary,
  layout: Flyer['layout'],
  paperName: Flyer['paperName'],
) {
  const quiz = {
    ...texts,
    shareCode: 'K7M2XQ9D',
    shareUrl: SHARE_URL,
    questionCount: 10,
    timeLimitMin: 15,
  } as SharedQuiz;
  return buildFlyerPrintJob({ quiz, organization, layout, paperName }).html;
}

for (const layout of ['poster', 'handouts'] as const) {
  for (const paperName of ['A4', 'Letter'] as const) {
    for (const [contentName, content] of Object.entries(CONTENTS)) {
      test(`the ${layout} on ${paperName} with ${contentName} text is one readable page`, async ({
        browser,
      }) => {
        const pdf = readPdf(await printToPdf(browser, buildHtml(content, layout, paperName)));

        expect(pdf).toMatchObject({
          pageCount: 1,
          pageSize: PAGE_SIZES[paperName].map((size) => expect.closeTo(size, -0.5)),
        });
        expect(pdf.text.replace(/\s/g, '')).toContain(content.title.replace(/\s/g, ''));
        expect(await decodeQrCodes(pdf.image)).toEqual(Array(QR_CODE_COUNTS[layout]).fill(SHARE_URL));
      });
    }
  }
}

test.describe("the poster's QR code", () => {
  let qrCodeImage: Buffer;
  test.beforeEach(async ({ page }) => {
    await page.setViewportSize({ width: 794, height: 1123 });
    await page.setContent(buildHtml(CONTENTS.ordinary, 'poster', 'A4'));
    qrCodeImage = await page.locator('.qr g').screenshot();
  });

  test('decodes when it is 120 pixels wide', async () => {
    expect(await decodeQrCodes(await sharp(qrCodeImage).resize(120).toBuffer())).toEqual([SHARE_URL]);
  });

  test('decodes with 5% of it covered', async () => {
    // 90² is 5% of 400².
    const cover = { create: { width: 90, height: 90, channels: 3, background: 'black' } } as const;

    const coveredImage = await sharp(qrCodeImage)
      .resize(400)
      .composite([{ input: cover, gravity: 'center' }])
      .toBuffer();

    expect(await decodeQrCodes(coveredImage)).toEqual([SHARE_URL]);
  });
});
