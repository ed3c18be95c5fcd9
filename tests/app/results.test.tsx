import { screen, waitFor } from '@testing-library/react-native';
import { expectLabel, expectText, pressControl, pressControls } from '@tests/support/appActions';
import { setUpApp } from '@tests/support/testApp';
import { buildNumberedQuestions, type PublishedQuiz } from '@tests/support/testAuthor';

const app = setUpApp();
let quiz: PublishedQuiz;

async function openResults(tabName?: string) {
  await app.launchSignedIn();
  await pressControl(/^Plants, /);
  if (tabName) await pressControl(tabName, 'tab');
}

beforeEach(async () => {
  quiz = await app.author.publishQuiz({ questions: buildNumberedQuestions(2), timeLimitMin: 1 });
});

test('11. Leaderboard', async () => {
  const submitSlowerAnswers = await app.author.startAttempt(quiz, 'Amara');
  await app.author.submitAnswers(quiz, 'Zoë', 'Right');
  await submitSlowerAnswers('Right');

  await openResults('Leaderboard');

  await expectLabel('Rank 1, Zoë, 1 of 2');
});

test('a quiz without submissions offers Share', async () => {
  await openResults();

  await expectText('No submissions yet');
  await expectLabel('Share');
});

test('a late attempt that the author counts is marked late', async () => {
  const submitAnswers = await app.author.startAttempt(quiz, 'Noor');
  app.server.backdateAttempts(quiz.id, 120);
  await submitAnswers('Right');
  await openResults();

  await pressControls('1 arrived late, not counted', /^Noor, /, 'Count these answers');
  await expectText(/You chose to count them/);
  await pressControls('Go back', 'Back to results');

  await expectLabel(/^Noor, 1 of 2, 50%, Late/);
});

describe('with two submissions', () => {
  beforeEach(async () => {
    await app.author.submitAnswers(quiz, 'Amara', 'Right', 'Right');
    await app.author.submitAnswers(quiz, 'Zoë', 'Right', 'Wrong');
  });

  test('a row opens the answer given and the right one', async () => {
    await openResults();

    await pressControl(/^Zoë, 1 of 2, 50%/);

    await expectText('Answered: Wrong');
    await expectText('Right answer: Right');
  });

  test('the list can be sorted by name', async () => {
    await openResults();

    await pressControl('Sort by, Newest');
    await pressControl('Name', 'radio');

    await waitFor(() => expect(screen.getAllByText(/^(Amara|Zoë)$/)[0]).toHaveTextContent('Amara'));
  });

  test('deleting an attempt updates the figures', async () => {
    await openResults();

    await pressControls(/^Zoë, /, 'Delete this attempt', 'Delete attempt');
    await pressControl('Performance', 'tab');

    await expectLabel('Lowest 100%');
  });

  test('the chart has a text alternative', async () => {
    await openResults('Performance');

    await expectLabel('Score distribution. 50% to under 60%: 1 submission. 90% or more: 1 submission.');
  });

  test('a question opens how many chose each option', async () => {
    await openResults('Performance');

    await pressControl('2. Stem 2, 50% correct');

    await expectLabel('Wrong, wrong, 1 of 2');
  });

  test("the exported CSV keeps its byte order mark and uses the device's time zone", async () => {
    await openResults();

    await pressControl('Export CSV');

    await waitFor(() => expect(app.device.shareFile).toHaveBeenCalled());
    const [, content] = app.device.createCsv.mock.lastCall!;
    expect(Buffer.from(content).toString()).toMatch(/^\ufeff"Name".*\r\n"Amara".*\+05:30/);
  });
});
