import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseOptions,
  expectText,
  fillField,
  findControl,
  pressControl,
  pressControls,
  pressTwice,
  startAttempt,
  submitQuiz,
  writeStatement,
} from '@tests/support/appActions';
import { setUpApp } from '@tests/support/testApp';
import { buildNumberedQuestions, buildQuestion } from '@tests/support/testAuthor';

const app = setUpApp();

async function openEditMenuItem() {
  await app.launchSignedIn();
  await pressControls('More actions for Plants', 'Edit');
}

test('6. Publish guard', async () => {
  await app.author.createQuiz({ questions: [] });
  await openEditMenuItem();

  await pressControl('Publish');

  await expectText('Add at least one question to publish.');
});

test('an empty account publishes a quiz without leaving the builder', async () => {
  await app.launchSignedIn();
  await pressControl('Create');
  await fillField('Title', 'Light');
  await pressControl('Write');
  await writeStatement('Leaves are green.');

  await pressControls('Save', 'Publish');

  await expectText('0 started · 0 submitted');
  expect(await app.author.listQuizzes()).toMatchObject([
    {
      status: 'published',
      questionCount: 1,
      timeLimitMin: null,
      maxAttempts: null,
      shuffle: false,
      showAnswers: false,
      leaderboardOn: false,
    },
  ]);
});

test('a double tap on Publish creates one quiz', async () => {
  await app.author.createQuestion();
  await app.launchSignedIn();
  await pressControl('Create');
  await fillField('Title', 'Light');
  await pressControls('Add from bank', 'Select all visible', 'Add 1 question');

  await pressTwice('Publish');

  await expectText('0 started · 0 submitted');
  expect(await app.author.listQuizzes()).toHaveLength(1);
});

test('every setting is saved', async () => {
  await app.author.createQuiz();
  await openEditMenuItem();

  await pressControls('Time limit, None', 'Set time limit', 'Attempts, Unlimited');
  await pressControl('2 attempts', 'radio');
  for (const label of ['Shuffle questions', 'Show answers after submit', 'Leaderboard']) {
    fireEvent(screen.getByLabelText(label), 'valueChange', true);
  }
  await pressControl('Save draft');

  await expectText('Quiz saved.');
  expect(await app.author.listQuizzes()).toMatchObject([
    { timeLimitMin: 15, maxAttempts: 2, shuffle: true, showAnswers: true, leaderboardOn: true },
  ]);
});

test('a screen reader can move a question', async () => {
  await app.author.createQuiz({ questions: buildNumberedQuestions(3) });
  await openEditMenuItem();

  fireEvent(await findControl('3. Stem 3'), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });

  await expectText('2. Stem 3');
});

test('removing a question updates the total of points', async () => {
  await app.author.createQuiz({ questions: [{ points: 2 }, { points: 5 }] });
  await openEditMenuItem();
  await expectText('7 points');

  await pressControl('Remove question 1');

  await expectText('5 points');
});

test('the unsaved form survives a restart', async () => {
  await app.launchSignedIn();
  await pressControl('Create');
  await fillField('Title', 'Half finished');

  app.restart();
  await pressControl('Create');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half finished');
});

test('Preview scores unsaved changes and records nothing', async () => {
  await app.author.publishQuiz({ questions: buildNumberedQuestions(3) });
  await openEditMenuItem();
  await pressControls('Remove question 1', 'Preview');

  await startAttempt();
  await chooseOptions('Right', 'Wrong');
  await submitQuiz();

  await expectText('1/2');
  expect(await app.author.listQuizzes()).toMatchObject([{ questionCount: 3, attemptCount: 0 }]);
});

test('the builder says that a published question has changed in the bank', async () => {
  const { questionIds } = await app.author.publishQuiz();
  await app.author.sendRequest('PUT', `/questions/${questionIds[0]}`, buildQuestion({ stem: 'Corrected' }));

  await openEditMenuItem();

  await expectText(/^Since you published, 1 question was edited/);
});

test('editing a quiz that has attempts publishes a copy and can close the original', async () => {
  await app.author.submitAnswers(await app.author.publishQuiz(), 'Noor', 'Right');
  await openEditMenuItem();
  await pressControl('Edit a copy');
  await fillField('Title', 'Plants, corrected');

  await pressControls('Publish', 'Publish and close the original');

  await expectText('0 started · 0 submitted');
  expect(await app.author.listQuizzes()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: 'Plants', status: 'closed', submissionCount: 1 }),
      expect.objectContaining({ title: 'Plants, corrected', status: 'published' }),
    ]),
  );
});

test('leaving a published quiz after editing one of its questions asks first', async () => {
  await app.author.publishQuiz({ questions: [{ stem: 'Tpyo' }] });
  await openEditMenuItem();
  await pressControl('1. Tpyo');
  await fillField('Question', 'Typo');

  await pressControls('Save', 'Go back');

  await expectText('Discard your changes?');
});

test('a restored new form never overwrites the quiz that its unanswered save created', async () => {
  await app.launchSignedIn();
  await pressControl('Create');
  await fillField('Title', 'Friday');
  const id = app.device.generateId.mock.results[0].value;
  await app.author.sendRequest('POST', '/quizzes', { id, title: 'Monday' });

  app.restart();
  await pressControls('New quiz', 'Save draft');

  await expectText('Quiz saved.');
  expect(await app.author.listQuizzes()).toMatchObject([{ title: 'Friday' }, { title: 'Monday' }]);
});

test('Edit on a replaced quiz opens its newest version', async () => {
  await app.author.replaceQuiz(await app.author.publishQuiz(), 'Plants, corrected');
  await app.launchSignedIn();
  await pressControl('Closed, 1', 'tab');

  await pressControls('More actions for Plants', 'Edit');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Plants, corrected');
});
