import { screen, waitFor } from '@testing-library/react-native';
import {
  expectText,
  fillField,
  findControl,
  pressControl,
  pressControls,
  writeStatement,
} from '@tests/support/appActions';
import { setUpApp } from '@tests/support/testApp';

const DAY_MS = 86_400_000;

const app = setUpApp();

/** Loads one quiz and its question into the cache, and then cuts the connection. */
async function launchAndDisconnect() {
  await app.author.publishQuiz({ questions: [{ stem: 'Old stem' }] });
  await app.launchSignedIn();
  await expectText('Plants');
  await pressControl('Question bank', 'tab');
  await expectText('Old stem');
  app.setOnline(false);
}

async function saveNewQuestion() {
  await pressControl('Add question');
  await writeStatement('New question');
  await pressControl('Save');
  await expectText('Waiting to sync');
}

async function expectServerStems(...expectedStems: string[]) {
  await waitFor(async () =>
    expect((await app.author.listQuestions()).map(({ stem }) => stem)).toEqual(expectedStems),
  );
}

test('a quiz can be shared after an offline start', async () => {
  await launchAndDisconnect();

  app.restart();
  await expectText(/^You are offline/);
  await pressControls('Share Plants', 'Copy');

  await expectText('Link copied.');
});

test('AI is disabled offline, with the reason', async () => {
  await launchAndDisconnect();

  await expectText('You are offline. AI needs a connection.');
  expect(screen.getByRole('button', { name: 'Generate with AI' })).toBeDisabled();
});

test('offline edits survive a restart and reach the server once', async () => {
  await launchAndDisconnect();
  await saveNewQuestion();
  await pressControl(/^Old stem, /);
  await fillField('Question', 'Edited stem');
  await pressControl('Save');
  await findControl(/^Edited stem, /);

  app.restart();
  await expectText(/2 question edits will sync later/);
  app.setOnline(true);

  await expectServerStems('New question', 'Edited stem');
});

test('an edit that the server refuses stays marked until it is discarded', async () => {
  const foreignQuestion = await (await app.server.createAuthor()).createQuestion();
  app.device.generateId.mockReturnValue(foreignQuestion.id);
  await launchAndDisconnect();
  await saveNewQuestion();

  app.setOnline(true);
  await pressControls(/^New question, .*Not saved$/, 'Discard edit', 'Discard');

  await expectText('1 question');
});

test("an expired token keeps the queue for the author's next sign-in", async () => {
  const email = app.author.session.author.email!;
  await launchAndDisconnect();
  await saveNewQuestion();
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * DAY_MS);
  app.setOnline(true);
  dateSpy.mockRestore();
  await expectText(/^Your session has ended/);

  await fillField('Email', email);
  await pressControl('Email me a code');
  await fillField('6-digit code', await app.server.readSignInCode(email));

  await expectServerStems('New question', 'Old stem');
});

test('signing out warns about unsent edits', async () => {
  await launchAndDisconnect();
  await saveNewQuestion();

  await pressControl('Settings', 'tab');
  await pressControl('Sign out');

  await expectText('1 question edit has not been sent, and will be lost if you sign out now.');
});
