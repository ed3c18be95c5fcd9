/** Visits every state that a participant can see. The accessibility tests and the screenshots share it. */

import type { DevServer } from '@tests/support/devServer';
import type { TestAuthor } from '@tests/support/testAuthor';

import type { BrowserUser } from './browserUser';
import type { Sample } from './sampleQuizzes';

interface Scenario {
  participant: BrowserUser;
  author: TestAuthor;
  server: DevServer;
  sample: Sample;
  /** Called once in each state, with a text that shows that the state has been reached. */
  onState(stateName: string, expectedText: string | RegExp): Promise<void>;
}

async function visitAnsweringStates({ participant, author, sample, onState }: Scenario) {
  const { page } = participant;
  await author.sendRequest('PATCH', '/me', { organization: sample.organization });
  const quiz = await author.publishQuiz(sample.quiz);
  for (const name of ['Amara O.', 'Jonas', 'Linh Trần'])
    await author.submitAnswers(quiz, name, 'Carbon dioxide');

  await participant.openPath(`/q/${quiz.shareCode}`);
  await onState('intro', 'Your name');
  await participant.pressControl('Start');
  await onState('intro-error', 'This cannot be blank.');
  await participant.startAttempt(sample.participantName);
  await page.getByRole('radio').nth(1).click();
  await onState('single-choice', 'Choose one');
  await page.reload();
  await onState('resume', "I'm someone else");
  await participant.pressControl(/^Continue as/);
  await participant.pressControl('Next');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await onState('multiple-choice', 'Choose all that apply');
  await participant.pressControl('Next');
  await participant.fillField('Your answer', 'Stomata');
  await onState('short-answer', 'Type your answer');
  await participant.pressControl('Next');
  await onState('true-false', 'True or false');
  await participant.pressControl('Submit');
  await onState('confirmation', 'Submit your answers?');
  await participant.pressControl('Submit');
  await onState('result', 'time taken');
  await page.route('**/leaderboard?*', (route) => route.abort(), { times: 1 });
  await participant.getText('Leaderboard').click();
  await onState('leaderboard-failed', /Could not reach/);
  await participant.pressControl('Retry');
  await onState('leaderboard', 'Jonas');
}

async function visitSendingStates({ participant, author, server, sample, onState }: Scenario) {
  const { page } = participant;
  const quiz = await author.publishQuiz({ ...sample.quiz, timeLimitMin: 1 });
  await page.clock.install();
  await participant.startQuiz(quiz.shareCode, sample.participantName);
  await onState('last-minute', /Under a minute left/);
  await page.route('**/submissions', () => undefined);
  await participant.submitQuiz();
  await onState('sending', 'Sending your answers');
  await page.route('**/submissions', (route) => route.abort());
  await page.clock.fastForward(15_000);
  await onState('waiting', 'Saved, will send when online');
  await page.clock.fastForward(120_000);
  await onState('expired', 'Time ran out before your answers were sent');
  server.backdateAttempts(quiz.id, 120);
  await page.unrouteAll();
  await participant.pressControl('Send to the quiz author');
  await onState('late', 'Your answers arrived too late');
  await participant.pressControl('Done');
  await participant.startAttempt(sample.participantName);
  await author.sendRequest('DELETE', `/quizzes/${quiz.id}`);
  await participant.submitQuiz();
  await onState('refused', 'Your answers were not accepted');
}

async function visitUnavailableStates({ participant, author, sample, onState }: Scenario) {
  const quiz = await author.publishQuiz({
    ...sample.quiz,
    maxAttempts: 1,
    showAnswers: false,
    leaderboardOn: false,
  });
  await participant.startQuiz(quiz.shareCode, sample.participantName);
  await participant.submitQuiz();
  await onState('result-score-only', 'time taken');
  await participant.pressControl('Done');
  await onState('no-attempts', 'No attempts left.');
  await author.replaceQuiz(quiz, 'New version');
  await participant.page.reload();
  await onState('closed', 'This quiz is closed.');
  await participant.pressControl('Enter another code');
  await onState('join', 'Enter the quiz code');
  await participant.fillField('Quiz code', 'HELLO');
  await participant.pressControl('Join');
  await onState('join-error', /A quiz code has 8/);
  await participant.fillField('Quiz code', 'K7M2XQ9D');
  await participant.pressControl('Join');
  await onState('not-found', 'Quiz not found.');
}

async function visitSharedDeviceStates({ participant, author, sample, onState }: Scenario) {
  const { page } = participant;
  await participant.startQuiz((await author.publishQuiz(sample.quiz)).shareCode, sample.participantName);
  await page.reload();
  await participant.pressControl("I'm someone else");
  await participant.startAttempt('Noor');
  await page.route('**/submissions', (route) => route.abort());
  await participant.submitQuiz();
  await participant.pressControl('Start for the next person');
  await onState('shared-device', /^Earlier answers on this device/);
}

export const PARTICIPANT_SCENARIOS = {
  answering: visitAnsweringStates,
  sending: visitSendingStates,
  'shared device': visitSharedDeviceStates,
  unavailable: visitUnavailableStates,
};
