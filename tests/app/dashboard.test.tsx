import { expectLabel, expectText, pressControl, pressControls } from '@tests/support/appActions';
import { setUpApp } from '@tests/support/testApp';

const app = setUpApp();

async function chooseMenuItem(label: string) {
  await app.launchSignedIn();
  await pressControls('More actions for Plants', label);
}

test('12. Closed quiz', async () => {
  const { shareCode } = await app.author.publishQuiz();
  await chooseMenuItem('Close');
  await pressControl('Close quiz');
  await expectText('Quiz closed.');

  app.openLink(`quizfern://q/${shareCode}`);

  await expectText('This quiz is closed.');
});

test('Close says how many people are still answering', async () => {
  await app.author.startAttempt(await app.author.publishQuiz(), 'Noor');

  await chooseMenuItem('Close');

  await expectText(/1 person is still answering, and can finish within 10 minutes/);
});

test('Reopen moves the quiz to the Published tab', async () => {
  await app.author.closeQuiz(await app.author.publishQuiz());

  await chooseMenuItem('Reopen');

  await expectLabel('Published, 1');
});

test('Duplicate opens a new draft', async () => {
  await app.author.publishQuiz();

  await chooseMenuItem('Duplicate');

  await expectText('Edit quiz');
  expect((await app.author.listQuizzes())[0]).toMatchObject({
    title: 'Plants (copy)',
    status: 'draft',
    questionCount: 1,
  });
});

test('Delete says what goes with the quiz before deleting it', async () => {
  await app.author.submitAnswers(await app.author.publishQuiz(), 'Noor', 'Right');
  await chooseMenuItem('Delete');
  await expectText(/^This also deletes 1 submission\. Its link and any printed QR codes will stop working/);

  await pressControl('Delete quiz');

  await expectText('No quizzes yet');
});
