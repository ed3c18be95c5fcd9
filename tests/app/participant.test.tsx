import {
  chooseOptions,
  expectLabel,
  expectText,
  fillField,
  findControl,
  pressControl,
  startAttempt,
  submitQuiz,
} from '@tests/support/appActions';
import { setUpApp } from '@tests/support/testApp';
import {
  buildNumberedQuestions,
  buildOptions,
  buildShortAnswer,
  type QuizOptions,
} from '@tests/support/testAuthor';

const app = setUpApp();

async function startQuiz(options?: QuizOptions) {
  const quiz = await app.author.publishQuiz(options);
  app.launch(`quizfern://q/${quiz.shareCode}`);
  await startAttempt();
  return quiz;
}

test('8. Take and score', async () => {
  const quiz = await startQuiz({ questions: buildNumberedQuestions(4) });

  await chooseOptions('Right', 'Right', 'Wrong', 'Right');
  await submitQuiz();

  await expectText('3/4');
  await expectText('75%');
  expect(await app.author.listScores(quiz)).toEqual([['Mateo', 3]]);
});

test('9. Timer', async () => {
  const quiz = await startQuiz({ timeLimitMin: 1 });
  await chooseOptions('Right');

  // The last seconds run on the real clock.
  app.server.backdateAttempts(quiz.id, 55);
  app.returnToForeground();

  await expectText('100%');
  expect(await app.author.listScores(quiz)).toEqual([['Mateo', 1]]);
});

test('10. Attempts', async () => {
  await startQuiz({ maxAttempts: 1 });
  await submitQuiz();

  await pressControl('Done');

  await expectText('No attempts left.');
});

test('multiple choice and short answers are scored', async () => {
  await startQuiz({
    questions: [
      { type: 'multiple_choice', options: buildOptions('*Water', '*Light', 'Soil') },
      buildShortAnswer("don't"),
    ],
  });

  await pressControl('Water', 'checkbox');
  await pressControl('Light', 'checkbox');
  await pressControl('Next');
  await fillField('Your answer', 'Don’t ');
  await submitQuiz();

  await expectText('2/2');
});

test('the confirmation jumps to an unanswered question', async () => {
  await startQuiz({ questions: buildNumberedQuestions(3) });
  await pressControl('Submit');

  await pressControl('Question 3, unanswered');

  await expectText('Stem 3');
});

test('a restart continues with the same question and answer', async () => {
  const { shareCode } = await startQuiz({ questions: buildNumberedQuestions(3) });
  await chooseOptions('Right', 'Wrong');

  app.restart(`quizfern://q/${shareCode}`);
  await pressControl('Continue as Mateo');

  await expectText('Stem 2');
  expect(await findControl('Wrong', 'radio')).toBeChecked();
});

test('a phone that was locked when time ran out submits on resume', async () => {
  const quiz = await startQuiz({ timeLimitMin: 1 });
  await chooseOptions('Right');

  app.server.backdateAttempts(quiz.id, 65);
  app.returnToForeground();

  await expectText('100%');
});

test('answers submitted offline are sent after a restart and a reconnection', async () => {
  const quiz = await startQuiz();
  await chooseOptions('Right');
  app.setOnline(false);
  await submitQuiz();
  await expectText('Saved, will send when online');

  app.restart(`quizfern://q/${quiz.shareCode}`);
  app.setOnline(true);

  await expectText('100%');
  expect(await app.author.listScores(quiz)).toEqual([['Mateo', 1]]);
});

test('the result shows explanations if the quiz allows it', async () => {
  await startQuiz({ showAnswers: true, questions: [{ explanation: 'Because it is.' }] });

  await submitQuiz();

  await expectText('Because it is.');
});

test('the result shows the leaderboard if the quiz has one', async () => {
  await startQuiz({ leaderboardOn: true });

  await submitQuiz();

  await expectLabel('Rank 1, Mateo, 0 of 1');
});

test('the rank follows later submissions', async () => {
  const quiz = await startQuiz({ leaderboardOn: true, showAnswers: true });
  await submitQuiz();
  await expectText('#1');
  await app.author.submitAnswers(quiz, 'Ben', 'Right');

  await pressControl('Leaderboard', 'tab');

  await expectText('#2');
});
