import { expect } from '@playwright/test';
import { DevServer, findFreePort } from '@tests/support/devServer';
import { buildNumberedQuestions } from '@tests/support/testAuthor';

import { decodeQrCodes, printToPdf, readPdf } from './support/documents';
import { CLIENTS, test } from './support/fixtures';
import { connectPreview } from './support/previewServer';

test('1. Empty start', async ({ appUser, signIn, server }) => {
  await signIn(server.generateEmail());

  await appUser.expectText('No quizzes yet');
  await appUser.pressControl('Question bank', 'tab');
  await appUser.expectText('No questions yet');
});

test('2. Manual question', async ({ appUser, signIn }) => {
  await signIn();
  await appUser.pressControl('Question bank', 'tab');
  await appUser.pressControl('Add question');
  await appUser.fillField('Question', 'Which gas do plants take in?');
  await appUser.fillField('Option 1', 'Oxygen');
  await appUser.fillField('Option 2', 'Carbon dioxide');
  await appUser.pressControl('Option 1 is correct', 'checkbox');
  await appUser.pressControl('Option 2 is correct', 'checkbox');

  await appUser.pressControl('Save');
  await appUser.expectText('Mark exactly one option as correct.');

  await appUser.pressControl('Option 1 is correct', 'checkbox');
  await appUser.pressControl('Save');
  await expect(appUser.getControl('Which gas do plants take in?, Medium, Single choice')).toBeVisible();
});

test('3. Search and filter', async ({ appUser, signIn, author }) => {
  await author.createQuestion({ stem: 'What is 3/4 + 1/8?', tags: ['fractions'], difficulty: 'easy' });
  await signIn();
  await appUser.pressControl('Question bank', 'tab');

  await appUser.fillField('Search questions and tags', 'fractions');
  await appUser.pressControl('Hard', 'checkbox');
  await appUser.expectText('No matching questions');

  await appUser.pressControl('Easy', 'checkbox');
  await appUser.expectText('What is 3/4 + 1/8?');
});

test('4. AI from prompt', async ({ page, appUser, signIn, author }) => {
  await signIn();
  await appUser.pressControl('Question bank', 'tab');
  await appUser.pressControl('Generate with AI');
  await appUser.fillField('What should the questions cover?', 'Photosynthesis');

  await appUser.pressControl('Generate');
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveCount(5);

  await appUser.pressControl('Discard', 'tab');
  await appUser.pressControl('Discard', 'tab');
  await appUser.pressControl('Save 3 to bank');
  await appUser.expectText('3 questions');
  expect((await author.listQuestions()).map((question) => question.origin)).toEqual(['ai', 'ai', 'ai']);
});

test.describe('with an AI service that does not answer', () => {
  let server: DevServer;
  test.beforeAll(async () => {
    server = new DevServer();
    await server.start({ AI_BASE_URL: `http://127.0.0.1:${await findFreePort()}`, AI_MODEL: 'test-model' });
  });
  test.afterAll(() => server.stop());

  test('5. AI failure', async ({ page, appUser, signIn }) => {
    await connectPreview(page, server.apiUrl);
    await signIn(server.generateEmail(), server);
    await appUser.pressControl('Question bank', 'tab');
    await appUser.pressControl('Generate with AI');
    await appUser.fillField('What should the questions cover?', 'Photosynthesis');

    await appUser.pressControl('Generate');

    await appUser.expectText(/The AI service could not be reached/);
    await expect(appUser.getControl('Retry')).toBeVisible();
    await appUser.pressControl('Close');
    await appUser.expectText('No questions yet');
  });
});

test('6. Publish guard', async ({ appUser, signIn, author }) => {
  await author.createQuiz({ questions: [] });
  await signIn();
  await appUser.pressControl(/^Plants, /);

  await appUser.pressControl('Publish');

  await appUser.expectText('Add at least one question to publish.');
  expect(await author.listQuizzes()).toMatchObject([{ status: 'draft' }]);
});

test('7. Share', async ({ page, browser, appUser, signIn, author }) => {
  const quiz = await author.publishQuiz();
  await signIn();
  await appUser.pressControl('Share Plants');
  await appUser.expectText(quiz.shareUrl.replace('http://', ''));
  const [scannedUrl] = await decodeQrCodes(await page.screenshot());

  await appUser.pressControl('Download flyer PDF');
  await appUser.expectText('Paper size');
  const download = await appUser.downloadFile('Download flyer PDF');
  // The preview's PDF is a picture of this HTML. A phone prints the HTML itself.
  const printedFlyer = readPdf(
    await printToPdf(browser, (await page.locator('#print-frame').getAttribute('srcdoc'))!),
  );
  expect(await decodeQrCodes(readPdf(download.content).image)).toEqual([quiz.shareUrl]);
  expect(printedFlyer.text).toContain('Plants');

  await page.goto(scannedUrl);
  await expect(page.getByRole('heading', { name: 'Plants' })).toBeVisible();
});

test('11. Leaderboard', async ({ page, appUser, signIn, author }) => {
  const quiz = await author.publishQuiz({ leaderboardOn: true });
  const submitSlowerAnswers = await author.startAttempt(quiz, 'Amara');
  await author.submitAnswers(quiz, 'Zoë', 'Right');
  await submitSlowerAnswers('Right');
  await signIn();

  await appUser.pressControl(/^Plants, /);
  await appUser.pressControl('Leaderboard', 'tab');

  await expect(page.getByLabel('Rank 1, Zoë, 1 of 1')).toBeVisible();
  await expect(page.getByLabel('Rank 2, Amara, 1 of 1')).toBeVisible();
});

for (const client of CLIENTS) {
  test.describe(`in the ${client}`, () => {
    test.use({ client });

    test('8. Take and score', async ({ participant, appUser, signIn, author }) => {
      const quiz = await author.publishQuiz({ questions: buildNumberedQuestions(4) });
      await participant.startQuiz(quiz.shareCode);
      await participant.chooseOptions('Right', 'Right', 'Wrong', 'Right');

      await participant.submitQuiz();

      await participant.expectText('3/4');
      await participant.expectText('75%');
      await signIn();
      await appUser.pressControl(/^Plants, /);
      await expect(appUser.getControl(/^Mateo, 3 of 4, 75%/)).toBeVisible();
    });

    test('9. Timer', async ({ page, participant, author }) => {
      const quiz = await author.publishQuiz({ timeLimitMin: 1 });
      await page.clock.install();
      await participant.startQuiz(quiz.shareCode);
      await participant.chooseOptions('Right');

      await page.clock.fastForward(60_000);

      await participant.expectText('100%');
      expect(await author.listScores(quiz)).toEqual([['Mateo', 1]]);
    });

    test('10. Attempts', async ({ page, participant, author }) => {
      const quiz = await author.publishQuiz({ maxAttempts: 1 });
      await participant.startQuiz(quiz.shareCode);
      await participant.submitQuiz();
      await participant.pressControl('Done');

      await page.reload();

      await participant.expectText('No attempts left.');
    });

    test('12. Closed quiz', async ({ participant, appUser, signIn, author }) => {
      const quiz = await author.publishQuiz();
      await signIn();
      await appUser.pressControl('More actions for Plants');
      await appUser.pressControl('Close');
      await appUser.pressControl('Close quiz');
      await appUser.expectText('Quiz closed.');

      await participant.openPath(`/q/${quiz.shareCode}`);

      await participant.expectText('This quiz is closed.');
    });
  });
}
