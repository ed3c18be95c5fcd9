import { expect } from '@playwright/test';
import { buildNumberedQuestions, buildShortAnswer } from '@tests/support/testAuthor';

import { CLIENTS, test } from './support/fixtures';

const HOUR_MS = 3_600_000;

for (const client of CLIENTS) {
  test.describe(`in the ${client}`, () => {
    test.use({ client });

    test('answers submitted offline are sent on reconnecting', async ({ context, participant, author }) => {
      const quiz = await author.publishQuiz();
      await participant.startQuiz(quiz.shareCode);
      await participant.chooseOptions('Right');
      await context.setOffline(true);
      await participant.submitQuiz();
      await participant.expectText('Saved, will send when online');

      await context.setOffline(false);

      await participant.expectText('100%');
      expect(await author.listScores(quiz)).toEqual([['Mateo', 1]]);
    });

    test('a response lost after the commit gives one submission', async ({
      page,
      participant,
      author,
      server,
    }) => {
      const quiz = await author.publishQuiz();
      await participant.startQuiz(quiz.shareCode);
      await participant.chooseOptions('Right');
      await page.route(
        '**/submissions',
        async (route) => {
          await route.fetch({ url: `${server.apiUrl}/q/${quiz.shareCode}/submissions` });
          await route.abort();
        },
        { times: 1 },
      );

      await participant.submitQuiz();

      await participant.expectText('100%');
      expect(await author.listScores(quiz)).toEqual([['Mateo', 1]]);
    });

    test('a reload returns to the same question and answers', async ({ page, participant, author }) => {
      const quiz = await author.publishQuiz({
        questions: buildNumberedQuestions(12),
        shuffle: true,
        maxAttempts: 1,
      });
      await participant.startQuiz(quiz.shareCode);
      await participant.chooseOptions('Right', 'Right');
      const stem = await participant.getText(/^Stem/).innerText();

      await page.reload();
      await participant.pressControl('Continue as Mateo');

      await participant.expectText(stem);
      await participant.submitQuiz();
      await participant.expectText('2/12');
      expect(await author.listScores(quiz)).toEqual([['Mateo', 2]]);
    });

    test("moving the device's clock does not move the deadline", async ({ page, participant, author }) => {
      const quiz = await author.publishQuiz({ timeLimitMin: 10 });
      await page.clock.install();
      await participant.startQuiz(quiz.shareCode);

      await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);
      await page.reload();
      await participant.pressControl('Continue as Mateo');

      await expect(page.getByRole('timer')).toContainText(/9:\d\d/);
      await participant.chooseOptions('Right');
      await participant.submitQuiz();
      await participant.expectText('100%');
      expect(await author.listScores(quiz)).toEqual([['Mateo', 1]]);
    });

    test('auto-submit includes the text that is still being typed', async ({ page, participant, author }) => {
      const quiz = await author.publishQuiz({ questions: [buildShortAnswer('stomata')], timeLimitMin: 1 });
      await page.clock.install();
      await participant.startQuiz(quiz.shareCode);
      await participant.fillField('Your answer', 'Stomata');

      await page.clock.fastForward(60_000);

      await participant.expectText('100%');
    });

    test("the next person starts blank while the previous person's answers are delivered", async ({
      page,
      participant,
      author,
    }) => {
      const quiz = await author.publishQuiz();
      await participant.startQuiz(quiz.shareCode);
      await participant.chooseOptions('Right');
      await page.route('**/submissions', (route) => route.abort());
      await participant.submitQuiz();

      await participant.pressControl('Start for the next person');
      await expect(participant.getControl('Your name', 'textbox')).toBeEmpty();
      await participant.startAttempt('Noor');
      await page.unrouteAll();
      await participant.submitQuiz();

      await participant.expectText('0/1');
      await expect
        .poll(() => author.listScores(quiz))
        .toEqual([
          ['Mateo', 1],
          ['Noor', 0],
        ]);
    });

    test('the result survives a reload until Done', async ({ page, participant, author }) => {
      await participant.startQuiz((await author.publishQuiz()).shareCode);
      await participant.submitQuiz();
      await participant.expectText('0/1');

      await page.reload();
      await participant.pressControl('Done');
      await page.reload();

      await expect(participant.getControl('Your name', 'textbox')).toBeEmpty();
    });
  });
}
