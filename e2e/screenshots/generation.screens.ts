import { readFile } from 'node:fs/promises';

import { test } from '../support/fixtures';
import { createCapture } from './capture';

test('AI generation', async ({ page, appUser, signIn }) => {
  const captureState = createCapture(appUser, 'author/ordinary');
  const image = await readFile('web/public/static/link-preview.png');
  await signIn();
  await appUser.pressControl('Question bank', 'tab');
  await appUser.pressControl('Generate with AI');
  await appUser.fillField(
    'What should the questions cover?',
    'Photosynthesis for 13-year-olds: what goes in, what comes out, and where it happens.',
  );
  await appUser.fillField('Number of questions', '10');
  await captureState('generate', '20 of 20 left today');

  await appUser.pressControl('Language, English');
  await captureState('generate-language', 'Spanish');
  await appUser.pressControl('Dismiss');
  await appUser.pressControl('PDF', 'tab');
  await captureState('generate-pdf', 'Choose a PDF');
  await appUser.chooseFile('Choose a PDF', {
    name: 'Leaf worksheet.pdf',
    mimeType: 'application/pdf',
    buffer: image,
  });
  await appUser.pressControl('Generate');
  await captureState('generate-pdf-refused', 'This file is not a PDF.');

  await appUser.pressControl('Photo', 'tab');
  await appUser.chooseFile('Photo library', { name: 'page.png', mimeType: 'image/png', buffer: image });
  await captureState('generate-photo', '1 / 5');
  await page.evaluate(() => localStorage.setItem('preview.denyPermissions', 'yes'));
  await appUser.pressControl('Camera');
  await captureState('generate-photo-denied', 'Open settings');
  await appUser.pressControl('Not now');

  await page.route(
    '**/generation-jobs',
    (route) => captureState('generate-uploading', 'Sending your source').then(() => route.abort()),
    { times: 1 },
  );
  await appUser.pressControl('Generate');
  await captureState('generate-failed', 'Generation failed');
  await page.route('**/generation-jobs/*-*', () => undefined);
  await appUser.pressControl('Retry');
  await captureState('generate-progress', 'Writing 10 questions');
  await page.unrouteAll();
  await page.getByRole('tab', { name: 'Discard' }).first().click();
  await captureState('generate-review', 'Generated 7 of 10.');
  await appUser.pressControl(/^Edit /);
  await captureState('generate-card-editor', 'Edit question');
});
