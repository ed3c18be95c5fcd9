import { expect } from '@playwright/test';
import { buildNumberedQuestions } from '@tests/support/testAuthor';

import { BrowserUser } from './support/browserUser';
import { decodeQrCodes } from './support/documents';
import { test } from './support/fixtures';

test('a new author writes and publishes a quiz, and exports the result of a scan of its QR code', async ({
  page,
  browser,
  appUser,
  signIn,
}) => {
  await signIn();
  await appUser.pressControl('Create');
  await appUser.fillField('Title', 'Light');
  await appUser.pressControl('Write');
  await appUser.pressControl('True / false', 'tab');
  for (const number of [1, 2, 3, 4, 5]) {
    await expect(appUser.getControl('Question', 'textbox')).toBeEmpty();
    await appUser.fillField('Question', `Statement ${number}`);
    await appUser.pressControl('True', 'radio');
    await appUser.pressControl(number < 5 ? 'Save and add another' : 'Save');
  }
  await appUser.pressControl('Publish');
  await appUser.expectText('0 started · 0 submitted');

  const [scannedUrl] = await decodeQrCodes(await page.screenshot());
  const participant = new BrowserUser(await browser.newPage(), scannedUrl);
  await participant.openPath('');
  await participant.startAttempt('Zoë');
  await participant.chooseOptions('True', 'True', 'False', 'True', 'True');
  await participant.submitQuiz();
  await participant.expectText('80%');
  await participant.page.close();

  await appUser.pressControl('1 started · 1 submitted. See results');
  const report = await appUser.downloadFile('Export CSV');
  expect(report.name).toBe('Light - results.csv');
  expect(report.content.toString()).toMatch(/^\ufeff"Name",.*\r\n"Zoë",1,"Yes",4,5,80.0,/);
});

test('dragging a question changes the saved order', async ({ page, appUser, signIn, author }) => {
  const quiz = await author.createQuiz({ questions: buildNumberedQuestions(3) });
  await signIn();
  await appUser.pressControl(/^Plants, /);
  const firstRow = (await appUser.getControl('1. Stem 1').boundingBox())!;
  const handle = { x: firstRow.x - 20, y: firstRow.y + firstRow.height / 2 };

  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  // The row grows once the drag has begun.
  await expect
    .poll(async () => (await appUser.getControl('1. Stem 1').boundingBox())!.width)
    .toBeGreaterThan(firstRow.width);
  await page.mouse.move(handle.x, handle.y + 2.5 * firstRow.height, { steps: 30 });
  await page.mouse.up();
  await appUser.expectText('3. Stem 1');
  await appUser.pressControl('Save draft');

  await appUser.expectText('Quiz saved.');
  const [first, second, third] = quiz.questionIds;
  expect(await author.sendRequest('GET', `/quizzes/${quiz.id}`)).toMatchObject({
    questionIds: [second, third, first],
  });
});

test('saving scrolls the first error into view', async ({ page, appUser, signIn }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await signIn();
  await appUser.pressControl('Question bank', 'tab');
  await appUser.pressControl('Add question');
  await appUser.fillField('Question', 'Which gas?');
  await appUser.fillField('Explanation', 'This field is at the bottom.');

  await appUser.pressControl('Save');

  await expect(appUser.getText('This cannot be blank.')).toBeInViewport();
});

test('after a failed publish, the saved draft does not return as a new quiz', async ({
  page,
  appUser,
  signIn,
  author,
}) => {
  await author.createQuestion();
  await signIn();
  await appUser.pressControl('Create');
  await appUser.fillField('Title', 'Monday');
  await page.route('**/publish', (route) => route.abort());
  for (const label of ['Add from bank', 'Select all visible', 'Add 1 question', 'Publish'])
    await appUser.pressControl(label);
  await appUser.expectText(/^Could not reach/);

  await page.reload();
  await appUser.pressControl('New quiz');

  await expect(appUser.getControl('Title', 'textbox')).toBeEmpty();
});
